import type {Account, EntryType} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {v4 as uuid} from 'uuid';
import {useOutbox} from '../../../context/Outbox';
import {useEntryTime} from '../../../hooks/useEntryTime';
import {useOwnStore} from '../../../hooks/useOwnStore';
import type {BookScreenProps} from '../../../navigation/routes';
import {TodayDialog} from '../calendar/TodayDialog';
import {WithCustomer} from '../WithCustomer';
import {EntryForm, type EntryValues} from './EntryForm';
import {useOverLimitQuestion} from './useOverLimitQuestion';

function NewEntry({
  account,
  type,
}: {
  account: Account;
  type: EntryType;
}): ReactNode {
  const {outbox} = useOutbox();
  const time = useEntryTime(useOwnStore().timeZone);
  const limit = useOverLimitQuestion(account);
  const [id] = useState(() => uuid());

  async function save({amount, note, photo}: EntryValues): Promise<boolean> {
    const overLimit = type === 'charge' && limit.isNeeded(amount);
    if (overLimit && !(await limit.ask(amount))) return false;
    const occurredAt = await time.occurredAt();
    if (!occurredAt) return false;
    await outbox.save({
      id,
      accountId: account.id,
      type,
      amount,
      note,
      photo: photo ?? null,
      occurredAt,
      overLimitConfirmed: overLimit,
    });
    return true;
  }

  return (
    <>
      <EntryForm account={account} onSave={save} />
      {time.question && <TodayDialog {...time.question} />}
    </>
  );
}

export function RecordEntry({
  route: {params},
}: BookScreenProps<'RecordEntry'>): ReactNode {
  return (
    <WithCustomer accountId={params.accountId}>
      {account => <NewEntry account={account} type={params.type} />}
    </WithCustomer>
  );
}
