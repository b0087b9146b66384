import {useState, type ReactElement} from 'react';
import type {RefreshControlProps} from 'react-native';
import {PullToRefresh} from '../PullToRefresh';

/** A list's `refreshControl`. It spins for a pull only, not for every refetch. */
export function usePull(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [refreshing, setRefreshing] = useState(false);
  return (
    <PullToRefresh
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
