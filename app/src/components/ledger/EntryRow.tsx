import {wallClock, type Currency, type EntryNews} from '@credit-book/core';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useFormat} from '@/context/Localisation';
import {usePalette} from '@/context/Look';
import {usePicture} from '@/hooks/data/usePicture';
import {CARD_SHADOW, RADIUS, space} from '@/theme/metrics';
import {isLargeText} from '@/theme/textStyles';
import {Icon} from '../Icon';
import {Touch} from '../Touch';
import {Txt} from '../Txt';
import {kindOf, toneOf, type EntryLine} from './entryLine';
import {EntryMarks} from './EntryMarks';

interface Props {
  line: EntryLine;
  news?: EntryNews;
  currency: Currency;
  timeZone: string;
  onOpen(line: EntryLine): void;
}

function Thumbnail({photoKey}: {photoKey: string}): ReactNode {
  const {t} = useTranslation();
  const uri = usePicture(photoKey, 'thumb').data;
  return (
    <View role="img" aria-label={t('book.hasPhoto')}>
      {uri ? (
        <Image aria-hidden source={{uri}} style={styles.tile} />
      ) : (
        <Icon name="photo" tone="neutral" />
      )}
    </View>
  );
}

export const EntryRow = memo(function Row({
  line,
  news,
  currency,
  timeZone,
  onOpen,
}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const tone = toneOf(line);
  const kind = kindOf(line, t);
  const {minutes} = wallClock(Date.parse(line.occurredAt), timeZone);
  const time = format.time(minutes);
  const name =
    line.customerName &&
    format.customerName(line.customerName, Boolean(line.customerDeleted));
  return (
    <Touch
      testID="entry"
      onPress={() => onOpen(line)}
      style={[styles.row, {backgroundColor: palette.card}]}>
      <View style={[styles.tile, {backgroundColor: palette.wash[tone]}]}>
        {'photoKey' in line && line.photoKey ? (
          <Thumbnail photoKey={line.photoKey} />
        ) : (
          <Icon name={line.type === 'charge' ? 'add' : 'remove'} tone={tone} />
        )}
      </View>
      <View style={styles.words}>
        <View style={!isLargeText() && styles.headline}>
          <Txt kind="title" style={styles.title}>
            {name || kind}
          </Txt>
          <Txt kind="title" tone={tone}>
            {format.money(line.amount, currency)}
          </Txt>
        </View>
        <Txt kind="detail">
          {name ? t('owner.entry.kindAndTime', {kind, time}) : time}
        </Txt>
        {line.note ? (
          <Txt kind="detail" numberOfLines={2}>
            {line.note}
          </Txt>
        ) : null}
        <EntryMarks line={line} news={news} />
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: RADIUS,
    boxShadow: CARD_SHADOW,
  },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  words: {flex: 1, gap: 2},
  headline: {flexDirection: 'row', gap: space.sm},
  title: {flexGrow: 1, flexShrink: 1},
});
