import type {ReactNode} from 'react';

export function StoreProfile(): ReactNode {
  return null;
}
