import {mayGoThrough, type CardPayment} from '@credit-book/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

const POLL_MS = {open: 1500, pending: 4000};
/** A moment without signal must not cover a half-filled card form. */
const POLL_RETRIES = 4;

function refreshShop(
  queries: QueryClient,
  {accountId}: CardPayment,
): Promise<unknown> {
  void queries.invalidateQueries({queryKey: keys.account(accountId)});
  return queries.invalidateQueries({queryKey: keys.shops});
}

interface FollowedPayment {
  /** As the server last gave it. */
  payment: CardPayment | undefined;
  /** While the server has been silent for several tries. Polling goes on. */
  unreachable: boolean;
}

/** Polls a card payment until it ends. */
export function useCardPayment(
  id: string,
  started?: CardPayment,
): FollowedPayment {
  const repository = useRepository();
  const queries = useQueryClient();

  const poll = useQuery({
    queryKey: keys.payment(id),
    async queryFn() {
      const payment = await repository.payment(id);
      const known = queries.getQueryData<CardPayment>(keys.payment(id));
      if (payment.stage !== known?.stage) void refreshShop(queries, payment);
      return payment;
    },
    initialData: started,
    meta: {saved: false},
    gcTime: 0,
    retry: POLL_RETRIES,
    retryDelay: POLL_MS.open,
    refetchInterval: ({state: {data}}) =>
      (!data || mayGoThrough(data)) &&
      POLL_MS[data?.stage === 'pending' ? 'pending' : 'open'],
  });

  return {
    payment: poll.data,
    unreachable: poll.errorUpdatedAt > poll.dataUpdatedAt,
  };
}

/** Resolves to the payment as it then stands, which may be paid or still with the bank. */
export function useCancelPayment(
  id: string,
): UseMutationResult<CardPayment, Error, void> {
  const {cancelPayment} = useRepository();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => cancelPayment(id),
    async onSuccess(payment) {
      // A poll under way may have been answered before the cancel.
      await queries.cancelQueries({queryKey: keys.payment(id)});
      queries.setQueryData<CardPayment>(
        keys.payment(id),
        known => known && payment,
      );
      await refreshShop(queries, payment);
    },
  });
}

/** Takes a payment's ending off its shop, on every device. */
export function useEndingSeen(
  id: string,
): UseMutationResult<void, Error, void> {
  const {markPaymentSeen} = useRepository();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => markPaymentSeen(id),
    onSuccess: () => queries.invalidateQueries({queryKey: keys.shops}),
  });
}
