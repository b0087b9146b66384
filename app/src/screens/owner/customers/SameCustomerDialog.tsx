import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Row} from '@/components/Row';
import {Txt} from '@/components/Txt';
import {useFormat} from '@/context/Localisation';
import type {SameQuestion} from './useAdding';

export function SameCustomerDialog({
  known,
  shares,
  answer,
}: SameQuestion): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const facts = [
    known.phone && format.phone(known.phone),
    known.privateNote,
    known.status === 'archived' && t('owner.customers.isArchived'),
  ];
  return (
    <Dialog title={t('owner.add.same.title')} onClose={() => answer(null)}>
      <Txt>{t(`owner.add.same.${shares}`)}</Txt>
      <Row
        icon="person"
        title={known.name}
        detail={facts.filter(Boolean).join('\n')}
      />
      <Button title={t('owner.add.same.open')} onPress={() => answer('same')} />
      <Button
        look="tinted"
        title={t('owner.scan.someoneElse')}
        onPress={() => answer('other')}
      />
      <Button
        look="plain"
        title={t('common.cancel')}
        onPress={() => answer(null)}
      />
    </Dialog>
  );
}
