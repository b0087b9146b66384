import type {Currency} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card';
import {FormField} from '../../../../components/Field';
import {Txt} from '../../../../components/Txt';
import type {TermsTyped} from '../../../../hooks/store/storeForms';
import {ListField} from './ListField';
import {currencyOptions} from './options';

interface Props<Checked> {
  control: Control<TermsTyped, unknown, Checked>;
  /** The currency that the store's entries are in, once it has any. */
  lockedTo?: Currency;
  onCurrency?(currency: Currency): void;
}

export function TermsFields<Checked>({
  control,
  lockedTo,
  onCurrency,
}: Props<Checked>): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'currency'});
  const locked = field.value === lockedTo;
  const limit = t('store.part.limit');
  return (
    <>
      <Card>
        <ListField
          icon="payments"
          label={t('store.part.currency')}
          options={currencyOptions(t)}
          value={field.value}
          onChange={currency => {
            onCurrency?.(currency);
            field.onChange(currency);
          }}
          locked={locked}
          help={t(locked ? 'store.terms.locked' : 'store.terms.currencyHelp')}
          error={
            lockedTo && !locked
              ? t('errors.request.currency_locked')
              : fieldState.error && t('store.terms.currencyNeeded')
          }
        />
      </Card>
      <Card title={t('store.terms.newCustomers')}>
        <Txt kind="detail">{t('store.terms.newCustomersHelp')}</Txt>
        <FormField
          control={control}
          name="defaultCreditLimit"
          kind="amount"
          icon="account-balance-wallet"
          selectTextOnFocus
          label={
            field.value
              ? t('store.terms.inCurrency', {
                  label: limit,
                  currency: t(`common.currency.${field.value}`),
                })
              : limit
          }
        />
        <FormField
          control={control}
          name="defaultDueDay"
          kind="number"
          icon="event"
          selectTextOnFocus
          label={t('store.part.dueDay')}
          help={t('store.terms.dueDayHelp', {first: 1, last: 28})}
        />
      </Card>
    </>
  );
}
