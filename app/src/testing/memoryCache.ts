import {QueryClient} from '@tanstack/react-query';

/** A read cache that saves nothing, for the simulation. */
export function memoryCache() {
  return new QueryClient({
    defaultOptions: {queries: {structuralSharing: false}},
  });
}
