import {toFils, type Account, type Amount} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {CurrencyUnit} from '@/components/CurrencyUnit';
import {FormField} from '@/components/Field';
import {FailureNotice, Notice, StaleNotice} from '@/components/Notice';
import {PhotoChooser} from '@/components/PhotoChooser';
import {Screen} from '@/components/Screen';
import {Txt} from '@/components/Txt';
import {useFormat} from '@/context/Localisation';
import {usePalette} from '@/context/Look';
import {useCustomers} from '@/hooks/data/useCustomers';
import {useLeaveGuard} from '@/hooks/forms/useLeaveGuard';
import type {LocalPhoto} from '@/services/device/pictures/types';
import {ApiError} from '@/services/http/ApiError';
import {RADIUS} from '@/theme/metrics';
import {useEntryForm, type EntryFields, type EntryValues} from './useEntryForm';

export type {EntryValues};

interface Props {
  account: Account;
  /** The entry that is being changed. */
  from?: {amount: Amount; note: string; hasPhoto: boolean; photoUri?: string};
  /** Resolves to false if the owner thought better of it. */
  onSave(values: EntryValues): Promise<boolean>;
}

/** For an entry that goes to the outbox. Goes back once saved. After a failure it keeps what was entered. */
export function EntryForm({account, from, onSave}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useEntryForm(from);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  // The button can still be tapped while the screen slides away.
  const saved = useRef(false);

  const save = form.submit(async values => {
    if (saved.current || !(await onSave(values))) return;
    saved.current = true;
    allowLeaving();
    navigation.goBack();
  });

  const notice =
    form.failure && !(form.failure instanceof ApiError) ? (
      <Notice tone="danger" text={t('owner.entry.notStored')} />
    ) : (
      <FailureNotice error={form.failure} />
    );
  return <EntryScreen {...{account, from, form, notice, save}} />;
}

interface ScreenProps extends Omit<Props, 'onSave'> {
  form: EntryFields;
  /** Stands above Save. */
  notice: ReactNode;
  save(): void;
}

export function EntryScreen({
  account,
  from,
  form,
  notice,
  save,
}: ScreenProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const customers = useCustomers();
  const [choosing, setChoosing] = useState(false);
  const photo = useWatch({control: form.control, name: 'photo'});
  const setPhoto = (next: LocalPhoto | null): void =>
    form.setValue('photo', next, {shouldDirty: true});
  const hasPhoto = photo === undefined ? from?.hasPhoto : photo !== null;
  const uri = photo === undefined ? from?.photoUri : photo?.uri;
  const money = (amount: Amount): string =>
    format.money(amount, account.currency);

  return (
    <Screen
      footer={
        <>
          {notice}
          <Button title={t('common.save')} busy={form.busy} onPress={save} />
        </>
      }>
      <StaleNotice query={customers} of="figures" />
      <Card>
        <View>
          <Txt kind="title">
            {format.customerName(account.name, account.customerDeleted)}
          </Txt>
          <Txt kind="detail">
            {t(
              toFils(account.balance) < 0
                ? 'owner.entry.inCredit'
                : 'owner.entry.owes',
              {
                balance: money(account.balance),
                available: money(account.available),
              },
            )}
          </Txt>
        </View>
        <FormField
          control={form.control}
          name="amount"
          kind="amount"
          icon="payments"
          label={t('owner.entry.amount')}
          placeholder={format.amount(0)}
          end={<CurrencyUnit currency={account.currency} />}
          autoFocus
          submitBehavior="submit"
          enterKeyHint="done"
          onSubmitEditing={save}
        />
        {!account.customerDeleted && (
          <>
            <FormField
              control={form.control}
              name="note"
              icon="notes"
              label={t('common.optional', {label: t('owner.entry.note')})}
              help={t('owner.entry.noteHelp')}
              multiline
              numberOfLines={2}
              submitBehavior="blurAndSubmit"
              enterKeyHint="done"
              onSubmitEditing={save}
            />
            {uri ? (
              <Image
                role="img"
                aria-label={t('book.hasPhoto')}
                source={{uri}}
                resizeMode="contain"
                style={[styles.photo, {backgroundColor: palette.well}]}
              />
            ) : null}
            <Button
              look="tinted"
              icon={hasPhoto ? 'hide-image' : 'add-a-photo'}
              title={t(
                hasPhoto ? 'owner.entry.removePhoto' : 'owner.entry.addPhoto',
              )}
              onPress={() => (hasPhoto ? setPhoto(null) : setChoosing(true))}
            />
          </>
        )}
      </Card>
      {choosing && (
        <PhotoChooser onPicked={setPhoto} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {height: 160, borderRadius: RADIUS},
});
