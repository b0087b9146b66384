import {
  currencyAtPin,
  PROPOSED_LIMITS,
  STORE_DEFAULTS,
  type Currency,
} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {useReader} from '../../../../context/Reader';
import {termsForm} from '../../../../hooks/store/storeForms';
import {useStoreCreation} from '../../../../hooks/store/useStoreCreation';
import {useDraftedForm} from '../../../../hooks/store/useStoreDrafts';
import {TermsFields} from '../fields/TermsFields';
import {NearbySwitch} from '../NearbySwitch';
import {SaveFailure} from '../SectionScreen';
import type {PlaceAnswer, ShopAnswer} from './answers';
import {StepScreen} from './StepScreen';

interface Props {
  shop: ShopAnswer;
  place: PlaceAnswer;
}

/** Everything here is proposed, so most owners only read it and finish. */
export function TermsStep({shop, place: {spot, ...contact}}: Props): ReactNode {
  const {t} = useTranslation();
  const {format, decimalMark} = useReader();
  const create = useStoreCreation();
  const proposed = currencyAtPin(spot) ?? null;
  const limitIn = (currency: Currency | null): string =>
    currency ? format.amount(PROPOSED_LIMITS[currency]) : '';

  const {form} = useDraftedForm({
    name: 'setupTerms',
    schema: termsForm(decimalMark),
    base: proposed,
    resumes: earlier => earlier === proposed,
    typedFrom: currency => ({
      currency,
      defaultCreditLimit: limitIn(currency),
      defaultDueDay: format.number(STORE_DEFAULTS.dueDay),
      listed: true,
    }),
  });
  const listed = useController({control: form.control, name: 'listed'}).field;

  function proposeLimit(next: Currency): void {
    const {currency, defaultCreditLimit} = form.getValues();
    if (defaultCreditLimit === limitIn(currency))
      form.setValue('defaultCreditLimit', limitIn(next), {
        shouldValidate: true,
      });
  }

  const finish = form.submit(terms => {
    const {lat, lng, area, timeZone} = spot;
    return create({...shop, ...contact, lat, lng, area, timeZone, ...terms});
  });

  return (
    <StepScreen
      step="terms"
      footer={
        <>
          <SaveFailure error={form.failure} />
          <Button
            title={t('store.setup.finish')}
            busy={form.busy}
            onPress={finish}
          />
        </>
      }>
      <TermsFields control={form.control} onCurrency={proposeLimit} />
      <Card>
        <NearbySwitch listed={listed.value} onChange={listed.onChange} />
      </Card>
    </StepScreen>
  );
}
