import {useEffect, useRef} from 'react';
import {requiredContext} from './requiredContext';

export interface Offer {
  title: string;
  onPress(): void;
}

export interface Question {
  title: string;
  message?: string;
  /** Names the action, never "OK". */
  confirm: string;
  cancel?: string;
  danger?: boolean;
  /** A likelier way out, shown first. It runs, and the answer is no. */
  instead?: Offer;
}

export type Answer = (yes: boolean) => void;

const [AskContext, useAsk] =
  requiredContext<(question: Question, onAnswer: Answer) => Answer>(
    'PromptsProvider',
  );
/** Null takes the toast away. */
const [ToastContext, useToast] =
  requiredContext<(message: string | null, offer?: Offer) => void>(
    'PromptsProvider',
  );
export {AskContext, ToastContext, useToast};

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
