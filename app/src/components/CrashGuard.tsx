import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reportCrash} from '../services/device/crashReports';
import {Button} from './Button';
import {Placard} from './States';

function Crashed({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <Placard
      icon="error-outline"
      tone="danger"
      title={t('common.crashed')}
      text={t('common.crashedHelp')}>
      <Button icon="refresh" title={t('common.retry')} onPress={onRetry} />
    </Placard>
  );
}

export class CrashGuard extends Component<
  PropsWithChildren,
  {crashed: boolean}
> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
