import {useNavigation} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/Card';
import {Row} from '@/components/Row';
import {OwnStoreContext} from '@/context/OwnStore';
import {ContactsRow} from '../owner/contacts/ContactsRow';

/** The ways in and out of an owner's book. Nothing until there is a store. */
export function BookCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!useContext(OwnStoreContext)) return null;
  return (
    <Card title={t('export.book')}>
      <Row
        icon="upload-file"
        title={t('owner.import.title')}
        detail={t('owner.import.offerHelp')}
        onPress={() => navigation.navigate('ImportCustomers')}
      />
      <ContactsRow />
      <Row
        icon="file-download"
        title={t('export.title')}
        detail={t('export.help')}
        onPress={() => navigation.navigate('ExportBook')}
      />
    </Card>
  );
}
