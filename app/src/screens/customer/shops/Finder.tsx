import {SHOP_SORTS} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {IconButton} from '../../../components/IconButton';
import {RadioRow} from '../../../components/Row';
import {SearchBox} from '../../../components/SearchBox';
import {usePalette} from '../../../context/Look';
import type {ShopFinder} from '../../../hooks/useShopList';
import {RADIUS, space} from '../../../theme/metrics';

/** Search and order on one line, so that the first shop stays in sight. */
export function Finder({
  search,
  setSearch,
  sort,
  setSort,
}: ShopFinder): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.line}>
      <View style={styles.search}>
        <SearchBox
          label={t('shops.find.search')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <IconButton
        icon="swap-vert"
        label={t('shops.find.sortedBy', {order: t(`shops.find.${sort}`)})}
        style={[styles.sort, {backgroundColor: palette.wash.accent}]}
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
  line: {flexDirection: 'row', gap: space.sm},
  search: {flex: 1},
  sort: {width: 48, borderRadius: RADIUS},
});
