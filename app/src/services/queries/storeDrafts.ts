import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';
import {
  readStoreDrafts,
  type Draft,
  type DraftName,
  type Drafts,
} from '../storeDrafts';
import {UNSAVED} from './copies';

const draftsKey = ['storeDrafts'];

export function draftsQuery(scope: string): UseQueryOptions<Drafts> {
  return {
    queryKey: draftsKey,
    queryFn: () => readStoreDrafts(scope),
    staleTime: 'static',
    meta: UNSAVED,
  };
}

export function cachedDrafts(queries: QueryClient): Drafts | undefined {
  return queries.getQueryData(draftsKey);
}

export function keepDraft(
  queries: QueryClient,
  name: DraftName,
  draft: Draft | null,
): void {
  queries.setQueryData<Drafts>(draftsKey, drafts => ({
    ...drafts,
    [name]: draft,
  }));
}
