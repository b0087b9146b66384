import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';

export function ExportOffer(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      look="tinted"
      icon="file-download"
      title={t('export.first')}
      onPress={() => navigation.navigate('ExportBook')}
    />
  );
}
