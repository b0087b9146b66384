import {formatPhone, plainTyping, storeCountry} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/Field';
import {aboutForm} from '../../../hooks/store/storeForms';
import {useStoreSection} from '../../../hooks/store/useStoreSection';
import {useOwnStore} from '../../../hooks/useOwnStore';
import {ListField} from './fields/ListField';
import {categoryOptions} from './fields/options';
import {SectionScreen} from './SectionScreen';

export function StoreAbout(): ReactNode {
  const {t} = useTranslation();
  const section = useStoreSection({
    name: 'about',
    schema: aboutForm(storeCountry(useOwnStore())),
    typedFrom: ({name, altName, category, phone}) => ({
      name,
      altName: altName ?? '',
      category,
      phone: plainTyping(formatPhone(phone)),
    }),
    changeFrom: about => about,
  });
  const {control} = section.form;
  const category = useController({control, name: 'category'}).field;
  return (
    <SectionScreen section={section}>
      <Card>
        <FormField
          control={control}
          name="name"
          icon="storefront"
          autoCapitalize="words"
          label={t('store.part.name')}
        />
        <FormField
          control={control}
          name="altName"
          icon="translate"
          autoCapitalize="words"
          label={t('common.optional', {label: t('store.part.altName')})}
          help={t('store.about.altNameHelp')}
        />
        <ListField
          label={t('store.part.category')}
          options={categoryOptions(t)}
          value={category.value}
          onChange={category.onChange}
        />
        <FormField
          control={control}
          name="phone"
          kind="phone"
          icon="phone"
          label={t('store.part.phone')}
          help={t('store.about.phoneHelp')}
        />
      </Card>
    </SectionScreen>
  );
}
