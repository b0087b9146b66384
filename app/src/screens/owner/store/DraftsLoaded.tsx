import type {PropsWithChildren, ReactNode} from 'react';
import {Unloaded} from '@/components/States';
import {useStoreDrafts} from './editing/useStoreDrafts';

/** Holds a form back for the moment it takes to read its draft. */
export function DraftsLoaded({children}: PropsWithChildren): ReactNode {
  const drafts = useStoreDrafts();
  return drafts.data ? children : <Unloaded query={drafts} />;
}
