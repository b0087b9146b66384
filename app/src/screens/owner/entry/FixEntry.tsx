import type {Account} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useOutbox} from '@/context/Outbox';
import {useKeptPhoto} from '@/hooks/data/usePicture';
import type {BookScreenProps} from '@/navigation/routes';
import type {OutboxItem} from '@/services/outbox/format';
import {WithCustomer} from '../WithCustomer';
import {EntryForm} from './EntryForm';
import {useAmending} from './useAmending';

function Amending({
  account,
  item,
}: {
  account: Account;
  item: OutboxItem;
}): ReactNode {
  const {amount, note, photo} = item.payload;
  const photoUri = useKeptPhoto(photo?.ref);
  const save = useAmending(account, item);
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
