import type {Entry, HistoryEntry, HistoryFilter, Page} from '@credit-book/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useRepository} from '../context/Session';
import {withPage, type EntryPages} from './entryPages';
import {keys} from './queryKeys';

export interface PagedEntries<Item> {
  /** Refetching it reads the first page only. */
  query: UseQueryResult<EntryPages<Item>>;
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  more: 'none' | 'available' | 'failed';
  loadMore(): void;
  /** Names the entries on screen. Their pages are read again if the list has changed. */
  lookAt(ids: string[]): void;
}

function usePagedEntries<Item extends Entry>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  saved: boolean,
): PagedEntries<Item> {
  const queries = useQueryClient();
  const loaded = (): EntryPages<Item> =>
    queries.getQueryData(queryKey) ?? {pages: []};
  const currentRound = (): number => loaded().pages[0]?.round ?? 0;

  const query = useQuery({
    queryKey,
    async queryFn() {
      const page = await fetchPage(null);
      return withPage(loaded(), {
        ...page,
        cursor: null,
        round: currentRound() + 1,
      });
    },
    meta: {saved},
  });

  const {mutate, isPending, isError, variables} = useMutation({
    async mutationFn({cursor, round}: {cursor: string; round: number}) {
      const page = await fetchPage(cursor);
      queries.setQueryData<EntryPages<Item>>(
        queryKey,
        list => list && withPage(list, {...page, cursor, round}),
      );
    },
  });

  const pages = query.data?.pages;
  const round = pages?.[0]?.round ?? 0;
  const nextCursor = pages?.at(-1)?.nextCursor;
  const failedAt = isError && variables.round === round && variables.cursor;

  const [inView, lookAt] = useState<string[]>([]);
  const outdated = pages?.find(
    page =>
      page.round < round && page.items.some(item => inView.includes(item.id)),
  )?.cursor;
  // The list asks for more only once for each length, and that request may have been overtaken.
  const atEnd = inView.includes(pages?.at(-1)?.items.at(-1)?.id ?? '');
  const wanted = outdated ?? (atEnd ? nextCursor : null);
  useEffect(() => {
    if (wanted && !isPending && wanted !== failedAt)
      mutate({cursor: wanted, round});
  }, [wanted, isPending, failedAt, round, mutate]);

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
  };
}

export function useLedger(accountId: string): PagedEntries<Entry> {
  const {ledger} = useRepository();
  return usePagedEntries(
    keys.ledger(accountId),
    cursor => ledger(accountId, cursor),
    true,
  );
}

/** Date ranges are not kept for offline, since each would leave a copy behind. */
export function useHistory(filter: HistoryFilter): PagedEntries<HistoryEntry> {
  const {history} = useRepository();
  return usePagedEntries(
    keys.history(filter),
    cursor => history(filter, cursor),
    !filter.from,
  );
}
