import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '@/context/Look';
import {FLOATING_SHADOW, RADIUS, space} from '@/theme/metrics';
import {Txt} from './Txt';

const CLEAR_OF_TABS = 76;

export function Toast({message}: {message: string}): ReactNode {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View
      role="status"
      style={[
        styles.toast,
        {backgroundColor: palette.text, bottom: bottom + CLEAR_OF_TABS},
      ]}>
      <Txt style={{color: palette.card}}>{message}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    padding: space.md,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
