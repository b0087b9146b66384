import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '@/context/Look';
import {dropStrayTaps} from '@/services/device/pageGuards';
import {COLUMN_WIDTH} from '@/theme/metrics';
import {Mirror} from './Mirror';

/** The app's ground, running the reader's way: the whole of a phone, or a centred column on a wide window. */
export function Column({children}: PropsWithChildren): ReactNode {
  const palette = usePalette();
  useEffect(dropStrayTaps, []);
  return (
    <View style={[styles.window, {backgroundColor: palette.line}]}>
      <Mirror style={[styles.column, {backgroundColor: palette.ground}]}>
        {children}
      </Mirror>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: COLUMN_WIDTH},
});
