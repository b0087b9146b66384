import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '@/context/Look';
import {space, TOUCH} from '@/theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touch, type TouchProps} from './Touch';
import {Txt} from './Txt';

interface ChipProps extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: IconName;
  chosen?: boolean;
}

export function Chip({
  label,
  icon,
  chosen,
  style,
  ...touch
}: ChipProps): ReactNode {
  const palette = usePalette();
  const color = chosen ? palette.onBrand : palette.ink.accent;
  const fill = chosen
    ? {backgroundColor: palette.brand, borderColor: palette.brand}
    : {backgroundColor: palette.card, borderColor: palette.line};
  return (
    <Touch aria-label={label} {...touch} style={[styles.chip, fill, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Txt kind="label" style={[styles.label, {color}]}>
        {label}
      </Txt>
    </Touch>
  );
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    disabled?: boolean;
  }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A choice of one among a few. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({value: own, ...option}) => (
        <Chip
          key={option.label}
          {...option}
          role="radio"
          aria-checked={own === value}
          chosen={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: TOUCH / 2,
  },
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
