import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '@/context/Look';
import {CARD_SHADOW, PILL, TOUCH} from '@/theme/metrics';

export const PIN_HEIGHT = 48;

/** A drop whose tip is the middle of its box's bottom edge. */
export function PinMark({selected}: {selected: boolean}): ReactNode {
  const palette = usePalette();
  const side = selected ? 32 : 24;
  const drop = {
    width: side,
    height: side,
    // A square turned by 45° reaches this far past its own edge.
    marginBottom: (side * (Math.SQRT2 - 1)) / 2,
    borderTopLeftRadius: side / 2,
    borderTopRightRadius: side / 2,
    borderBottomLeftRadius: side / 2,
    borderColor: palette.onBrand,
    backgroundColor: selected ? palette.brandDanger : palette.brand,
  };
  const eye = {padding: side / 6, backgroundColor: palette.onBrand};
  return (
    <View style={styles.box}>
      <View style={[styles.drop, drop]}>
        <View style={[styles.round, eye]} />
      </View>
    </View>
  );
}

export function HereMark(): ReactNode {
  const {brand, onBrand} = usePalette();
  return (
    <View
      style={[
        styles.round,
        styles.here,
        {backgroundColor: brand, borderColor: onBrand},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: TOUCH,
    height: PIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  drop: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    boxShadow: CARD_SHADOW,
    transform: [{rotate: '45deg'}],
  },
  round: {borderRadius: PILL},
  here: {width: 18, height: 18, borderWidth: 3, boxShadow: CARD_SHADOW},
});
