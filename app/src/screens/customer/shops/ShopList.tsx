import {
  CURRENCIES,
  type Currency,
  type ShopAccount,
  type ShopGroup,
  type ShopPosition,
} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {StaleNotice} from '../../../components/Notice';
import {PullToRefresh} from '../../../components/PullToRefresh';
import {Placard} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/Reader';
import {useNow} from '../../../hooks/useNow';
import {useShopList} from '../../../hooks/useShopList';
import {space} from '../../../theme/metrics';
import {Finder} from './Finder';
import {ShopRow} from './ShopRow';
import {StartButtons} from './Shortcuts';
import {SummaryCard} from './SummaryCard';

interface Props {
  accounts: ShopAccount[];
  query: UseQueryResult;
}

type Line = ShopGroup | ShopPosition;

const keyOf = (line: Line): string =>
  'heading' in line ? line.heading : line.account.id;

export function ShopList({accounts, query}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {summary, groups, finder} = useShopList(accounts, now);
  const lines = useMemo(
    () => groups.flatMap((group): Line[] => [group, ...group.shops]),
    [groups],
  );
  const [pulled, setPulled] = useState(false);
  const open = useCallback(
    (accountId: string) => navigation.navigate('ShopDetail', {accountId}),
    [navigation],
  );
  const searching = Boolean(finder?.search.trim());

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlatList
      testID="shops"
      data={lines}
      keyExtractor={keyOf}
      renderItem={({item}) =>
        'heading' in item ? (
          <Heading {...item} />
        ) : (
          <ShopRow shop={item} now={now} onOpen={open} />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleNotice
            query={query}
            end={
              <IconButton
                icon="refresh"
                label={t('common.retry')}
                disabled={pulled}
                onPress={refresh}
              />
            }
          />
          {/* It gives way to the results, which the keyboard would otherwise hide. */}
          {accounts.length > 0 && !searching && (
            <SummaryCard summary={summary} onOpen={open} />
          )}
          {finder && <Finder {...finder} />}
        </View>
      }
      ListEmptyComponent={
        finder ? (
          <Txt tone="neutral" align="center" style={styles.none}>
            {t('shops.find.none', {query: finder.search.trim()})}
          </Txt>
        ) : (
          <Placard
            icon="storefront"
            title={t('shops.empty')}
            text={t('shops.emptyHelp')}>
            <StartButtons />
          </Placard>
        )
      }
      refreshControl={<PullToRefresh refreshing={pulled} onRefresh={refresh} />}
      contentContainerStyle={styles.content}
      // A heading and three shops fill a phone.
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const isCurrency = (heading: string): heading is Currency =>
  CURRENCIES.some(currency => currency === heading);

function Heading({heading, shops}: ShopGroup): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.heading}>
      <Txt
        kind="label"
        tone={heading === 'overdue' ? 'danger' : 'neutral'}
        role="heading"
        testID="shop-group"
        style={styles.title}>
        {isCurrency(heading)
          ? t(`common.currencyName.${heading}`)
          : t(`shops.heading.${heading}`)}
      </Txt>
      {shops.length > 1 && (
        <Txt kind="detail">{format.number(shops.length)}</Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {gap: space.md, padding: space.md},
  heading: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  title: {flex: 1},
  none: {padding: space.xl},
});
