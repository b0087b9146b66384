import {STRIP_DAYS, type DueMark, type ShopsSummary} from '@credit-book/core';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ShopLogo} from '../../../components/shop';
import {Touch} from '../../../components/Touch';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useFormat} from '../../../context/Reader';
import {space} from '../../../theme/metrics';
import {cappedText} from '../../../theme/textStyles';
import {useShopWords} from './shopWords';

interface Props {
  summary: ShopsSummary;
  onPress(mark: DueMark): void;
}

const MARK = 28;
/** With more marks than this, a month is named only where it starts. */
const ROOMY = 4;

/**
 * The coming month from today on. Thirty-one even cells would be too small to tap,
 * so a day with a payment is as wide as a thumb and every other day is a tick.
 */
export function DueStrip({summary, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const {marks, quietAfter} = summary;
  const namesMonth = (index: number): boolean => {
    const before = marks[index - 1];
    return (
      marks.length <= ROOMY ||
      !before ||
      before.dues[0].due.days === 0 ||
      monthOf(before) !== monthOf(marks[index])
    );
  };
  return (
    <View testID="due-strip" style={styles.strip}>
      <Txt kind="tag" tone="neutral" role="heading">
        {t('shops.summary.strip', {days: STRIP_DAYS})}
      </Txt>
      <ScrollView
        horizontal
        style={styles.toEdges}
        contentContainerStyle={styles.days}>
        {marks.map((mark, index) => (
          <Fragment key={mark.day}>
            <QuietDays count={mark.quietBefore} />
            <Mark
              mark={mark}
              withMonth={namesMonth(index)}
              onPress={() => onPress(mark)}
            />
          </Fragment>
        ))}
        <QuietDays count={quietAfter} />
      </ScrollView>
    </View>
  );
}

function QuietDays({count}: {count: number}): ReactNode {
  const backgroundColor = usePalette().outline;
  return Array.from({length: count}, (_, day) => (
    <View key={day} style={styles.quiet}>
      <View style={[styles.tick, {backgroundColor}]} />
    </View>
  ));
}

const monthOf = (mark: DueMark | undefined): string | undefined =>
  mark?.day.slice(0, 7);

function Mark({
  mark,
  withMonth,
  onPress,
}: {
  mark: DueMark;
  withMonth: boolean;
  onPress(): void;
}): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const words = useShopWords();
  const [{shop, due}] = mark.dues;
  const count = mark.dues.length;

  const today = due.days === 0;
  const {style: countStyle, ...cap} = cappedText(12);
  return (
    <Touch
      aria-label={words.join(words.who(mark), words.mark(mark).text)}
      style={styles.mark}
      onPress={onPress}>
      {count > 1 ? (
        <View style={[styles.several, {backgroundColor: palette.brand}]}>
          <Txt
            kind="tag"
            {...cap}
            style={[countStyle, {color: palette.onBrand}]}>
            {t('shops.summary.times', {n: count})}
          </Txt>
        </View>
      ) : (
        <ShopLogo store={shop.account.store} size={MARK} />
      )}
      <Txt kind="tag" tone={today ? 'warning' : undefined}>
        {today
          ? t('common.today')
          : format.datePattern(mark.day, withMonth ? 'D\u00a0MMM' : 'D')}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  strip: {gap: space.sm, paddingTop: space.sm},
  // A strip too long for the card runs off its edge, which shows that it scrolls.
  toEdges: {marginHorizontal: -space.lg},
  days: {flexGrow: 1, paddingHorizontal: space.md},
  quiet: {
    flexGrow: 1,
    minWidth: 3,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tick: {width: 1, height: 10},
  mark: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: space.xs,
  },
  several: {
    minWidth: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK / 5,
  },
});
