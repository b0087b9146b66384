import {toFils, type Account} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScoreBadge, Tag, TagRow} from '@/components/Tag';
import {Touch} from '@/components/Touch';
import {Txt} from '@/components/Txt';
import {useFormat} from '@/context/Localisation';
import {usePalette} from '@/context/Look';
import {useOutbox} from '@/context/Outbox';
import {isPending} from '@/services/outbox/contents';
import {CARD_SHADOW, RADIUS, space} from '@/theme/metrics';
import {isLargeText} from '@/theme/textStyles';

interface Props {
  account: Account;
  show(account: Account): Account;
}

export const CustomerRow = memo(function Row({
  account,
  show,
}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const navigation = useNavigation();
  const unsent = useOutbox().items.filter(
    item => item.payload.accountId === account.id,
  );
  const {balance, pastDue, score} = show(account);
  const overdue = toFils(pastDue) > 0;
  const inCredit = toFils(balance) < 0;
  return (
    <Touch
      testID="customer"
      onPress={() => navigation.navigate('Ledger', {accountId: account.id})}
      style={[styles.row, {backgroundColor: palette.card}]}>
      <View style={!isLargeText() && styles.headline}>
        <Txt kind="title" style={styles.name}>
          {format.customerName(account.name, account.customerDeleted)}
        </Txt>
        <Txt
          kind="title"
          tone={overdue ? 'danger' : inCredit ? 'success' : undefined}>
          {format.money(balance, account.currency)}
        </Txt>
      </View>
      <TagRow>
        <ScoreBadge score={score} />
        {overdue && <Tag tone="danger" icon="flag" text={t('book.overdue')} />}
        {inCredit && <Tag tone="success" text={t('book.inCredit')} />}
        {unsent.some(isPending) && (
          <Tag tone="warning" icon="schedule" text={t('book.pending')} />
        )}
        {!unsent.every(isPending) && (
          <Tag tone="danger" icon="block" text={t('owner.outbox.hasRefused')} />
        )}
      </TagRow>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: RADIUS,
    boxShadow: CARD_SHADOW,
  },
  headline: {flexDirection: 'row', gap: space.sm},
  name: {flexGrow: 1, flexShrink: 1},
});
