import {
  ENTRY_TYPES,
  type Account,
  type Entry,
  type ShopAccount,
} from '@credit-book/core';
import {hashKey, type QueryKey} from '@tanstack/react-query';
import type {ReadCache} from '../services/readCache';
import type {EntryPages} from './entryPages';
import {keys} from './queryKeys';

async function forgetLedger(cache: ReadCache, id: string): Promise<void> {
  const ledger = await cache.forget<EntryPages<Entry>>(keys.ledger(id));
  for (const {photoKey} of ledger?.pages.flatMap(page => page.items) ?? []) {
    if (photoKey) await cache.forget(keys.picture(photoKey, 'thumb'));
  }
}

/** Calls `onGone` for each item of a cached list that was `intact` and is now missing or no longer so. */
function watchList<Item extends {id: string}>(
  {queries}: ReadCache,
  queryKey: QueryKey,
  intact: (item: Item) => boolean,
  onGone: (id: string) => Promise<unknown>,
): () => void {
  const hash = hashKey(queryKey);
  let known = queries.getQueryData<Item[]>(queryKey);
  return queries.getQueryCache().subscribe(({query}) => {
    const list = query.state.data as Item[] | undefined;
    if (query.queryHash !== hash || !list || list === known) return;
    const kept = new Set(list.filter(intact).map(({id}) => id));
    for (const item of known ?? []) {
      // If the storage fails, sign-out still clears it.
      if (intact(item) && !kept.has(item.id)) onGone(item.id).catch(() => {});
    }
    known = list;
  });
}

/** Drops the device's copy of a ledger once it is unlinked, or its other side deletes their data. Returns what stops it. */
export function forgetLostLedgers(cache: ReadCache): () => void {
  const stops = [
    watchList<ShopAccount>(
      cache,
      keys.shops,
      account => !account.store.closed,
      id => forgetLedger(cache, id),
    ),
    watchList<Account>(
      cache,
      keys.customers,
      account => !account.customerDeleted,
      id =>
        Promise.all([
          forgetLedger(cache, id),
          ...[undefined, ...ENTRY_TYPES].map(type =>
            cache.forget(keys.history({type})),
          ),
        ]),
    ),
  ];
  return () => stops.forEach(stop => stop());
}
