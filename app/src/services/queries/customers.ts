import type {Account, BookEvent} from '@credit-book/core';
import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';
import type {Repository} from '../repository';
import {refresh} from './copies';
import {cachedStore} from './store';

// The owner's accounts, archived ones too, are one cached list, which changes are merged into.

export const customersKey = ['customers'];

/** With more changes than this at once, the whole list is the cheaper fetch. */
const MOST_ONE_BY_ONE = 20;

function cached(queries: QueryClient): Account[] | undefined {
  return queries.getQueryData(customersKey);
}

export function cachedAccount(
  queries: QueryClient,
  id: string,
): Account | undefined {
  return cached(queries)?.find(account => account.id === id);
}

/** Of two copies of an account the higher revision stays, and of equals the later. */
function merged(
  list: readonly Account[],
  later: readonly Account[],
): Account[] {
  const byId = new Map(list.map(account => [account.id, account]));
  for (const account of later) {
    if (account.revision >= (byId.get(account.id)?.revision ?? 0))
      byId.set(account.id, account);
  }
  return [...byId.values()];
}

/** The server's list, with whatever newer reached the cache while it was on its way. */
export async function fetchCustomers(
  queries: QueryClient,
  repository: Pick<Repository, 'accounts'>,
): Promise<Account[]> {
  const before = new Set(cached(queries));
  const [active, archived] = await Promise.all([
    repository.accounts('active'),
    repository.accounts('archived'),
  ]);
  const meanwhile = cached(queries)?.filter(account => !before.has(account));
  return merged(active, [...archived, ...(meanwhile ?? [])]);
}

/** Events keep it current, so nothing else fetches it again. `onFetched` runs before the list is cached. */
export function customersQuery(
  queries: QueryClient,
  repository: Pick<Repository, 'accounts'>,
  onFetched: () => void,
): UseQueryOptions<Account[]> {
  return {
    queryKey: customersKey,
    async queryFn() {
      const accounts = await fetchCustomers(queries, repository);
      onFetched();
      return accounts;
    },
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    structuralSharing: false,
  };
}

export function keepAccounts(
  queries: QueryClient,
  ...accounts: Account[]
): void {
  queries.setQueryData<Account[]>(
    customersKey,
    list => list && merged(list, accounts),
  );
}

/** Makes a listener that fetches just the accounts that events name. */
export function followCustomers(
  queries: QueryClient,
  repository: Pick<Repository, 'account'>,
): (event: BookEvent) => Promise<void> {
  const changed = new Set<string>();
  let busy = false;

  async function fetchChanged(): Promise<void> {
    const ids = [...changed];
    changed.clear();
    if (cached(queries) && ids.length <= MOST_ONE_BY_ONE) {
      const accounts = await Promise.all(ids.map(repository.account)).catch(
        () => null,
      );
      if (accounts) return keepAccounts(queries, ...accounts);
    }
    await refresh(queries, customersKey);
  }

  return async ({storeId, accountId}) => {
    const ownStore = cachedStore(queries);
    if (!accountId || storeId !== ownStore?.id) return;
    changed.add(accountId);
    if (busy) return;
    busy = true;
    while (changed.size > 0) await fetchChanged();
    busy = false;
  };
}
