import type {Account, ShopAccount} from '@credit-book/core';
import {hashKey, type QueryKey} from '@tanstack/react-query';
import type {ReadCache} from '../readCache';
import {customersKey} from './customers';
import {shopsKey} from './shops';
import {cachedStore} from './store';

/** Drops the copies, in memory or on the device, whose keys pass a test. */
async function forgetWhere(
  cache: ReadCache,
  test: (key: QueryKey) => boolean,
): Promise<void> {
  const open = cache.queries.getQueryCache().getAll();
  const keys = [...(await cache.keys()), ...open.map(query => query.queryKey)];
  const chosen = new Map(keys.filter(test).map(key => [hashKey(key), key]));
  await Promise.all([...chosen.values()].map(key => cache.forget(key)));
}

/** Lists that name customers beside their entries. */
const spansLedgers = ([kind]: QueryKey): boolean =>
  kind === 'history' || kind === 'questions';

/** A picture outlasts the page of entries that led to it, so all go but the logos. The others are fetched again. */
async function forgetLedgers(cache: ReadCache, ids: string[]): Promise<void> {
  const {queries} = cache;
  const logos = [
    cachedStore(queries),
    ...(queries.getQueryData<ShopAccount[]>(shopsKey) ?? []).map(
      ({store}) => store,
    ),
  ].map(store => store?.logoKey);
  await forgetWhere(cache, key => {
    const [kind, id] = key as string[];
    return (
      spansLedgers(key) ||
      (kind === 'account' && ids.includes(id!)) ||
      (kind === 'picture' && !logos.includes(id))
    );
  });
}

/** Forgets the ledger of each item of a cached list that was `intact` and is now missing or no longer so. */
function watchList<Item extends Account>(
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
    const names = new Map(list.filter(intact).map(({id, name}) => [id, name]));
    const before = known?.filter(intact) ?? [];
    const gone = before.filter(({id}) => !names.has(id)).map(({id}) => id);
    // If the storage fails, sign-out still clears it.
    if (gone.length > 0) forgetLedgers(cache, gone).catch(() => {});
    // A name is replaced when the person whose profile gave it deletes their data.
    else if (before.some(({id, name}) => names.get(id) !== name))
      forgetWhere(cache, spansLedgers).catch(() => {});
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
