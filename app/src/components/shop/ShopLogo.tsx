import {storeInitials, type PublicStore} from '@credit-book/core';
import type {ReactNode} from 'react';
import {Image, StyleSheet, Text, View} from 'react-native';
import {useFormat} from '@/context/Localisation';
import {usePalette} from '@/context/Look';
import {usePicture} from '@/hooks/data/usePicture';
import {lightPalette} from '@/theme/palette';
import {textStyles} from '@/theme/textStyles';
import {Icon} from '../Icon';

interface Props {
  store: Pick<PublicStore, 'name' | 'altName' | 'logoKey'> & {closed?: boolean};
  size?: number;
}

/** A thumbnail's 256 pixels are sharp up to this many points. */
const LARGEST_THUMB = 85;

/** Decoration beside a shop's name: its logo, or its initials until there is one to show. */
export function ShopLogo({store, size = 48}: Props): ReactNode {
  const palette = usePalette();
  const format = useFormat();
  const thumb = usePicture(store.logoKey, 'thumb').data;
  const full = usePicture(size > LARGEST_THUMB ? store.logoKey : null, 'full');
  const uri = full.data ?? thumb;
  const tone = store.closed ? 'neutral' : 'accent';
  const initials = store.closed ? '' : storeInitials(format.storeName(store));
  const letters = {
    color: palette.ink[tone],
    fontSize: size * 0.38,
    lineHeight: size * 0.7,
  };
  const square = {width: size, height: size};
  return (
    <View
      aria-hidden
      testID={uri ? 'shop-logo' : 'shop-initials'}
      style={[
        styles.frame,
        square,
        {borderRadius: size / 5, backgroundColor: palette.wash[tone]},
      ]}>
      {uri ? (
        <Image
          source={{uri}}
          resizeMode="contain"
          style={[square, styles.paper]}
        />
      ) : initials ? (
        <Text allowFontScaling={false} style={[textStyles.title, letters]}>
          {initials}
        </Text>
      ) : (
        <Icon name="storefront" size={size / 2} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  // A logo that is not square is shown whole, between the margins that a fitted one has.
  paper: {backgroundColor: lightPalette.card},
});
