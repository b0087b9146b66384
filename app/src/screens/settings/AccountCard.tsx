import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {useConfirm} from '../../context/Prompts';
import {useDoor} from '../../context/Session';
import {useUser} from '../../hooks/useUser';

export function AccountCard(): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {sessions} = useDoor();
  const {email} = useUser();

  async function signOut(): Promise<void> {
    const message = t('settings.signOutHelp');
    if (
      await confirm({
        title: t('settings.signOutTitle'),
        message,
        confirm: t('settings.signOut'),
      })
    ) {
      await sessions.signOut();
    }
  }

  return (
    <Card title={t('settings.account')}>
      <Row
        icon="logout"
        title={t('settings.signOut')}
        detail={email}
        onPress={signOut}
      />
    </Card>
  );
}
