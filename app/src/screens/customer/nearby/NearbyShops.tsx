import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {Placard} from '../../../components/States';
import {usePosition} from '../../../hooks/map/useNearbyShops';
import {CitySearch} from './CitySearch';
import {ShopsAround} from './ShopsAround';

export function NearbyShops(): ReactNode {
  const {t} = useTranslation();
  const {data: position, refetch, isFetching} = usePosition();

  // People move between visits. After a refusal, only their own tap asks again.
  const navigation = useNavigation();
  const found = position?.status === 'found';
  useEffect(
    () =>
      found ? navigation.addListener('focus', () => refetch()) : undefined,
    [navigation, found, refetch],
  );

  return (
    <Screen scroll={false}>
      {!position && (
        <Placard icon="my-location" text={t('map.nearby.locating')} />
      )}
      {position?.status === 'found' && (
        <ShopsAround
          origin={position}
          here={position}
          title={t('map.nearby.aroundYou')}
        />
      )}
      {position && position.status !== 'found' && (
        <CitySearch
          failure={position.status}
          locating={isFetching}
          onLocate={() => refetch()}
        />
      )}
    </Screen>
  );
}
