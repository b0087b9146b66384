import type {ReactNode} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '@/context/Look';

/** A list's `refreshControl`. Android hands it the list as its child, so every prop is passed on. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const palette = usePalette();
  return (
    <RefreshControl
      colors={[palette.ink.accent]}
      tintColor={palette.ink.accent}
      progressBackgroundColor={palette.card}
      {...props}
    />
  );
}
