import type {
  Account,
  BookEvent,
  Entry,
  Posting,
  Store,
} from '@credit-book/core';
import type {QueryClient} from '@tanstack/react-query';
import type {Repository} from '../services/repository';
import {withEntry, type EntryPages} from './entryPages';
import {keys} from './queryKeys';

// The owner's accounts, archived ones too, are one cached list, which changes are merged into.

/** With more changes than this at once, the whole list is the cheaper fetch. */
const MOST_ONE_BY_ONE = 20;

function cached(queries: QueryClient): Account[] | undefined {
  return queries.getQueryData(keys.customers);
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

export function keepAccounts(
  queries: QueryClient,
  ...accounts: Account[]
): void {
  queries.setQueryData<Account[]>(
    keys.customers,
    list => list && merged(list, accounts),
  );
}

/** Shows the answer to a post, an edit or a delete at once, then has the lists read again. */
export function keepPosting(
  queries: QueryClient,
  {entry, account}: Posting,
): void {
  keepAccounts(queries, account);
  queries.setQueryData<EntryPages<Entry>>(
    keys.ledger(account.id),
    pages => pages && withEntry(pages, entry),
  );
  const listed = {
    ...entry,
    customerName: account.name,
    customerDeleted: account.customerDeleted,
  };
  queries.setQueryData<EntryPages<Entry>>(
    keys.history({}),
    pages => pages && withEntry(pages, listed),
  );
  void queries.invalidateQueries({queryKey: keys.account(account.id)});
  void queries.invalidateQueries({queryKey: keys.history()});
}

/** Makes a listener that fetches just the accounts that events name. */
export function followCustomers(
  queries: QueryClient,
  repository: Pick<Repository, 'account'>,
): (event: BookEvent) => Promise<void> {
  const changed = new Set<string>();
  let busy = false;

  const fetchAll = (): Promise<void> =>
    queries.invalidateQueries(
      {queryKey: keys.customers},
      {cancelRefetch: false},
    );

  async function fetchChanged(): Promise<void> {
    const ids = [...changed];
    changed.clear();
    if (cached(queries) && ids.length <= MOST_ONE_BY_ONE) {
      const accounts = await Promise.all(ids.map(repository.account)).catch(
        () => null,
      );
      if (accounts) return keepAccounts(queries, ...accounts);
    }
    // A fetch already under way may predate the change.
    if (queries.isFetching({queryKey: keys.customers})) await fetchAll();
    await fetchAll();
  }

  return async ({storeId, accountId}) => {
    const ownStore = queries.getQueryData<Store | null>(keys.store);
    if (!accountId || storeId !== ownStore?.id) return;
    changed.add(accountId);
    if (busy) return;
    busy = true;
    while (changed.size > 0) await fetchChanged();
    busy = false;
  };
}
