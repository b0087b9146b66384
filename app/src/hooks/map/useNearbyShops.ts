import {
  closestFirst,
  coarsePoint,
  type Point,
  type PublicStore,
} from '@credit-book/core';
import {useFocusEffect} from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useRepository} from '../../context/Session';
import {onWake} from '../../services/connectivity';
import {currentPosition} from '../../services/device/position';
import type {PositionResult} from '../../services/device/types';
import {keys} from '../queryKeys';

export interface NearbyShop {
  item: PublicStore;
  metres: number;
}

/** Where someone has been is never written to the device. */
const UNSAVED = {saved: false};

/**
 * Where the device is. People move, so it asks again whenever the screen or the
 * app comes back. After a refusal or a failure, only `refetch` asks.
 */
export function usePosition(): UseQueryResult<PositionResult> {
  const cache = useQueryClient();
  const query = useQuery({
    queryKey: keys.position,
    queryFn: currentPosition,
    // Everything else is fetched again when the app wakes, which it does after each permission request.
    staleTime: 'static',
    gcTime: 0,
    meta: UNSAVED,
  });
  const {refetch} = query;
  useFocusEffect(
    useCallback(() => {
      function renew(): void {
        const last = cache.getQueryData<PositionResult>(keys.position);
        if (last?.status === 'found') void refetch({cancelRefetch: false});
      }
      renew();
      return onWake(renew);
    }, [cache, refetch]),
  );
  return query;
}

/** The server learns only the coarse position; distances come from the exact one, here. */
export function useNearbyShops(origin: Point): UseQueryResult<NearbyShop[]> {
  const {storesAround} = useRepository();
  const coarse = coarsePoint(origin);
  return useQuery({
    queryKey: keys.nearby(coarse),
    queryFn: () => storesAround(coarse),
    select: useCallback(
      (stores: PublicStore[]) => closestFirst(stores, origin),
      [origin],
    ),
    meta: UNSAVED,
  });
}
