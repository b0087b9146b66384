import {SHOP_SORTS} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {IconButton} from '@/components/IconButton';
import {RadioRow} from '@/components/Row';
import {SearchBox} from '@/components/SearchBox';
import {space} from '@/theme/metrics';
import type {ShopFinder} from './useShopList';

/** The box, once it has been asked for. */
export function ShopSearch({search, setSearch}: ShopFinder): ReactNode {
  const {t} = useTranslation();
  if (search === null) return null;
  return (
    <View style={styles.line}>
      <View style={styles.search}>
        <SearchBox
          autoFocus
          label={t('shops.find.search')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <Button
        look="plain"
        title={t('common.cancel')}
        onPress={() => setSearch(null)}
      />
    </View>
  );
}

/** Search and order, on the first heading's line so that they cost the list no room. */
export function FinderButtons({
  search,
  setSearch,
  sort,
  setSort,
}: ShopFinder): ReactNode {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.buttons}>
      {search === null && (
        <IconButton
          icon="search"
          label={t('shops.find.open')}
          onPress={() => setSearch('')}
        />
      )}
      <IconButton
        icon="swap-vert"
        label={t('shops.find.sortedBy', {order: t(`shops.find.${sort}`)})}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title={t('shops.find.sort')} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={t('shops.find.sort')}>
            {SHOP_SORTS.map(order => (
              <RadioRow
                key={order}
                title={t(`shops.find.${order}`)}
                chosen={order === sort}
                onPress={() => {
                  setSort(order);
                  setChoosing(false);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  search: {flex: 1},
  buttons: {flexDirection: 'row'},
});
