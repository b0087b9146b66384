import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {FormField} from '../../../../components/Field';
import {placeForm} from '../../../../hooks/store/storeForms';
import {useDraftedForm} from '../../../../hooks/store/useStoreDrafts';
import {useUser} from '../../../../hooks/useUser';
import {AddressField} from '../fields/AddressField';
import {PinField} from '../fields/PinField';
import type {PlaceAnswer} from './answers';
import {StepScreen} from './StepScreen';

export function PlaceStep({
  onDone,
}: {
  onDone(place: PlaceAnswer): void;
}): ReactNode {
  const {t} = useTranslation();
  const user = useUser();
  const {form} = useDraftedForm({
    name: 'setupPlace',
    schema: placeForm,
    base: null,
    typedFrom: () => ({spot: null, addressText: '', phone: user.phone ?? ''}),
  });
  const {control} = form;
  const {field, fieldState} = useController({control, name: 'spot'});
  return (
    <StepScreen
      step="place"
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.submit(async place => onDone(place))}
        />
      }>
      <Card>
        <PinField
          pin={field.value}
          saved={null}
          missing={fieldState.invalid}
          onChange={field.onChange}
        />
        {field.value && (
          <>
            <FormField
              control={control}
              name="phone"
              kind="phone"
              icon="phone"
              label={t('store.part.phone')}
              help={t('store.about.phoneHelp')}
            />
            <AddressField control={control} area={field.value.area} />
          </>
        )}
      </Card>
    </StepScreen>
  );
}
