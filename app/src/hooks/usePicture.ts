import type {MediaSize} from '@credit-book/core';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

/** A stored picture as a data URI. A key's picture never changes, and thumbnails are kept for offline. */
export function usePicture(
  key: string | null,
  size: MediaSize,
): UseQueryResult<string> {
  const {picture} = useRepository();
  return useQuery({
    queryKey: keys.picture(key ?? '', size),
    queryFn: key ? () => picture(key, size) : skipToken,
    // One that failed to load is tried again when the connection returns.
    staleTime: query => (query.state.data ? 'static' : 0),
    meta: {saved: size === 'thumb'},
  });
}
