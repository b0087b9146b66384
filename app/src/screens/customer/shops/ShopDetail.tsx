import {shopPosition, showsPay, type ShopAccount} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {LedgerList} from '../../../components/ledger/LedgerList';
import {StandingCard} from '../../../components/ledger/StandingCard';
import {Notice, StaleNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Placard, Unloaded} from '../../../components/States';
import {usePalette} from '../../../context/Look';
import {useNow} from '../../../hooks/useNow';
import {useShopAccounts} from '../../../hooks/useShopAccounts';
import {useShopNews} from '../../../hooks/useShopNews';
import type {BookScreenProps} from '../../../navigation/routes';
import {space} from '../../../theme/metrics';
import {AboutShop} from './AboutShop';
import {FactLine} from './FactLine';

import {ScoreCard} from './ScoreCard';
import {useShopWords} from './shopWords';

export function ShopDetail({
  route,
  navigation,
}: BookScreenProps<'ShopDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useShopAccounts();
  const account = query.data?.find(({id}) => id === route.params.accountId);
  if (account)
    return <LinkedShop key={account.id} saved={account} query={query} />;
  return (
    <Screen>
      {query.data ? (
        <Placard icon="link-off" text={t('shops.detail.gone')}>
          <Button
            title={t('shops.detail.toList')}
            onPress={() => navigation.popToTop()}
          />
        </Placard>
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

function LinkedShop({
  saved,
  query,
}: {
  saved: ShopAccount;
  query: UseQueryResult;
}): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const words = useShopWords();
  const shop = shopPosition(saved, useNow());
  const news = useShopNews(saved);
  const {account} = shop;
  const {store} = account;
  const score = words.score(shop);
  const title = words.name(shop);
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  const header = (
    <>
      <StaleNotice query={query} />
      {news.length > 0 && (
        <Notice icon="notifications" text={words.changes(shop, news)} />
      )}
      {store.closed ? (
        <Notice tone="neutral" icon="lock" text={words.frozen(shop)} />
      ) : (
        <>
          <StandingCard account={account}>
            <View style={[styles.dues, {borderColor: palette.line}]}>
              {words.dues(shop).map(fact => (
                <FactLine key={fact.icon} {...fact} />
              ))}
              {account.penalty === 0 && (
                <FactLine
                  icon="speed"
                  tone="neutral"
                  text={`${score.why} ${score.next}`.trim()}
                />
              )}
              {account.status === 'archived' && (
                <FactLine
                  icon="block"
                  tone="neutral"
                  text={t('shops.credit.stopped')}
                />
              )}
            </View>
          </StandingCard>
          {account.penalty > 0 && <ScoreCard {...score} />}
        </>
      )}
      <AboutShop account={account} />
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={
        showsPay(account) && (
          <Button
            icon="credit-card"
            title={t('shops.row.pay')}
            onPress={() => navigation.navigate('Pay', {accountId: account.id})}
          />
        )
      }>
      <LedgerList
        accountId={account.id}
        currency={account.currency}
        timeZone={store.timeZone}
        header={header}
        onRefresh={query.refetch}
        hideStaleNotice={query.isRefetchError}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dues: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
