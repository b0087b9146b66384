import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  AskContext,
  ToastContext,
  type Answer,
  type Offer,
  type Question,
} from '@/context/Prompts';
import {ConfirmDialog} from './ConfirmDialog';
import {Toast} from './Toast';

const TOAST_MS = 4000;
const OFFER_MS = 10_000;

/** Questions that wait for a yes or no, and short confirmations that go by themselves. */
export function PromptsProvider({children}: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<{question: Question; answer: Answer}>();
  const [toast, setToast] = useState<{message: string; offer?: Offer}>();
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

  const show = useCallback(
    (message: string | null, offer?: Offer) =>
      setToast(message ? {message, offer} : undefined),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.offer ? OFFER_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <AskContext value={ask}>
      <ToastContext value={show}>
        {children}
        {toast ? <Toast {...toast} onTaken={() => show(null)} /> : null}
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
