import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {ConfirmDialog, type Question} from '../components/ConfirmDialog';
import {Toast} from '../components/Toast';
import {requiredContext} from './requiredContext';

const TOAST_MS = 4000;

type Answer = (yes: boolean) => void;

const [AskContext, useAsk] =
  requiredContext<(question: Question, onAnswer: Answer) => Answer>(
    'PromptsProvider',
  );
const [ToastContext, useToast] =
  requiredContext<(message: string) => void>('PromptsProvider');
export {useToast};

/** A question whose asker has gone, with its screen or its session, is answered no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useAsk();
  const open = useRef<Answer>(null);
  useEffect(() => () => open.current?.(false), []);
  return question =>
    new Promise(resolve => {
      open.current = ask(question, resolve);
    });
}

/** Questions that wait for a yes or no, and short confirmations that go by themselves. */
export function PromptsProvider({children}: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<{question: Question; answer: Answer}>();
  const [toast, setToast] = useState<string>();
  const latest = useRef<Answer>(null);

  const ask = useCallback((question: Question, onAnswer: Answer) => {
    const answer: Answer = yes => {
      setAsked(shown => (shown?.answer === answer ? undefined : shown));
      onAnswer(yes);
    };
    // Whoever asked the one that this replaces is still waiting.
    latest.current?.(false);
    latest.current = answer;
    setAsked({question, answer});
    return answer;
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <AskContext value={ask}>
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
    </AskContext>
  );
}
