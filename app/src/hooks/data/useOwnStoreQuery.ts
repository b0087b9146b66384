import type {Store} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {storeQuery} from '@/services/queries/store';

/** The user's store, or null until they set one up. */
export function useOwnStoreQuery(enabled = true): UseQueryResult<Store | null> {
  return useQuery({...storeQuery(useRepository()), enabled});
}
