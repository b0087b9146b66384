import type {FlatListProps} from 'react-native';

/** Keeps about five screens of rows mounted, however long the list. */
export const LONG_LIST = {
  initialNumToRender: 12,
  maxToRenderPerBatch: 12,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
} satisfies Partial<FlatListProps<unknown>>;
