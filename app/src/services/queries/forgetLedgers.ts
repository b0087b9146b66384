import type {Account, ShopAccount} from '@credit-book/core';
import {hashKey, type QueryKey} from '@tanstack/react-query';
import type {ReadCache} from '../readCache';
import {cacheShelf} from '../shelves';
import {customersKey} from './customers';
import {shopsKey} from './shops';
import {cachedStore} from './store';

/** Of every copy in memory or on the device, where it is named by its scope and its key in JSON. */
async function heldKeys({queries}: ReadCache): Promise<QueryKey[]> {
  const saved = (await cacheShelf.keys()).flatMap(
    name => /-(\[".*)$/.exec(name)?.[1] ?? [],
  );
  const open = queries
    .getQueryCache()
    .getAll()
    .map(query => query.queryHash);
  return [...new Set([...saved, ...open])].map(hash => JSON.parse(hash));
}

/** A picture outlasts the page of entries that led to it, so all go but the logos. The others are fetched again. */
async function forgetLedgers(cache: ReadCache, ids: string[]): Promise<void> {
  const {queries} = cache;
  const logos = [
    cachedStore(queries),
    ...(queries.getQueryData<ShopAccount[]>(shopsKey) ?? []).map(
      ({store}) => store,
    ),
  ].map(store => store?.logoKey);
  const mayShowThem = ([kind, id]: QueryKey): boolean =>
    kind === 'history' ||
    (kind === 'account' && ids.includes(id as string)) ||
    (kind === 'picture' && !logos.includes(id as string));
  await Promise.all(
    (await heldKeys(cache)).filter(mayShowThem).map(key => cache.forget(key)),
  );
}

/** Forgets the ledger of each item of a cached list that was `intact` and is now missing or no longer so. */
function watchList<Item extends {id: string}>(
  cache: ReadCache,
  queryKey: QueryKey,
  intact: (item: Item) => boolean,
): () => void {
  const {queries} = cache;
  const hash = hashKey(queryKey);
  let known = queries.getQueryData<Item[]>(queryKey);
  return queries.getQueryCache().subscribe(({query}) => {
    const list = query.state.data as Item[] | undefined;
    if (query.queryHash !== hash || !list || list === known) return;
    const kept = new Set(list.filter(intact).map(({id}) => id));
    const gone = (known ?? [])
      .filter(item => intact(item) && !kept.has(item.id))
      .map(({id}) => id);
    // If the storage fails, sign-out still clears it.
    if (gone.length > 0) forgetLedgers(cache, gone).catch(() => {});
    known = list;
  });
}

/** Drops the device's copy of a ledger once it is unlinked, or its other side deletes their data. Returns what stops it. */
export function forgetLostLedgers(cache: ReadCache): () => void {
  const stops = [
    watchList<ShopAccount>(cache, shopsKey, account => !account.store.closed),
    watchList<Account>(
      cache,
      customersKey,
      account => !account.customerDeleted,
    ),
  ];
  return () => stops.forEach(stop => stop());
}
