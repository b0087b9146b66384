import type {Account, AccountStatus} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Chips} from '@/components/Chips';
import {LONG_LIST} from '@/components/ledger/longList';
import {usePull} from '@/components/ledger/usePull';
import {StaleNotice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {SearchBox} from '@/components/SearchBox';
import {Placard, Unloaded} from '@/components/States';
import {
  useCustomers,
  useCustomerSearch,
  useShownAccount,
} from '@/hooks/data/useCustomers';
import {space} from '@/theme/metrics';
import {UnsentNotice} from '../outbox/UnsentNotice';
import {CustomerRow} from './CustomerRow';
import {AddButton, CLEAR_OF_ADD, HistoryButton} from './Shortcuts';

const historyButton = (): ReactNode => <HistoryButton />;

export function Customers(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const customers = useCustomers(true);
  const show = useShownAccount();
  const pull = usePull(customers.refetch);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<AccountStatus>('active');
  const all = customers.data;
  const anyArchived = all?.some(account => account.status === 'archived');
  const status = anyArchived ? chosen : 'active';
  // The field shows each letter first. Rows that still match then stay mounted.
  const sought = useDeferredValue(query);
  const found = useCustomerSearch(all, status, sought);
  const list = useRef<FlatList<Account>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [status, sought],
  );
  useLayoutEffect(
    () => navigation.setOptions({headerRight: historyButton}),
    [navigation],
  );

  function nobody(): ReactNode {
    if (!all) return <Unloaded query={customers} />;
    if (all.length === 0)
      return (
        <Placard icon="group-add" text={t('owner.customers.empty')}>
          <AddButton />
        </Placard>
      );
    return sought.trim() ? (
      <Placard
        icon="search-off"
        text={t('owner.customers.noMatch', {query: sought})}
      />
    ) : (
      <Placard icon="archive" text={t('owner.customers.noneActive')} />
    );
  }

  return (
    <Screen scroll={false}>
      {all?.length ? (
        <View style={styles.search}>
          <SearchBox
            label={t('owner.customers.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
      ) : null}
      <FlatList
        {...LONG_LIST}
        refreshControl={pull}
        ref={list}
        testID="customers"
        contentContainerStyle={styles.content}
        data={found}
        extraData={show}
        renderItem={({item}) => <CustomerRow account={item} show={show} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <UnsentNotice />
            <StaleNotice query={customers} />
            {anyArchived && (
              <Chips<AccountStatus>
                label={t('owner.customers.filter')}
                value={status}
                onChange={setChosen}
                options={[
                  {value: 'active', label: t('owner.customers.active')},
                  {value: 'archived', label: t('owner.customers.archived')},
                ]}
              />
            )}
            <View />
          </View>
        }
        ListEmptyComponent={<>{nobody()}</>}
      />
      {all?.length ? <AddButton round /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {padding: space.md},
  header: {gap: space.md, paddingHorizontal: space.md},
  content: {flexGrow: 1, paddingBottom: CLEAR_OF_ADD},
});
