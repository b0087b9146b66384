import {useState} from 'react';
import type {FlatListProps} from 'react-native';

/** Keeps about five screens of rows mounted, however long the list. */
export const LONG_LIST = {
  initialNumToRender: 12,
  maxToRenderPerBatch: 12,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
} satisfies Partial<FlatListProps<unknown>>;

/** Pull to refresh. The spinner shows for a pull only, not for every refetch. */
export function usePull(refresh: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
