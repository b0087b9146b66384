import {NEARBY_KM, type Point} from '@credit-book/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {LONG_LIST} from '../../../components/ledger/longList';
import {PinMap, type MapFrame} from '../../../components/map';
import type {Here} from '../../../components/map/types';
import {ShopCard} from '../../../components/shop/ShopCard';
import {Unloaded} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/Reader';
import {useNearbyShops} from '../../../hooks/map/useNearbyShops';
import {failedWith} from '../../../services/http/ApiError';
import {space} from '../../../theme/metrics';
import {NearbyRow} from './NearbyRow';
import {NeedsConnection} from './NeedsConnection';

interface Props {
  origin: Point;
  here?: Here;
  title: string;
}

/** More than this would bury the map; the list still has them all. */
const MOST_PINS = 200;
/** The map opens wide enough for this many of the closest shops. */
const FRAMED_SHOPS = 8;
const CLOSE_METRES = 500;

/** The map, over the list by distance or the card of the chosen shop. */
export function ShopsAround({origin, here, title}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const query = useNearbyShops(origin);
  const {data: shops, refetch} = query;
  const [selectedId, setSelectedId] = useState<string>();
  const selected = shops?.find(({item}) => item.id === selectedId);
  useFocusEffect(
    useCallback(() => void refetch({cancelRefetch: false}), [refetch]),
  );

  const {lat, lng} = selected?.item ?? origin;
  const reach = shops?.slice(0, FRAMED_SHOPS).pop()?.metres ?? NEARBY_KM * 1000;
  const radiusMetres = selected
    ? CLOSE_METRES
    : Math.max(CLOSE_METRES, reach * 1.3);
  const frame = useMemo(
    (): MapFrame => ({centre: {lat, lng}, radiusMetres}),
    [lat, lng, radiusMetres],
  );

  if (failedWith(query.error, 'network'))
    return <NeedsConnection onRetry={() => refetch()} />;
  if (!shops) return <Unloaded query={query} />;

  const pins = shops
    .filter((shop, rank) => rank < MOST_PINS || shop === selected)
    .map(({item}) => ({
      id: item.id,
      point: item,
      label: format.storeName(item),
    }));
  return (
    <>
      <PinMap
        label={t('map.nearby.map')}
        style={styles.map}
        frame={frame}
        pins={pins}
        here={here}
        selectedId={selectedId}
        onSelectPin={setSelectedId}
      />
      <View style={styles.below}>
        {selected ? (
          <ScrollView contentContainerStyle={styles.chosen}>
            <Button
              look="plain"
              icon="arrow-back"
              title={t('map.nearby.allShops')}
              style={styles.back}
              onPress={() => setSelectedId(undefined)}
            />
            <ShopCard store={selected.item} distanceMetres={selected.metres} />
          </ScrollView>
        ) : (
          <FlatList
            {...LONG_LIST}
            data={shops}
            keyExtractor={({item}) => item.id}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Txt kind="title" role="heading">
                {shops.length > 0
                  ? title
                  : t('map.nearby.none', {km: NEARBY_KM})}
              </Txt>
            }
            ListEmptyComponent={
              <Txt kind="detail">{t('map.nearby.noneHelp')}</Txt>
            }
            renderItem={({item: shop}) => (
              <NearbyRow shop={shop} onSelect={setSelectedId} />
            )}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 4},
  below: {flex: 5},
  list: {gap: space.sm, padding: space.md},
  chosen: {paddingHorizontal: space.md, paddingBottom: space.md},
  back: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
