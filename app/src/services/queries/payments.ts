import {mayGoThrough, type CardPayment} from '@credit-book/core';
import type {
  QueryClient,
  QueryKey,
  UseQueryOptions,
} from '@tanstack/react-query';
import type {Repository} from '../repository';
import {UNSAVED} from './copies';
import {accountKey} from './entries';
import {refetchShops} from './shops';

const paymentKey = (id: string): QueryKey => ['payment', id];

const POLL_MS = {open: 1500, pending: 4000};
/** A moment without signal must not cover a half-filled card form. */
const POLL_RETRIES = 4;

function refetchShopOf(
  queries: QueryClient,
  {accountId}: CardPayment,
): Promise<void> {
  void queries.invalidateQueries({queryKey: accountKey(accountId)});
  return refetchShops(queries);
}

/** Polls a card payment until it ends. */
export function paymentQuery(
  queries: QueryClient,
  repository: Repository,
  id: string,
): UseQueryOptions<CardPayment> {
  return {
    queryKey: paymentKey(id),
    async queryFn() {
      const payment = await repository.payment(id);
      const known = queries.getQueryData<CardPayment>(paymentKey(id));
      if (payment.stage !== known?.stage) void refetchShopOf(queries, payment);
      return payment;
    },
    meta: UNSAVED,
    gcTime: 0,
    retry: POLL_RETRIES,
    retryDelay: POLL_MS.open,
    refetchInterval: ({state: {data}}) =>
      (!data || mayGoThrough(data)) &&
      POLL_MS[data?.stage === 'pending' ? 'pending' : 'open'],
  };
}

export async function keepPayment(
  queries: QueryClient,
  payment: CardPayment,
): Promise<void> {
  const queryKey = paymentKey(payment.id);
  // A poll under way may have been answered before this reply.
  await queries.cancelQueries({queryKey});
  queries.setQueryData<CardPayment>(queryKey, known => known && payment);
  await refetchShopOf(queries, payment);
}
