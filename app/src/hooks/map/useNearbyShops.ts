import {
  closestFirst,
  coarsePoint,
  type Point,
  type PublicStore,
} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useRepository} from '../../context/Session';
import {currentPosition} from '../../services/device/position';
import type {PositionResult} from '../../services/device/types';
import {keys} from '../queryKeys';

export interface NearbyShop {
  item: PublicStore;
  metres: number;
}

/** Where someone has been is never written to the device. */
const UNSAVED = {saved: false};

/** Asks once, which on first use is when the permission is requested, and then only on `refetch`. */
export function usePosition(): UseQueryResult<PositionResult> {
  return useQuery({
    queryKey: keys.position,
    queryFn: currentPosition,
    // Everything else is fetched again when the app wakes, which it does after each permission request.
    staleTime: 'static',
    gcTime: 0,
    meta: UNSAVED,
  });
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
