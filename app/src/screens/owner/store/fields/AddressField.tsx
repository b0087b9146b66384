import {namesArea, type StoreDetails} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useController, type Control, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from '../../../../components/Chips';
import {FormField} from '../../../../components/Field';
import {useReader} from '../../../../context/Reader';

interface Props<Typed extends {addressText: string}, Checked> {
  control: Control<Typed, unknown, Checked>;
  area: StoreDetails['area'];
}

/** The address, with the pin's area offered until the text names it. */
export function AddressField<Typed extends {addressText: string}, Checked>({
  control,
  area,
}: Props<Typed, Checked>): ReactNode {
  const {t} = useTranslation();
  const {language} = useReader();
  const name = 'addressText' as Path<Typed>;
  const {field} = useController({control, name});
  const address = String(field.value).trim();
  return (
    <>
      <FormField
        control={control}
        name={name}
        icon="signpost"
        autoComplete="off"
        label={t('common.optional', {label: t('store.part.address')})}
        placeholder={t('store.location.addressExample')}
      />
      {area && !namesArea(address, area) && (
        <Chip
          icon="add"
          label={t('store.location.addArea', {area: area[language]})}
          style={styles.offer}
          onPress={() =>
            field.onChange(
              [area[language], address]
                .filter(Boolean)
                .join(t('store.location.comma')),
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({offer: {alignSelf: 'flex-start'}});
