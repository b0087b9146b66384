import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {space} from '../../../theme/metrics';
import type {ShopWords} from './shopWords';

/** For a score under 100: why it fell, and the way back. */
export function ScoreCard({
  why,
  next,
}: ReturnType<ShopWords['score']>): ReactNode {
  const {t} = useTranslation();

  return (
    <Card icon="speed" title={t('shops.score.title')} testID="score-explained">
      <View style={styles.words}>
        <Txt kind="detail">{why}</Txt>
        <Txt kind="label">{next}</Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({words: {gap: space.xs}});
