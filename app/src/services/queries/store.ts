import type {Store} from '@credit-book/core';
import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';
import type {Repository} from '../repository';
import {replaceCopy} from './copies';

export const storeKey = ['store'];

/** The user's store, or null until they set one up. */
export function storeQuery(
  repository: Repository,
): UseQueryOptions<Store | null> {
  return {
    queryKey: storeKey,
    queryFn: repository.ownStore,
    refetchOnMount: false,
    retryOnMount: false,
  };
}

export function cachedStore(queries: QueryClient): Store | null | undefined {
  return queries.getQueryData(storeKey);
}

export function keepStore(queries: QueryClient, store: Store): Promise<void> {
  return replaceCopy(queries, storeKey, store);
}
