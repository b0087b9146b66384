import type {ShopPosition} from '@credit-book/core';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ShopLogo, useHoursWords, type OpenLine} from '../../../components/shop';
import {Tag} from '../../../components/Tag';
import {Touch} from '../../../components/Touch';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useFormat} from '../../../context/Reader';
import {CARD_SHADOW, RADIUS, space} from '../../../theme/metrics';
import {isLargeText} from '../../../theme/textStyles';
import {CreditBar} from './CreditBar';
import {FactLine} from './FactLine';
import {RowActions} from './RowActions';
import {URGENCY_LOOK, useShopWords} from './shopWords';

interface Props {
  shop: ShopPosition;
  now: number;
  onOpen(accountId: string): void;
}

/** An amount longer than this would squeeze the name beside it, so it goes below. */
const BESIDE_NAME = 12;

/** One button that says everything, with the actions beside it rather than inside it. */
export const ShopRow = memo(function Row({
  shop,
  now,
  onOpen,
}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const words = useShopWords();
  const {account} = shop;
  const open = useHoursWords().openLine(account.store, now);
  const place = words.place(shop);
  const news = words.news(shop);
  const note = account.lastEntry?.note.replace(/\s+/g, ' ');
  const amount = format.money(shop.balance, account.currency);
  const large = isLargeText();
  const long = amount.length > BESIDE_NAME;
  const below = large || long;

  const {tone} = URGENCY_LOOK[shop.urgency];

  const inCredit = shop.balance < 0 && (
    <Txt kind="label" tone={tone} align="end">
      {t('book.inCredit')}
    </Txt>
  );
  const where = <Place place={place} open={open} end={!below && inCredit} />;
  const balance = (
    <View style={styles.balance}>
      <Txt
        kind={large && long ? 'label' : 'heading'}
        tone={tone}
        testID="shop-balance">
        {amount}
      </Txt>
      {below && inCredit}
    </View>
  );

  return (
    <View testID="shop" style={[styles.card, {backgroundColor: palette.card}]}>
      <Touch
        aria-label={words.sentence(shop, open?.text)}
        style={styles.body}
        onPress={() => onOpen(account.id)}>
        <View style={styles.head}>
          <ShopLogo store={account.store} size={44} />
          <View style={styles.fill}>
            <View style={styles.nameLine}>
              <Txt
                kind="title"
                numberOfLines={large ? 4 : 2}
                style={styles.fill}
                testID="shop-name">
                {words.name(shop)}
              </Txt>
              {!below && balance}
            </View>
            {!large && where}
          </View>
        </View>
        {large && where}
        {below && balance}
        <View style={styles.facts}>
          {words.dues(shop).map(fact => (
            <FactLine key={fact.icon} {...fact} />
          ))}
        </View>
        <CreditBar shop={shop} />
        <View style={large ? styles.latestStacked : styles.latest}>
          {news && <Tag tone="accent" icon="notifications" text={news} />}
          <Txt kind="detail" style={styles.shrink}>
            {words.latest(shop)}
          </Txt>
          {note && !news && !large ? (
            <Txt
              kind="detail"
              align="end"
              numberOfLines={1}
              style={styles.fill}>
              {note}
            </Txt>
          ) : null}
        </View>
      </Touch>
      {!account.store.closed && <RowActions account={account} />}
    </View>
  );
});

interface PlaceProps {
  place: string | null;
  open: OpenLine | null;
  /** Takes the spot under the amount, and moves the open line down. */
  end: ReactNode;
}

function Place({place, open, end}: PlaceProps): ReactNode {
  const openLine = open && (
    <Txt kind="detail" tone={open.tone} style={styles.shrink}>
      {open.text}
    </Txt>
  );
  return (
    <>
      <View style={styles.place}>
        <Txt kind="detail" style={end ? styles.fill : styles.shrink}>
          {place}
        </Txt>
        {end || openLine}
      </View>
      {end && openLine}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.md,
    marginBottom: space.md,
    borderRadius: RADIUS,
    boxShadow: CARD_SHADOW,
  },
  body: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  nameLine: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
  fill: {flex: 1},
  shrink: {flexShrink: 1},

  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  place: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  facts: {gap: space.xs, paddingVertical: 2},
  latest: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  latestStacked: {alignItems: 'flex-start', gap: space.xs},
});
