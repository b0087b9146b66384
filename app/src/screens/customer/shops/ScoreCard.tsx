import type {ShopPosition} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {space} from '../../../theme/metrics';
import {useShopWords} from './shopWords';

export function ScoreCard({shop}: {shop: ShopPosition}): ReactNode {
  const {t} = useTranslation();
  const {why, next} = useShopWords().score(shop);
  return (
    <Card icon="speed" title={t('shops.score.title')} testID="score-explained">
      <View style={styles.words}>
        <Txt kind="detail">{why}</Txt>
        {next ? <Txt kind="label">{next}</Txt> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({words: {gap: space.xs}});
