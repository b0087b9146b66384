import type {ShopAccount} from '@credit-book/core';
import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';
import type {Repository} from '../repository';

export const shopsKey = ['shops'];

const RETRY_MS = 15_000;

/** The user's account at every shop. */
export function shopsQuery(
  repository: Repository,
): UseQueryOptions<ShopAccount[]> {
  return {
    queryKey: shopsKey,
    queryFn: repository.shopAccounts,
    // A request can fail while the stream stays open, and then no event prompts another.
    refetchInterval: query => query.state.status === 'error' && RETRY_MS,
  };
}

export function refetchShops(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries({queryKey: shopsKey});
}

export function dropShop(queries: QueryClient, accountId: string): void {
  queries.setQueryData<ShopAccount[]>(shopsKey, shops =>
    shops?.filter(shop => shop.id !== accountId),
  );
  void refetchShops(queries);
}
