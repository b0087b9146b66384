import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Txt} from '../../components/Txt';
import {useOwnStore} from '../../hooks/useOwnStore';
import {space} from '../../theme/metrics';

/** The store's currency, at the end of an amount field. */
export function CurrencyUnit(): ReactNode {
  const {t} = useTranslation();
  const {currency} = useOwnStore();
  return (
    <Txt kind="label" tone="neutral" style={styles.unit}>
      {t(`common.currency.${currency}`)}
    </Txt>
  );
}

const styles = StyleSheet.create({unit: {paddingHorizontal: space.md}});
