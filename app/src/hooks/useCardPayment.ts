import type {CardPayment} from '@credit-book/core';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

const POLL_MS = 1500;
/** A moment without signal must not take away a half-filled card form. */
const POLL_RETRIES = 4;

interface FollowedPayment {
  /** As the server last gave it. */
  payment: CardPayment | undefined;
  /** Stays true once the server has been silent for several tries. Polling goes on. */
  unreachable: boolean;
  /** If this does not reach the server, the payment runs out by itself. */
  cancel(): void;
}

/** Polls a card payment until it ends. */
export function useCardPayment(id: string): FollowedPayment {
  const repository = useRepository();
  const queries = useQueryClient();

  function refreshIfEnded(payment: CardPayment): CardPayment {
    if (payment.state !== 'initiated') {
      for (const queryKey of [keys.shops, keys.account(payment.accountId)])
        void queries.invalidateQueries({queryKey});
    }
    return payment;
  }

  const poll = useQuery({
    queryKey: keys.payment(id),
    queryFn: () => repository.payment(id).then(refreshIfEnded),
    meta: {saved: false},
    retry: POLL_RETRIES,
    retryDelay: POLL_MS,
    refetchInterval: ({state: {data}}) =>
      !data || data.state === 'initiated' ? POLL_MS : false,
  });

  return {
    payment: poll.data,
    unreachable: poll.errorUpdateCount > 0,
    cancel: () =>
      void repository.cancelPayment(id).then(refreshIfEnded, () => {}),
  };
}
