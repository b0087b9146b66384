import type {Account} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Chips} from '@/components/Chips';
import {SaveNotice} from '@/components/SaveNotice';
import {Screen} from '@/components/Screen';
import {useConfirm, useToast} from '@/context/Prompts';
import {useAccountChange} from '@/hooks/data/useCustomers';
import {useErrorText} from '@/hooks/useErrorText';
import type {BookScreenProps} from '@/navigation/routes';
import {CodeScanner} from './CodeScanner';
import {CustomerFields} from './CustomerFields';
import {useCustomerForm, useNewCustomer} from './useCustomerForm';

export function AddCustomer({
  navigation,
}: BookScreenProps<'AddCustomer'>): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const [byHand, setByHand] = useState(false);
  const form = useCustomerForm();
  const editor = useNewCustomer(form, showLedger);
  const {save} = editor;
  const change = useAccountChange();

  function showLedger(accountId: string): void {
    navigation.replace('Ledger', {accountId});
  }

  async function scanned(account: Account): Promise<void> {
    const restore =
      account.status === 'archived' &&
      (await confirm({
        title: t('owner.scan.archived', {name: account.name}),
        message: t('owner.scan.archivedHelp'),
        confirm: t('owner.terms.restore'),
        cancel: t('owner.scan.notNow'),
      }));
    if (restore)
      await change
        .mutateAsync({id: account.id, status: 'active'})
        .catch(error => toast(errorText.request(error)));
    editor.allowLeaving();
    showLedger(account.id);
  }

  return (
    <Screen
      footer={
        byHand && (
          <>
            <SaveNotice of={editor} />
            <Button title={t('common.save')} busy={form.busy} onPress={save} />
          </>
        )
      }>
      <Chips
        label={t('owner.add.how')}
        value={byHand}
        onChange={setByHand}
        options={[
          {value: false, icon: 'qr-code-scanner', label: t('owner.add.scan')},
          {value: true, icon: 'edit', label: t('owner.add.byHand')},
        ]}
      />
      {byHand ? (
        <CustomerFields form={form} onSubmit={save} />
      ) : (
        <CodeScanner onLinked={scanned} />
      )}
    </Screen>
  );
}
