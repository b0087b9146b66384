import type {CardPayment, ShopAccount} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Placard} from '../../../components/States';
import {useFormat} from '../../../context/Reader';
import type {BookScreenProps} from '../../../navigation/routes';

export type Failure = 'failed' | 'cancelled' | 'unreachable' | 'noForm';

/** A last step. It leads to Shop detail, also when Pay was opened from the list. */
export function Ending({
  accountId,
  children,
}: PropsWithChildren<{accountId: string}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<BookScreenProps<'Pay'>['navigation']>();
  return (
    <Screen
      footer={
        <Button
          title={t('pay.backToShop')}
          onPress={() => navigation.popTo('ShopDetail', {accountId})}
        />
      }>
      <View role="alert" style={styles.fill}>
        {children}
      </View>
    </Screen>
  );
}

export function PaymentSucceeded({
  shop,
  payment,
}: {
  shop: ShopAccount;
  payment: CardPayment;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const isTest = payment.mode === 'test';
  return (
    <Ending accountId={shop.id}>
      <Placard
        icon="check-circle"
        tone="success"
        title={t(isTest ? 'pay.testSucceeded' : 'pay.succeeded')}
        text={t(isTest ? 'pay.tested' : 'pay.paid', {
          amount: format.money(payment.amount, payment.currency),
          shop: format.storeName(shop.store),
        })}
      />
      {isTest && (
        <Notice tone="warning" icon="science" text={t('pay.testResult')} />
      )}
    </Ending>
  );
}

export function PaymentFailed({
  accountId,
  why,
}: {
  accountId: string;
  why: Failure;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Ending accountId={accountId}>
      <Placard
        icon="credit-card-off"
        tone="danger"
        title={t('pay.failed')}
        text={t(`pay.why.${why}`)}
      />
      {(why === 'unreachable' || why === 'noForm') && (
        <Notice text={t('pay.mayAppear')} />
      )}
    </Ending>
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});
