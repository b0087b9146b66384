import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDismissal} from '../hooks/useDismissal';
import {Button, ButtonRow} from './Button';
import {Dialog} from './Dialog';
import {Txt} from './Txt';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, never "OK". */
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

interface Props extends Question {
  onAnswer(yes: boolean): void;
}

/** Screens reach this through `useConfirm`. iOS shows one modal at a time, so inside another, render it there. */
export function ConfirmDialog({
  title,
  message,
  confirm,
  cancel,
  danger,
  onAnswer,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {dialog, stepAside} = useDismissal();
  // An answer may close the modal beneath this one, or open another.
  const answer = (yes: boolean) => () => stepAside().then(() => onAnswer(yes));
  return (
    <Dialog {...dialog} title={title} onClose={answer(false)}>
      {message ? <Txt>{message}</Txt> : null}
      <ButtonRow>
        <Button
          grow
          look="tinted"
          title={cancel ?? t('common.cancel')}
          onPress={answer(false)}
        />
        <Button grow danger={danger} title={confirm} onPress={answer(true)} />
      </ButtonRow>
    </Dialog>
  );
}
