import type {ShopAccount} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardForm} from '../../../components/device/CardForm';
import {Screen} from '../../../components/Screen';
import {Tag} from '../../../components/Tag';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useFormat} from '../../../context/Reader';
import {useCardPayment} from '../../../hooks/useCardPayment';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import type {StartedPayment} from '../../../hooks/usePayForm';
import {space} from '../../../theme/metrics';
import {PaymentFailed, PaymentSucceeded, type Failure} from './Outcomes';

interface Props {
  shop: ShopAccount;
  started: StartedPayment;
}

/** The provider's form, until the server says how the payment ended. The form itself is never believed. */
export function CardStep({shop, started}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const {payment, unreachable, cancel} = useCardPayment(started.paymentId);
  const [formLost, setFormLost] = useState(false);

  function failure(): Failure | undefined {
    if (payment?.state === 'failed' || payment?.state === 'cancelled')
      return payment.state;
    if (unreachable) return 'unreachable';
    return formLost ? 'noForm' : undefined;
  }

  const captured = payment?.state === 'captured';
  const why = failure();
  useLeaveGuard(
    !captured && !why,
    cancel,
    t('pay.leave', {returnObjects: true}),
  );

  if (captured) return <PaymentSucceeded shop={shop} payment={payment} />;
  if (why) return <PaymentFailed accountId={shop.id} why={why} />;
  return (
    <Screen scroll={false}>
      <View
        style={[
          styles.summary,
          {backgroundColor: palette.card, borderColor: palette.line},
        ]}>
        <Txt kind="label" numberOfLines={2} style={styles.words}>
          {t('pay.paying', {
            amount: format.money(started.amount, shop.currency),
            shop: format.storeName(shop.store),
          })}
        </Txt>
        {payment?.mode === 'test' && (
          <Tag tone="warning" text={t('book.test')} />
        )}
      </View>
      <CardForm
        url={started.formUrl}
        title={t('pay.cardForm')}
        onError={() => setFormLost(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: {flex: 1},
});
