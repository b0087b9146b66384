import {
  MIN_CARD_PAYMENT,
  readyAmounts,
  showsPay,
  takesCards,
  type ShopAccount,
} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {Placard, Unloaded} from '../../../components/States';
import {useFormat} from '../../../context/Reader';
import type {PayAttempt} from '../../../hooks/usePayForm';
import {useShopAccounts} from '../../../hooks/useShopAccounts';
import type {BookScreenProps} from '../../../navigation/routes';
import {AmountStep} from './AmountStep';
import {CardStep} from './CardStep';
import {Ending, PaymentFailed} from './Outcomes';

export function Pay({route}: BookScreenProps<'Pay'>): ReactNode {
  const {accountId} = route.params;
  const {t} = useTranslation();
  const shops = useShopAccounts();
  // With the shop as it was then, so that nothing in the list can take the card form away.
  const [begun, setBegun] = useState<[PayAttempt, ShopAccount]>();

  if (begun) {
    const [attempt, paidShop] = begun;
    return attempt === 'unreachable' ? (
      <PaymentFailed accountId={accountId} why="unreachable" />
    ) : (
      <CardStep shop={paidShop} started={attempt} />
    );
  }

  const shop = shops.data?.find(({id}) => id === accountId);
  if (!shop) {
    return (
      <Screen>
        {shops.data ? (
          <Placard icon="link-off" text={t('shops.detail.gone')} />
        ) : (
          <Unloaded query={shops} />
        )}
      </Screen>
    );
  }
  return showsPay(shop) && readyAmounts(shop).length > 0 ? (
    <AmountStep shop={shop} onAttempt={attempt => setBegun([attempt, shop])} />
  ) : (
    <NotByCard shop={shop} />
  );
}

function NotByCard({shop}: {shop: ShopAccount}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();

  function why(): string {
    if (!takesCards(shop.store)) return t('errors.request.payments_off');
    if (!showsPay(shop)) return t('pay.nothingOwed');
    return t('pay.atShop', {
      least: format.money(MIN_CARD_PAYMENT, shop.currency),
      balance: format.money(shop.balance, shop.currency),
    });
  }

  return (
    <Ending accountId={shop.id}>
      <Placard
        icon="storefront"
        title={format.storeName(shop.store)}
        text={why()}
      />
    </Ending>
  );
}
