import type {ReactNode} from 'react';

export function MyShops(): ReactNode {
  return null;
}
