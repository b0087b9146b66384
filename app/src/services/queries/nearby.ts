import {coarsePoint, type Point, type PublicStore} from '@credit-book/core';
import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';
import {currentPosition} from '../device/position';
import type {PositionResult} from '../device/position/types';
import type {Repository} from '../repository';
import {UNSAVED} from './copies';

// Where someone has been is never written to the device.

export const positionQuery: UseQueryOptions<PositionResult> = {
  queryKey: ['position'],
  queryFn: currentPosition,
  // Everything else is fetched again when the app wakes, which it does after each permission request.
  staleTime: 'static',
  gcTime: 0,
  meta: UNSAVED,
};

export function cachedPosition(
  queries: QueryClient,
): PositionResult | undefined {
  return queries.getQueryData(positionQuery.queryKey);
}

/** The server learns only the coarse position. */
export function nearbyQuery<Shown>(
  {storesAround}: Repository,
  origin: Point,
): UseQueryOptions<PublicStore[], Error, Shown> {
  const coarse = coarsePoint(origin);
  return {
    queryKey: ['nearby', coarse],
    queryFn: () => storesAround(coarse),
    meta: UNSAVED,
  };
}
