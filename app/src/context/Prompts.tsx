import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {ConfirmDialog, type Question} from '../components/ConfirmDialog';
import {Toast} from '../components/Toast';
import {requiredContext} from './requiredContext';

const TOAST_MS = 4000;

const [ConfirmContext, useConfirm] =
  requiredContext<(question: Question) => Promise<boolean>>('PromptsProvider');
const [ToastContext, useToast] =
  requiredContext<(message: string) => void>('PromptsProvider');
export {useConfirm, useToast};

/** Questions that wait for a yes or no, and short confirmations that go by themselves. */
export function PromptsProvider({children}: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<{
    question: Question;
    answer(yes: boolean): void;
  }>();
  const [toast, setToast] = useState<string>();

  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>(answer => setAsked({question, answer})).finally(() =>
        setAsked(undefined),
      ),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ConfirmContext value={confirm}>
      <ToastContext value={setToast}>
        {children}
        {toast ? <Toast message={toast} /> : null}
        {asked && (
          <ConfirmDialog
            key={asked.question.title}
            {...asked.question}
            onAnswer={asked.answer}
          />
        )}
      </ToastContext>
    </ConfirmContext>
  );
}
