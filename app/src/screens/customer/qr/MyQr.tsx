import type {ReactNode} from 'react';

export function MyQr(): ReactNode {
  return null;
}
