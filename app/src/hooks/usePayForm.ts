import {
  readyAmounts,
  typedCardAmount,
  type Amount,
  type PaymentStart,
  type ReadyAmount,
  type ShopAccount,
} from '@credit-book/core';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import * as z from 'zod';
import {useReader} from '../context/Reader';
import {useRepository} from '../context/Session';
import {failedWith} from '../services/http/ApiError';
import {keys} from './queryKeys';
import {useCheckedForm, type CheckedForm} from './useCheckedForm';

type Choice = ReadyAmount['kind'] | 'other';

export interface StartedPayment extends PaymentStart {
  amount: Amount;
}

/** What came of asking the server for a card form. */
export type PayAttempt = StartedPayment | 'unreachable';

interface PayForm {
  ready: ReadyAmount[];
  choice: Choice;
  choose(choice: Choice): void;
  form: CheckedForm<{amount: string}, {amount: Amount}>;
  start(): Promise<void>;
}

/** For a shop that a card can pay. The amounts follow its balance as that changes. */
export function usePayForm(
  shop: ShopAccount,
  onAttempt: (attempt: PayAttempt) => void,
): PayForm {
  const {decimalMark} = useReader();
  const {startPayment} = useRepository();
  const queries = useQueryClient();
  const [picked, setPicked] = useState<Choice>('full');

  const ready = readyAmounts(shop);
  // If the overdue amount goes while it is picked, no other sum is picked in its place.
  const chosen = ready.find(({kind}) => kind === picked);
  const form = useCheckedForm(
    z.object({
      amount: chosen
        ? z.string().transform(() => chosen.amount)
        : typedCardAmount(decimalMark, shop.balance),
    }),
    {amount: ''},
  );

  return {
    ready,
    form,
    choice: chosen?.kind ?? 'other',
    choose(choice) {
      form.clearErrors();
      setPicked(choice);
    },
    start: form.submit(async ({amount}) => {
      try {
        const started = await startPayment({accountId: shop.id, amount});
        onAttempt({...started, amount});
      } catch (error) {
        if (failedWith(error, 'network')) return onAttempt('unreachable');
        // A refusal often means that the balance or the shop's settings have moved on.
        void queries.invalidateQueries({queryKey: keys.shops});
        throw error;
      }
    }),
  };
}
