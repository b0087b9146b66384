import type {Account} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOutbox} from '../../../context/Outbox';
import {useToast} from '../../../context/Prompts';
import {useKeptPhoto} from '../../../hooks/useKeptPhoto';
import type {BookScreenProps} from '../../../navigation/routes';
import {isPending} from '../../../services/outbox/contents';
import type {OutboxItem} from '../../../services/outbox/format';
import {WithCustomer} from '../WithCustomer';
import {EntryForm, type EntryValues} from './EntryForm';
import {useOverLimitQuestion} from './useOverLimitQuestion';

function Amending({
  account,
  item,
}: {
  account: Account;
  item: OutboxItem;
}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const {outbox} = useOutbox();
  const {type, amount, note, photo} = item.payload;
  const limit = useOverLimitQuestion(account, isPending(item) ? amount : '0');
  const photoUri = useKeptPhoto(photo?.ref);

  async function save(values: EntryValues): Promise<boolean> {
    const overLimit = type === 'charge' && limit.isNeeded(values.amount);
    if (overLimit && !(await limit.ask(values.amount))) return false;
    const amended = await outbox.amend(item.id, {
      ...values,
      overLimitConfirmed: overLimit,
    });
    if (!amended) toast(t('owner.outbox.movedOn'));
    return amended;
  }

  return (
    <EntryForm
      account={account}
      from={{amount, note, hasPhoto: photo !== null, photoUri}}
      onSave={save}
    />
  );
}

/** Changes an entry that is still in the outbox. */
export function FixEntry({
  route: {params},
}: BookScreenProps<'FixEntry'>): ReactNode {
  const item =
    useOutbox().items.find(({id}) => id === params.item.id) ?? params.item;
  return (
    <WithCustomer accountId={item.payload.accountId}>
      {account => <Amending account={account} item={item} />}
    </WithCustomer>
  );
}
