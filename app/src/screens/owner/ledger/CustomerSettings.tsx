import type {Account} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {FailureNotice, StaleNotice} from '@/components/Notice';
import {SaveNotice} from '@/components/SaveNotice';
import {Screen} from '@/components/Screen';
import {Txt} from '@/components/Txt';
import {useFormat} from '@/context/Localisation';
import {useConfirm} from '@/context/Prompts';
import {
  useAccountChange,
  useCustomers,
  useUnlink,
} from '@/hooks/data/useCustomers';
import {useFieldEditor} from '@/hooks/forms/useEditor';
import type {BookScreenProps} from '@/navigation/routes';
import {CustomerFields} from '../customers/CustomerFields';
import {useCustomerForm} from '../customers/useCustomerForm';
import {WithCustomer} from '../WithCustomer';

function LinkCard({account}: {account: Account}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const unlinking = useUnlink();
  const linked = account.customerUserId !== null;

  async function unlink(): Promise<void> {
    const sure = await confirm({
      title: t('owner.terms.unlinkTitle'),
      message: t('owner.terms.unlinkHelp'),
      confirm: t('owner.terms.unlink'),
      danger: true,
    });
    if (sure) unlinking.mutate(account.id);
  }

  return (
    <Card title={t('owner.terms.app')} icon="smartphone">
      <Txt kind="detail">
        {t(linked ? 'owner.terms.linked' : 'owner.terms.unlinked')}
      </Txt>
      <FailureNotice error={unlinking.error} />
      {linked ? (
        <Button
          look="tinted"
          icon="link-off"
          title={t('owner.terms.unlink')}
          busy={unlinking.isPending}
          onPress={unlink}
        />
      ) : (
        <Button
          look="tinted"
          icon="qr-code-scanner"
          title={t('owner.terms.link')}
          onPress={() =>
            navigation.navigate('LinkCustomer', {accountId: account.id})
          }
        />
      )}
    </Card>
  );
}

function Terms({account}: {account: Account}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useCustomerForm(account);
  const customers = useCustomers();
  const change = useAccountChange();
  const shelving = useAccountChange();
  const {id, name, phone, creditLimit, dueDay, revision} = account;
  const archived = account.status === 'archived';

  const editor = useFieldEditor(form, {
    subject: `account/${id}`,
    stored: {name, phone, creditLimit, dueDay},
    send: terms => change.mutateAsync({id, ...terms, ifCurrent: revision}),
  });
  const {save} = editor;

  async function shelve(): Promise<void> {
    const sure =
      archived ||
      (await confirm({
        title: t('owner.terms.archiveTitle', {
          name: format.customerName(account.name, account.customerDeleted),
        }),
        message: t('owner.terms.archiveHelp'),
        confirm: t('owner.terms.archiveConfirm'),
        danger: true,
      }));
    if (sure)
      shelving.mutate(
        {id, status: archived ? 'active' : 'archived'},
        {onSuccess: () => navigation.goBack()},
      );
  }

  return (
    <Screen
      footer={
        <>
          <SaveNotice of={editor} />
          <FailureNotice error={shelving.error} />
          <Button title={t('common.save')} busy={form.busy} onPress={save} />
        </>
      }>
      <StaleNotice query={customers} of="figures" />
      <CustomerFields
        form={form}
        onSubmit={save}
        anonymous={account.customerDeleted}
      />
      {!account.customerDeleted && <LinkCard account={account} />}
      <Button
        look="tinted"
        danger={!archived}
        icon={archived ? 'unarchive' : 'archive'}
        title={t(archived ? 'owner.terms.restore' : 'owner.terms.archive')}
        busy={shelving.isPending}
        onPress={shelve}
      />
    </Screen>
  );
}

export function CustomerSettings({
  route,
}: BookScreenProps<'CustomerSettings'>): ReactNode {
  return (
    <WithCustomer accountId={route.params.accountId}>
      {account => <Terms account={account} />}
    </WithCustomer>
  );
}
