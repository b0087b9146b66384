import type {CurrencyTotal, DueMark, ShopsSummary} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Dialog} from '../../../components/Dialog';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Tag} from '../../../components/Tag';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useFormat} from '../../../context/Reader';
import {space} from '../../../theme/metrics';
import {isLargeText} from '../../../theme/textStyles';
import {DueLink} from './DueLink';
import {DueStrip} from './DueStrip';
import {useShopWords} from './shopWords';

interface Props {
  summary: ShopsSummary;
  onOpen(accountId: string): void;
}

/** How much, to whom first, and by when. */
export function SummaryCard({summary, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const words = useShopWords();
  const [askedDay, setAskedDay] = useState<string>();
  const {totals, owing, payFirst, marks} = summary;
  if (owing === 0) return <AllClear />;

  const [next] = marks;
  const asked = marks.find(mark => mark.day === askedDay);
  const rule = [styles.ruled, {borderColor: palette.line}];
  const follow = ({day, dues}: DueMark): void =>
    dues.length > 1 ? setAskedDay(day) : onOpen(dues[0].shop.account.id);

  return (
    <Card testID="summary" style={styles.card}>
      <View>
        <Txt kind="detail" role="heading">
          {t('shops.summary.youOwe', {count: owing})}
        </Txt>
        {totals.map(total => (
          <Total key={total.currency} {...total} />
        ))}
      </View>
      <View style={rule}>
        {payFirst && (
          <DueLink
            reason={t('shops.summary.payFirst')}
            title={words.name(payFirst.shop)}
            fact={words.overdue(payFirst.shop, payFirst.due)}
            onPress={() => onOpen(payFirst.shop.account.id)}
          />
        )}
        {next && (
          <DueLink
            reason={t('shops.summary.next')}
            title={words.who(next)}
            fact={words.mark(next)}
            onPress={() => follow(next)}
          />
        )}
        {next && <DueStrip summary={summary} onPress={follow} />}
      </View>
      {asked && (
        <Dialog
          title={t('shops.summary.dueOn', {date: format.date(asked.day)})}
          onClose={() => setAskedDay(undefined)}>
          <View>
            {asked.dues.map(({shop, due}) => (
              <DueLink
                key={shop.account.id}
                store={shop.account.store}
                title={words.name(shop)}
                fact={{
                  icon: 'event',
                  text: format.money(due.amount, shop.account.currency),
                }}
                onPress={() => {
                  setAskedDay(undefined);
                  onOpen(shop.account.id);
                }}
              />
            ))}
          </View>
          <Button
            look="tinted"
            title={t('common.close')}
            onPress={() => setAskedDay(undefined)}
          />
        </Dialog>
      )}
    </Card>
  );
}

/** The most characters of a total that fit a narrow phone in the headline size. */
const HEADLINE_FITS = 18;

function Total({currency, owed, overdue}: CurrencyTotal): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const amount = format.money(owed, currency);
  const sizes = isLargeText()
    ? (['heading', 'tag'] as const)
    : (['figure', 'heading'] as const);
  const fits = amount.length <= (isLargeText() ? 14 : HEADLINE_FITS);
  return (
    <View accessible testID={`total-${currency}`} style={styles.total}>
      <Txt kind={sizes[fits ? 0 : 1]} style={styles.shrink}>
        {amount}
      </Txt>
      {overdue > 0 ? (
        <Tag
          tone="danger"
          text={t('shops.summary.overdue', {amount: format.amount(overdue)})}
        />
      ) : (
        <Tag text={t('shops.summary.noneOverdue')} />
      )}
    </View>
  );
}

function AllClear(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card testID="summary">
      <View accessible style={styles.clear}>
        <Icon name="check-circle" tone="success" size={40} />
        <View style={styles.shrink}>
          <Txt kind="heading">{t('shops.summary.clear')}</Txt>
          <Txt kind="detail">{t('shops.summary.clearHelp')}</Txt>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.md},
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrink: {flexShrink: 1},
  ruled: {paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth},
  clear: {flexDirection: 'row', alignItems: 'center', gap: space.md},
});
