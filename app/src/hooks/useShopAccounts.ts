import type {ShopAccount} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

const RETRY_MS = 15_000;

/** A copy saved by the first release has no `changes`. */
const completed = (saved: ShopAccount[]): ShopAccount[] =>
  saved.map(account => (account.changes ? account : {...account, changes: []}));

/** The user's account at every shop, as the server last gave them. */
export function useShopAccounts(): UseQueryResult<ShopAccount[]> {
  return useQuery({
    queryKey: keys.shops,
    queryFn: useRepository().shopAccounts,
    select: completed,
    // A request can fail while the stream stays open, and then no event prompts another.
    refetchInterval: query => query.state.status === 'error' && RETRY_MS,
  });
}
