import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {FieldFrame} from '@/components/FieldFrame';
import {Icon, type IconName} from '@/components/Icon';
import {Touch} from '@/components/Touch';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {RADIUS, space, TOUCH} from '@/theme/metrics';

export interface PickFieldProps {
  label: string;
  icon?: IconName;
  value: string;
  help?: string;
  error?: string;
  locked?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker. */
export function PickField({
  label,
  icon,
  value,
  help,
  error,
  locked,
  onPress,
  style,
}: PickFieldProps): ReactNode {
  const palette = usePalette();
  const borderColor = error ? palette.ink.danger : palette.outline;
  return (
    <FieldFrame {...{label, help, error, style}}>
      <Touch
        aria-label={`${label}: ${value}`}
        disabled={locked}
        onPress={onPress}
        style={[styles.box, {borderColor, backgroundColor: palette.well}]}>
        {icon && <Icon name={icon} />}
        <Txt style={styles.value}>{value}</Txt>
        {icon && (
          <Icon name={locked ? 'lock-outline' : 'expand-more'} tone="neutral" />
        )}
      </Touch>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  value: {flex: 1},
});
