import type {ReactNode} from 'react';
import type {Question} from '@/context/Prompts';
import {useDismissal} from '@/hooks/useDismissal';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {DialogButtons} from './DialogButtons';
import {Txt} from './Txt';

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
  instead,
  onAnswer,
}: Props): ReactNode {
  const {dialog, stepAside} = useDismissal();
  // An answer may close the modal beneath this one, or open another.
  const answer = (yes: boolean) => () => stepAside().then(() => onAnswer(yes));
  return (
    <Dialog {...dialog} title={title} onClose={answer(false)}>
      {message ? <Txt>{message}</Txt> : null}
      {instead && (
        <Button
          title={instead.title}
          onPress={async () => {
            await stepAside();
            instead.onPress();
            onAnswer(false);
          }}
        />
      )}
      <DialogButtons
        cancel={cancel}
        onCancel={answer(false)}
        danger={danger}
        look={instead && 'tinted'}
        title={confirm}
        onPress={answer(true)}
      />
    </Dialog>
  );
}
