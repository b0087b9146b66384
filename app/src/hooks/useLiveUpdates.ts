import type {BookEvent} from '@credit-book/core';
import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSession} from '../context/Session';
import {followBook} from '../services/liveUpdates';
import {followCustomers} from './customerCache';
import {forgetLostLedgers} from './forgetLedgers';
import {keys} from './queryKeys';

function touchedBy({accountId, userId}: BookEvent): QueryKey[] {
  if (userId) return [keys.user];
  return accountId
    ? [keys.shops, keys.account(accountId), keys.history()]
    : [keys.shops, keys.store];
}

/** A fetch already under way may predate the change, so one more follows it, shared by a burst of changes. */
async function refresh(
  queries: QueryClient,
  queryKey?: QueryKey,
): Promise<void> {
  const fetchAgain = (): Promise<void> =>
    queries.invalidateQueries({queryKey}, {cancelRefetch: false});
  if (queries.isFetching({queryKey})) await fetchAgain();
  await fetchAgain();
}

/** Keeps whatever is on screen current for as long as the session lasts. */
export function useLiveUpdates(): void {
  const {repository, cache} = useSession();
  useEffect(() => forgetLostLedgers(cache), [cache]);
  useEffect(() => {
    const mergeCustomer = followCustomers(cache.queries, repository);
    return followBook(repository, {
      onEvent(event) {
        touchedBy(event).forEach(
          queryKey => void refresh(cache.queries, queryKey),
        );
        void mergeCustomer(event);
      },
      onGap: () => void refresh(cache.queries),
    });
  }, [repository, cache]);
}
