import type {Atlas} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {loadAtlas} from '@/services/map/atlas';
import {mapPartQuery} from '@/services/queries/map';

export function useAtlas(): UseQueryResult<Atlas> {
  return useQuery(mapPartQuery('atlas', loadAtlas));
}
