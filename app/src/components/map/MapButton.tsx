import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '@/context/Look';
import {FLOATING_SHADOW, PILL, space} from '@/theme/metrics';
import {isLargeText} from '@/theme/textStyles';
import {Icon, type IconName} from '../Icon';
import {Touch} from '../Touch';
import {Txt} from '../Txt';

interface Props {
  icon: IconName;
  label: string;
  /** Shows the label beside the icon, where there is room. */
  worded?: boolean;
  busy?: boolean;
  onPress(): void;
}

/** A button that floats over a map. */
export function MapButton({
  icon,
  label,
  worded,
  busy,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const showsWords = worded && !isLargeText();
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[
        styles.button,
        showsWords && styles.wide,
        {
          backgroundColor: palette.card,
          borderColor: palette.dark ? palette.outline : palette.line,
        },
      ]}>
      {busy ? (
        <ActivityIndicator size={22} color={palette.ink.accent} />
      ) : (
        <Icon name={icon} />
      )}
      {showsWords ? (
        <Txt kind="label" tone="accent">
          {label}
        </Txt>
      ) : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: PILL,
    boxShadow: FLOATING_SHADOW,
  },
  wide: {paddingStart: space.md, paddingEnd: space.lg},
});
