import type {CardPayment} from '@credit-book/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {keepPayment, paymentQuery} from '@/services/queries/payments';
import {refetchShops} from '@/services/queries/shops';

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
    ...paymentQuery(queries, repository, id),
    initialData: started,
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
    onSuccess: payment => keepPayment(queries, payment),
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
    onSuccess: () => refetchShops(queries),
  });
}
