import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  hashKey,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import {inTodaysShape, SHAPE} from './olderCopies';
import {cacheShelf} from './shelves';

export interface ReadCache {
  queries: QueryClient;
  /** Drops a query's data from memory and from the device, and returns what was saved. */
  forget<Data>(queryKey: QueryKey): Promise<Data | undefined>;
  /** So that an answer still on its way cannot outlive a sign-out. */
  stopSaving(): void;
}

const isSaved = (query: Query): boolean => query.meta?.saved !== false;

const SAVED_PAGES = 10;

/** Saves only the newest pages of a long list, so that paging does not slow down as it goes. */
function shortened(copy: PersistedQuery): PersistedQuery {
  const pages = (copy.state.data as {pages?: unknown[]} | null)?.pages;
  if (!pages) return copy;
  const data = {pages: pages.slice(0, SAVED_PAGES)};
  return {...copy, state: {...copy.state, data}};
}

/** Patching a part of a copy, which is what an updater function does, leaves the rest as old as it was. */
class AgeKeepingClient extends QueryClient {
  override setQueryData: QueryClient['setQueryData'] = (
    key,
    update,
    options,
  ) => {
    const patched = typeof update === 'function' && this.getQueryState(key);
    const updatedAt = (patched && patched.dataUpdatedAt) || undefined;
    // The library's own signature, which TypeScript cannot match against itself.
    return super.setQueryData(key, update as never, {
      updatedAt,
      ...options,
    }) as never;
  };
}

/**
 * One user's server data. Each query opens from its saved copy, however old, and
 * is then fetched again. A query opts out with `meta: {saved: false}`.
 */
export function openReadCache(scope: string): ReadCache {
  let open = true;
  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage: {
      getItem: key =>
        cacheShelf
          .read<PersistedQuery>(key)
          .then(copy => copy && inTodaysShape(copy)),
      setItem: (key, copy) => open && cacheShelf.write(key, copy),
      removeItem: key => cacheShelf.remove(key),
    },
    serialize: shortened,
    deserialize: copy => copy,
    prefix: scope,
    buster: SHAPE,
    maxAge: Infinity,
    filters: {predicate: isSaved},
  });

  // Offline, a request should fail and say so rather than wait.
  const queries = new AgeKeepingClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        retry: false,
      },
      mutations: {networkMode: 'always'},
    },
  });

  // The persister saves what was fetched; this adds what `setQueryData` was given.
  queries.getQueryCache().subscribe(event => {
    const setByHand =
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.action.manual;
    if (setByHand && isSaved(event.query))
      persister.persistQuery(event.query).catch(() => {});
  });

  return {
    queries,
    async forget<Data>(queryKey: QueryKey) {
      // As the persister names it, whose own removal reads every saved copy.
      const key = `${scope}-${hashKey(queryKey)}`;
      const copy = await cacheShelf.read<PersistedQuery>(key);
      await cacheShelf.remove(key);
      void queries.resetQueries({queryKey, exact: true});
      return copy?.state.data as Data | undefined;
    },
    stopSaving() {
      open = false;
    },
  };
}
