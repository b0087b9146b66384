import {homeCentre, searchPlaces, type Place} from '@credit-book/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PlaceRows} from '../../../components/map/PlaceRows';
import {
  PositionNotice,
  type PositionFailure,
} from '../../../components/map/PositionNotice';
import {SearchBox} from '../../../components/SearchBox';
import {Waiting} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {usePalette} from '../../../context/Look';
import {useReader} from '../../../context/Reader';
import {useAtlas} from '../../../hooks/map/useAtlas';
import {space} from '../../../theme/metrics';
import {NeedsConnection} from './NeedsConnection';
import {ShopsAround} from './ShopsAround';

interface Props {
  failure: PositionFailure;
  locating: boolean;
  onLocate(): void;
}

/** Nearby without a position: the shops around a place from the bundled list. */
export function CitySearch({failure, locating, onLocate}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const reader = useReader();
  const atlas = useAtlas();
  const [query, setQuery] = useState('');
  const [place, setPlace] = useState<Place>();
  const matches = useMemo(
    () =>
      atlas.data && searchPlaces(atlas.data.places, query, homeCentre(reader)),
    [atlas.data, query, reader],
  );

  function type(text: string): void {
    setQuery(text);
    setPlace(undefined);
  }

  function pick(picked: Place): void {
    setQuery(picked[reader.language]);
    setPlace(picked);
    Keyboard.dismiss();
  }

  if (atlas.isError) return <NeedsConnection onRetry={() => atlas.refetch()} />;
  return (
    <>
      <View style={[styles.box, {backgroundColor: palette.card}]}>
        <SearchBox
          label={t('map.nearby.search')}
          value={query}
          onChange={type}
          onSubmit={() => matches?.[0] && pick(matches[0])}
        />
      </View>
      {place ? (
        <ShopsAround
          origin={place}
          title={t('map.nearby.aroundPlace', {area: place[reader.language]})}
        />
      ) : (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {query.trim() ? (
            <Card>
              {matches ? (
                <PlaceRows places={matches} onPick={pick} />
              ) : (
                <Waiting />
              )}
            </Card>
          ) : (
            <>
              <Txt>{t('map.nearby.searchHelp')}</Txt>
              <PositionNotice failure={failure} />
              <Button
                look="tinted"
                icon="my-location"
                title={t('map.nearby.locate')}
                busy={locating}
                onPress={onLocate}
              />
            </>
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: space.md, paddingVertical: space.sm},
  content: {gap: space.md, padding: space.md},
});
