import type {
  Entry,
  EntryDetail,
  HistoryEntry,
  HistoryFilter,
  Page,
  Posting,
} from '@credit-book/core';
import type {
  QueryClient,
  QueryKey,
  UseQueryOptions,
} from '@tanstack/react-query';
import type {Repository} from '../repository';
import {UNSAVED} from './copies';
import {keepAccounts} from './customers';
import {
  withEntry,
  withPage,
  type EntryPages,
  type LoadedPage,
} from './entryPages';

/** An account's ledger and entries sit under this, so invalidating it reaches them all. */
export const accountKey = (id: string): QueryKey => ['account', id];
/** Every filter's list sits under this. */
export const historyKey = ['history'];

const ledgerKey = (accountId: string): QueryKey => [
  ...accountKey(accountId),
  'ledger',
];
const filteredKey = (filter: HistoryFilter): QueryKey => [
  ...historyKey,
  filter,
];
const entryKey = ({
  id,
  accountId,
}: Pick<Entry, 'id' | 'accountId'>): QueryKey => [
  ...accountKey(accountId),
  'entry',
  id,
];

export interface EntrySource<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | null): Promise<Page<Item>>;
  saved: boolean;
}

export function ledgerSource(
  {ledger}: Repository,
  accountId: string,
): EntrySource<Entry> {
  return {
    queryKey: ledgerKey(accountId),
    fetchPage: cursor => ledger(accountId, cursor),
    saved: true,
  };
}

/** Date ranges are not kept for offline, since each would leave a copy behind. */
export function historySource(
  {history}: Repository,
  filter: HistoryFilter,
): EntrySource<HistoryEntry> {
  return {
    queryKey: filteredKey(filter),
    fetchPage: cursor => history({...filter, deleted: 'show'}, cursor),
    saved: !filter.from,
  };
}

/** Reads only the first page. An infinite query would read every loaded page again, in turn, on each change. */
export function pagesQuery<Item extends Entry>(
  queries: QueryClient,
  {queryKey, fetchPage, saved}: EntrySource<Item>,
): UseQueryOptions<EntryPages<Item>> {
  return {
    queryKey,
    async queryFn() {
      const page = await fetchPage(null);
      const loaded = queries.getQueryData<EntryPages<Item>>(queryKey) ?? {
        pages: [],
      };
      const round = (loaded.pages[0]?.round ?? 0) + 1;
      return withPage(loaded, {
        ...page,
        cursor: null,
        round,
        fetchedAt: Date.now(),
      });
    },
    meta: {saved},
  };
}

export async function loadPage<Item extends Entry>(
  queries: QueryClient,
  {queryKey, fetchPage}: EntrySource<Item>,
  place: Pick<LoadedPage<Item>, 'cursor' | 'round'>,
): Promise<void> {
  const page = await fetchPage(place.cursor);
  queries.setQueryData<EntryPages<Item>>(
    queryKey,
    list => list && withPage(list, {...page, ...place, fetchedAt: Date.now()}),
  );
}

export function entryQuery(
  repository: Repository,
  entry: Pick<Entry, 'id' | 'accountId'>,
): UseQueryOptions<EntryDetail> {
  return {
    queryKey: entryKey(entry),
    queryFn: () => repository.entry(entry.id),
    meta: UNSAVED,
  };
}

/** Shows the answer to a post, an edit or a delete at once, then has the lists read again. */
export function keepPosting(
  queries: QueryClient,
  {entry, account}: Posting,
): void {
  keepAccounts(queries, account);
  queries.setQueryData<EntryPages<Entry>>(
    ledgerKey(account.id),
    pages => pages && withEntry(pages, entry),
  );
  const listed = {
    ...entry,
    customerName: account.name,
    customerDeleted: account.customerDeleted,
  };
  queries.setQueryData<EntryPages<Entry>>(
    filteredKey({}),
    pages => pages && withEntry(pages, listed),
  );
  void queries.invalidateQueries({queryKey: accountKey(account.id)});
  void queries.invalidateQueries({queryKey: historyKey});
}

/** An edit also shows at once in the entry's own detail. */
export function keepEdit(queries: QueryClient, posting: Posting): void {
  queries.setQueryData<EntryDetail>(
    entryKey(posting.entry),
    detail => detail && {...detail, ...posting.entry},
  );
  keepPosting(queries, posting);
}
