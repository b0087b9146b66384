import type {ShopAccount} from '@credit-book/core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ShopLogo} from '../../../components/shop';
import {Touch} from '../../../components/Touch';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {PILL, space} from '../../../theme/metrics';
import {isLargeText} from '../../../theme/textStyles';
import {isolate} from '../../../utils/isolate';
import {useShopWords, type Fact} from './shopWords';

interface Props {
  /** Says why this shop is named. */
  reason?: string;
  title: string;
  fact: Fact;
  /** Its logo leads the line, in place of the fact's icon. */
  store?: ShopAccount['store'];
  onPress(): void;
}

const LEAD = 32;

/** A payment to make, which leads to its shop. */
export function DueLink({
  reason,
  title,
  fact,
  store,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const tone = fact.tone ?? 'accent';
  const large = isLargeText();
  const lead = reason && <Txt kind="label">{reason}</Txt>;
  const picture = store ? (
    <ShopLogo store={store} size={LEAD} />
  ) : (
    <View style={[styles.disc, {backgroundColor: palette.wash[tone]}]}>
      <Icon name={fact.icon} size={18} tone={tone} />
    </View>
  );
  return (
    <Touch
      aria-label={useShopWords().join(
        reason ? `${reason} ${isolate(title)}` : title,
        fact.text,
      )}
      style={styles.line}
      onPress={onPress}>
      {!large && picture}
      <View style={styles.words}>
        {large && lead}
        <View style={styles.title}>
          {/* Apart from the name, or one in the other script would be cut at its start. */}
          {!large && lead}
          <Txt kind="label" numberOfLines={large ? 3 : 1} style={styles.words}>
            {title}
          </Txt>
          <Icon name="chevron-right" size={20} tone="neutral" />
        </View>
        <Txt kind="detail" tone={fact.tone}>
          {fact.text}
        </Txt>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  disc: {
    width: LEAD,
    height: LEAD,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL,
  },
  words: {flex: 1},
  title: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
