import {closestFirst, type Point, type PublicStore} from '@credit-book/core';
import {useFocusEffect} from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useRepository} from '@/context/Session';
import {onWake} from '@/services/connectivity';
import type {PositionResult} from '@/services/device/position/types';
import {
  cachedPosition,
  nearbyQuery,
  positionQuery,
} from '@/services/queries/nearby';

export interface NearbyShop {
  item: PublicStore;
  metres: number;
}

/**
 * Where the device is. People move, so it asks again whenever the screen or the
 * app comes back. After a refusal or a failure, only `refetch` asks.
 */
export function usePosition(): UseQueryResult<PositionResult> {
  const cache = useQueryClient();
  const query = useQuery(positionQuery);
  const {refetch} = query;
  useFocusEffect(
    useCallback(() => {
      function renew(): void {
        const last = cachedPosition(cache);
        if (last?.status === 'found') void refetch({cancelRefetch: false});
      }
      renew();
      return onWake(renew);
    }, [cache, refetch]),
  );
  return query;
}

/** Distances come from the exact position, which stays on the device. */
export function useNearbyShops(origin: Point): UseQueryResult<NearbyShop[]> {
  return useQuery({
    ...nearbyQuery<NearbyShop[]>(useRepository(), origin),
    select: useCallback(
      (stores: PublicStore[]) => closestFirst(stores, origin),
      [origin],
    ),
  });
}
