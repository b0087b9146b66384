import {surroundingsOf, type Point} from '@credit-book/core';
import {useMemo} from 'react';
import {useAtlas} from '@/hooks/data/useAtlas';

/** Null off the map, and until the map pack is read. */
export function usePinCountry({lat, lng}: Point): string | null {
  const atlas = useAtlas().data;
  return useMemo(
    () => (atlas ? surroundingsOf(atlas, {lat, lng}).country : null),
    [atlas, lat, lng],
  );
}
