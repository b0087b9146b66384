import type {Import, ImportRow} from '@credit-book/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {useRepository} from '@/context/Session';
import {refresh} from '@/services/queries/copies';
import {importsQuery} from '@/services/queries/imports';

export function useLatestImport(): Import | undefined {
  return useQuery(importsQuery(useRepository(), false)).data?.[0];
}

interface Adding {
  add(rows: ImportRow[]): void;
  sending: boolean;
  error: unknown;
  /** What the server has said of it, by its reply or when asked since. */
  outcome: Import | undefined;
}

/** Sending again is a repeat, for as long as `list` and `skipped` stay as they are. */
export function useAdding(list: unknown, skipped: unknown): Adding {
  const queries = useQueryClient();
  const repository = useRepository();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Another list needs another id.
  const id = useMemo(() => uuid(), [list, skipped]);
  const sent = useMutation({
    mutationFn: repository.addImport,
    onSettled: () => void refresh(queries),
  });
  const followed = useQuery({
    ...importsQuery(repository, sent.isPending || sent.isError),
    enabled: !sent.isIdle,
  }).data?.find(each => each.id === sent.variables?.id);
  return {
    add: rows => sent.mutate({id, rows}),
    sending: sent.isPending,
    error: sent.error,
    outcome:
      followed && followed.state !== 'adding'
        ? followed
        : (sent.data ?? followed),
  };
}

export function useUndo(): UseMutationResult<void, Error, string> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: useRepository().undoImport,
    onSettled: () => void refresh(queries),
  });
}
