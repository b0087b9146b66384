import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {Screen} from '@/components/Screen';
import {Unloaded} from '@/components/States';
import {useShopAccounts} from '@/hooks/data/useShopAccounts';
import {Placeholders} from './Placeholders';
import {ShopList} from './ShopList';
import {HeaderShortcuts} from './Shortcuts';

const headerShortcuts = (): ReactNode => <HeaderShortcuts />;

export function MyShops(): ReactNode {
  const navigation = useNavigation();
  const query = useShopAccounts();
  const empty = query.data?.length === 0;
  useLayoutEffect(
    () =>
      navigation.setOptions({headerRight: empty ? undefined : headerShortcuts}),
    [navigation, empty],
  );

  if (query.data) {
    return (
      <Screen scroll={false}>
        <ShopList accounts={query.data} query={query} />
      </Screen>
    );
  }
  return query.error ? (
    <Screen>
      <Unloaded query={query} />
    </Screen>
  ) : (
    <Placeholders />
  );
}
