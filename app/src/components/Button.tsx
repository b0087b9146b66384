import type {PropsWithChildren, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {usePalette} from '@/context/Look';
import {RADIUS, space} from '@/theme/metrics';
import {isLargeText} from '@/theme/textStyles';
import {Icon, type IconName} from './Icon';
import {Touch, type TouchProps} from './Touch';
import {Txt} from './Txt';

interface Props extends Omit<TouchProps, 'children'> {
  title: string;
  icon?: IconName;
  /** One filled button for a screen's main action. */
  look?: 'filled' | 'tinted' | 'plain';
  danger?: boolean;
  /** Green, for money that comes in. */
  success?: boolean;
  busy?: boolean;
  /** Takes an even share of a `ButtonRow`. */
  grow?: boolean;
}

export function Button({
  title,
  icon,
  look = 'filled',
  danger,
  success,
  busy,
  grow,
  disabled,
  style,
  ...touch
}: Props): ReactNode {
  const palette = usePalette();
  const tone = danger ? 'danger' : success ? 'success' : 'accent';
  const color = look === 'filled' ? palette.onBrand : palette.ink[tone];
  const backgroundColor = {
    filled: {
      accent: palette.brand,
      danger: palette.brandDanger,
      success: palette.brandSuccess,
    }[tone],
    tinted: palette.wash[tone],
    plain: undefined,
  }[look];
  return (
    <Touch
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      {...touch}
      style={[styles.button, grow && styles.grow, {backgroundColor}, style]}>
      {busy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Txt kind="title" align="center" style={[styles.title, {color}]}>
        {title}
      </Txt>
    </Touch>
  );
}

/** Buttons side by side, which wrap when they do not fit. */
export function ButtonRow({children}: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.row, isLargeText() && styles.tight]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
  grow: {flexGrow: 1},
  title: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  tight: {gap: space.xs},
});
