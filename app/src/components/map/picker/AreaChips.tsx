import {isSameArea} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useReader} from '../../../context/Reader';
import type {PinDraft} from '../../../hooks/map/usePinDraft';
import {space} from '../../../theme/metrics';
import {Chips} from '../../Chips';
import {Txt} from '../../Txt';

/** The areas that the pin may be in, on one line so that the map keeps its size. */
export function AreaChips({
  draft: {area, offered, chooseArea},
}: {
  draft: PinDraft;
}): ReactNode {
  const {t} = useTranslation();
  const {language} = useReader();
  if (!area || offered.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}>
      <Txt kind="detail">{t('map.picker.area')}</Txt>
      <Chips
        label={t('map.picker.area')}
        options={offered.map(value => ({value, label: value[language]}))}
        value={offered.find(value => isSameArea(value, area))}
        onChange={chooseArea}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({line: {alignItems: 'center', gap: space.sm}});
