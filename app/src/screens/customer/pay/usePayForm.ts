import {
  readyAmounts,
  typedCardAmount,
  type Amount,
  type CardPayment,
  type ReadyAmount,
  type ShopAccount,
} from '@credit-book/core';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import * as z from 'zod';
import {useLocalisation} from '@/context/Localisation';
import {useRepository} from '@/context/Session';
import {useCheckedForm, type CheckedForm} from '@/hooks/forms/useCheckedForm';
import {ApiError} from '@/services/http/ApiError';
import {refetchShops} from '@/services/queries/shops';

type Choice = ReadyAmount['kind'] | 'other';

/** How far the request for a card form has come. */
export type PayAttempt =
  | {step: 'asking'}
  | {step: 'started'; payment: CardPayment}
  | {step: 'unreachable'; amount: Amount};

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
  lastAmount: Amount | undefined,
  onAttempt: (attempt: PayAttempt | undefined) => void,
): PayForm {
  const {decimalMark, format} = useLocalisation();
  const {startPayment} = useRepository();
  const queries = useQueryClient();

  const ready = readyAmounts(shop);
  const [picked, setPicked] = useState<Choice>(
    lastAmount
      ? (ready.find(({amount}) => amount === lastAmount)?.kind ?? 'other')
      : 'full',
  );
  // If the overdue amount goes while it is picked, no other sum is picked in its place.
  const chosen = ready.find(({kind}) => kind === picked);
  const form = useCheckedForm(
    z.object({
      amount: chosen
        ? z.string().transform(() => chosen.amount)
        : typedCardAmount(decimalMark, shop),
    }),
    {amount: lastAmount ? format.amount(lastAmount) : ''},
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
      onAttempt({step: 'asking'});
      try {
        const payment = await startPayment({accountId: shop.id, amount});
        onAttempt({step: 'started', payment});
      } catch (error) {
        // The balance or the shop's settings may have moved on, or the payment opened after all.
        void refetchShops(queries);
        if (error instanceof ApiError && error.status === null)
          return onAttempt({step: 'unreachable', amount});
        onAttempt(undefined);
        throw error;
      }
    }),
  };
}
