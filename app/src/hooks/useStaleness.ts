import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

export type SavedCopy = Pick<
  UseQueryResult,
  'isRefetchError' | 'isRefetching' | 'dataUpdatedAt'
>;

const RECENT_MS = 60_000;
/** How long a refresh may take unremarked. An ordinary one must not make the screen jump. */
const PATIENCE_MS = {recent: 4000, old: 1000};

/** Why a copy on screen may be out of date, or null while there is no reason to think so. */
export function useStaleness({
  isRefetchError,
  isRefetching,
  dataUpdatedAt,
}: SavedCopy): 'failed' | 'slow' | null {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!isRefetching) return;
    const age = Date.now() - dataUpdatedAt < RECENT_MS ? 'recent' : 'old';
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS[age]);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isRefetching, dataUpdatedAt]);
  if (isRefetchError) return 'failed';
  return slow && isRefetching ? 'slow' : null;
}
