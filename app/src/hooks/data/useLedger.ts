import type {Entry, HistoryEntry, HistoryFilter} from '@credit-book/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useRepository} from '@/context/Session';
import {
  confirmedAt,
  historySource,
  ledgerSource,
  loadPage,
  NO_ENTRIES,
  pagesQuery,
  type EntrySource,
} from '@/services/queries/entries';
import type {EntryPages} from '@/services/queries/entryPages';
import type {SavedCopy} from '../useStaleness';
import {useIsUnsentCustomer} from './useUnsent';

export interface PagedEntries<Item> {
  /** Refetching it reads the first page only. */
  query: UseQueryResult<EntryPages<Item>>;
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  more: 'none' | 'available' | 'failed';
  loadMore(): void;
  /** Names the entries on screen. Their pages are read again if the list has changed. */
  lookAt(ids: string[]): void;
  /** A later page that is on screen, and has not been read since the first was. */
  behind: (SavedCopy & {refetch(): void}) | null;
  /** When an entry was read, or 0 if that is not known. */
  fetchedAtOf(id: string): number;
}

function usePagedEntries<Item extends Entry>(
  source: EntrySource<Item>,
): PagedEntries<Item> {
  const queries = useQueryClient();
  const fetched = useQuery(pagesQuery(queries, source));
  // A ledger that has not changed is as current as the list that says so.
  const confirmed = confirmedAt(queries, source.accountId ?? '', fetched.data);
  const query =
    confirmed > fetched.dataUpdatedAt
      ? {...fetched, dataUpdatedAt: confirmed}
      : fetched;
  const {mutate, isPending, isError, variables} = useMutation({
    mutationFn: (place: {cursor: string; round: number}) =>
      loadPage(queries, source, place),
  });

  const pages = query.data?.pages;
  const round = pages?.[0]?.round ?? 0;
  const nextCursor = pages?.at(-1)?.nextCursor;
  const failedAt = isError && variables.round === round && variables.cursor;

  const [inView, lookAt] = useState<string[]>([]);
  const oldPage = pages?.find(
    page =>
      page.round < round && page.items.some(item => inView.includes(item.id)),
  );
  const outdated = oldPage?.cursor;
  // The list asks for more only once for each length, and that request may have been overtaken.
  const atEnd = inView.includes(pages?.at(-1)?.items.at(-1)?.id ?? '');
  const wanted = outdated ?? (atEnd ? nextCursor : null);
  useEffect(() => {
    if (wanted && !isPending && wanted !== failedAt)
      mutate({cursor: wanted, round});
  }, [wanted, isPending, failedAt, round, mutate]);

  // Rows hold this function, and a new one for each page would draw them all again.
  const latest = useRef({pages, confirmed});
  useEffect(() => {
    latest.current = {pages, confirmed};
  }, [pages, confirmed]);
  const fetchedAtOf = useCallback((id: string) => {
    const held = latest.current;
    const page = held.pages?.find(({items}) =>
      items.some(item => item.id === id),
    );
    const isFirst = page?.cursor === null;
    return Math.max(page?.fetchedAt ?? 0, isFirst ? held.confirmed : 0);
  }, []);

  return {
    query,
    items: useMemo(() => pages?.flatMap(page => page.items), [pages]),
    more: !nextCursor
      ? 'none'
      : failedAt === nextCursor
        ? 'failed'
        : 'available',
    loadMore() {
      if (nextCursor && !isPending) mutate({cursor: nextCursor, round});
    },
    lookAt,
    behind: outdated
      ? {
          isRefetchError: failedAt === outdated,
          isRefetching: isPending,
          dataUpdatedAt: oldPage.fetchedAt ?? 0,
          refetch: () => mutate({cursor: outdated, round}),
        }
      : null,
    fetchedAtOf,
  };
}

export function useLedger(accountId: string): PagedEntries<Entry> {
  const source = ledgerSource(useRepository(), accountId);
  return usePagedEntries(useIsUnsentCustomer(accountId) ? NO_ENTRIES : source);
}

export function useHistory(filter: HistoryFilter): PagedEntries<HistoryEntry> {
  return usePagedEntries(historySource(useRepository(), filter));
}
