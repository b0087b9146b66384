import type {Store} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

/** The user's store, or null until they set one up. */
export function useOwnStoreQuery(enabled = true): UseQueryResult<Store | null> {
  const {ownStore} = useRepository();
  return useQuery({
    queryKey: keys.store,
    queryFn: ownStore,
    enabled,
    refetchOnMount: false,
    retryOnMount: false,
  });
}

/** For the owner's screens, which open only once there is a store. */
export function useOwnStore(): Store {
  const {data} = useOwnStoreQuery();
  // A screen can draw once more between its store's deletion and its own removal.
  const last = useRef(data);
  if (data) last.current = data;
  if (!last.current) throw new Error('No store is loaded');
  return last.current;
}
