import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, TOUCH} from '@/theme/metrics';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({style, ...pressable}: TouchProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center'},
  dimmed: {opacity: PRESSED_OPACITY},
});
