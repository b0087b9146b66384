import type {ShopPosition} from '@credit-book/core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {PILL, space} from '@/theme/metrics';
import {useShopWords} from './shopWords';

/** How much of the limit is used, with the figures under it. */
export function CreditBar({shop}: {shop: ShopPosition}): ReactNode {
  const palette = usePalette();
  const credit = useShopWords().credit(shop, 'full');
  if (!credit) return null;
  const {text, tone, share} = credit;
  const backgroundColor = palette.ink[tone === 'neutral' ? 'accent' : tone];
  return (
    <View style={styles.stack}>
      {share !== null && (
        <View style={[styles.track, {backgroundColor: palette.line}]}>
          {share > 0 && (
            <View
              testID="limit-used"
              style={[styles.used, {width: `${share * 100}%`, backgroundColor}]}
            />
          )}
        </View>
      )}
      <Txt kind="detail" tone={tone} testID="available">
        {text}
      </Txt>
    </View>
  );
}

const THICKNESS = 6;

const styles = StyleSheet.create({
  stack: {gap: space.xs, paddingTop: space.xs},
  track: {flexDirection: 'row', height: THICKNESS, borderRadius: PILL},
  used: {minWidth: THICKNESS, borderRadius: PILL},
});
