import type {Atlas} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {loadAtlas} from '../../services/map/atlas';
import {keys} from '../queryKeys';

/** Query options for what ships with the app: fetched once, and never copied to the read cache. */
export const BUNDLED = {
  staleTime: Infinity,
  structuralSharing: false,
  meta: {saved: false},
} as const;

export function useAtlas(): UseQueryResult<Atlas> {
  return useQuery({
    queryKey: keys.map('atlas'),
    queryFn: loadAtlas,
    ...BUNDLED,
  });
}
