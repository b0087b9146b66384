import type {ReactNode} from 'react';

export function StoreSetup(): ReactNode {
  return null;
}
