import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldFrame} from '@/components/FieldFrame';
import {Icon, type IconName} from '@/components/Icon';
import {Touch} from '@/components/Touch';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {RADIUS, space} from '@/theme/metrics';
import {isLargeText} from '@/theme/textStyles';

interface Props<Value> {
  label: string;
  /** For a choice that explains itself. */
  hideLabel?: boolean;
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    disabled?: boolean;
  }[];
  /** Under large text, a tile whose words need more room takes it. */
  columns?: number;
  value: Value;
  onChange(value: Value): void;
}

/** A choice of one, as an even grid. */
export function Tiles<Value>({
  label,
  hideLabel,
  options,
  columns = options.length,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  // A little under an even share, which leaves room for the gaps.
  const share = `${100 / columns - 3}%` as const;
  const size = isLargeText() ? {minWidth: share} : {flexBasis: share};
  return (
    <FieldFrame label={label} hideLabel={hideLabel}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const chosen = option.value === value;
          const fill = chosen
            ? {backgroundColor: palette.brand, borderColor: palette.brand}
            : {backgroundColor: palette.well, borderColor: palette.line};
          const color = chosen ? palette.onBrand : undefined;
          return (
            <Touch
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              disabled={option.disabled}
              style={[styles.tile, fill, size]}
              onPress={() => onChange(option.value)}>
              {option.icon && <Icon name={option.icon} color={color} />}
              <Txt
                kind={option.icon ? 'tag' : 'title'}
                align="center"
                style={chosen && {color}}>
                {option.label}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
