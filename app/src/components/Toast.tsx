import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '@/context/Look';
import type {Offer} from '@/context/Prompts';
import {FLOATING_SHADOW, RADIUS, space} from '@/theme/metrics';
import {Touch} from './Touch';
import {Txt} from './Txt';

const CLEAR_OF_TABS = 76;

interface Props {
  message: string;
  offer?: Offer;
  onTaken(): void;
}

export function Toast({message, offer, onTaken}: Props): ReactNode {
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
        !offer && styles.untouchable,
        {backgroundColor: palette.text, bottom: bottom + CLEAR_OF_TABS},
      ]}>
      <Txt style={[styles.message, {color: palette.card}]}>{message}</Txt>
      {offer && (
        <Touch
          aria-label={offer.title}
          style={styles.offer}
          onPress={() => {
            onTaken();
            offer.onPress();
          }}>
          <Txt kind="title" style={{color: palette.wash.accent}}>
            {offer.title}
          </Txt>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    flexDirection: 'row',
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: {pointerEvents: 'none'},
  message: {flex: 1, alignSelf: 'center', padding: space.md},
  offer: {paddingHorizontal: space.lg},
});
