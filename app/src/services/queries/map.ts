import type {UseQueryOptions} from '@tanstack/react-query';
import {UNSAVED} from './copies';

/** A part of the map that ships with the app, loaded once when it is first needed. */
export function mapPartQuery<Part>(
  part: 'atlas' | 'surface' | 'picker',
  load: () => Promise<Part>,
): UseQueryOptions<Part> {
  return {
    queryKey: ['map', part],
    queryFn: load,
    staleTime: Infinity,
    structuralSharing: false,
    meta: UNSAVED,
  };
}
