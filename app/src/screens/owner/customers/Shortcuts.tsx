import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {HeaderButton} from '@/components/HeaderButton';
import {IconButton} from '@/components/IconButton';
import {usePalette} from '@/context/Look';
import {FLOATING_SHADOW, PILL, space} from '@/theme/metrics';

const ROUND_SIZE = 56;

/** What a list leaves at its end, so that its last row can scroll clear of the round button. */
export const CLEAR_OF_ADD = ROUND_SIZE + 2 * space.lg;

/** Round and floating over a list, or in words where there is no customer yet. */
export function AddButton({round}: {round?: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = usePalette().brand;
  const title = t('owner.customers.add');
  const add = (): void => navigation.navigate('AddCustomer');
  return round ? (
    <IconButton
      onBrand
      icon="person-add"
      label={title}
      style={[styles.round, {backgroundColor}]}
      onPress={add}
    />
  ) : (
    <Button icon="person-add" title={title} onPress={add} />
  );
}

export function HistoryButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="history"
      title={t('common.tabs.history')}
      onPress={() => navigation.navigate('Owner', {screen: 'History'})}
    />
  );
}

const styles = StyleSheet.create({
  round: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    width: ROUND_SIZE,
    height: ROUND_SIZE,
    borderRadius: PILL,
    boxShadow: FLOATING_SHADOW,
  },
});
