import type {Entry, EntryDetail, HistoryEntry} from '@credit-book/core';
import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';
import type {Repository} from '../repository';
import {refresh, UNSAVED} from './copies';
import {accountKey, entryQuery} from './entries';

export const questionsKey = ['questions'];

/** The store's open questions, longest waiting first. */
export function questionsQuery(
  repository: Repository,
): UseQueryOptions<HistoryEntry[]> {
  return {queryKey: questionsKey, queryFn: repository.questions, meta: UNSAVED};
}

/** Shows a question or its answer at once. */
export function keepQuestion(
  queries: QueryClient,
  repository: Repository,
  entry: Entry,
): void {
  queries.setQueryData<EntryDetail>(
    entryQuery(repository, entry).queryKey,
    detail => detail && {...detail, ...entry},
  );
  queries.setQueryData<HistoryEntry[]>(questionsKey, open =>
    open?.filter(({id}) => id !== entry.id),
  );
}

export function rereadQuestion(queries: QueryClient, entry: Entry): void {
  void refresh(queries, accountKey(entry.accountId));
  void refresh(queries, questionsKey);
}
