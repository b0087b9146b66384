import type {ReactNode} from 'react';

export function NearbyShops(): ReactNode {
  return null;
}
