import type {Entry, Page} from '@credit-book/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** A list that the server pages by a cursor, as one array. */
export function usePaged<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: allItems<Item>,
  });
}

function allItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function useLedger(accountId: string): PagedQuery<Entry> {
  const {ledger} = useRepository();
  return usePaged(keys.ledger(accountId), cursor => ledger(accountId, cursor));
}
