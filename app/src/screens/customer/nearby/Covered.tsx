import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '@/context/Look';

/** Lays `by` over its children, which stay as they were, scrolled to the same place. */
export function Covered({
  by,
  children,
}: PropsWithChildren<{by: ReactNode}>): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={Boolean(by)}>
        {children}
      </View>
      {by ? (
        <View
          style={[StyleSheet.absoluteFill, {backgroundColor: palette.ground}]}>
          {by}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
