import type {Account, EntryType} from '@credit-book/core';
import type {ReactNode} from 'react';
import type {BookScreenProps} from '@/navigation/routes';
import {TodayDialog} from '../calendar/TodayDialog';
import {WithCustomer} from '../WithCustomer';
import {EntryForm} from './EntryForm';
import {useRecording} from './useRecording';

function NewEntry({
  account,
  type,
}: {
  account: Account;
  type: EntryType;
}): ReactNode {
  const {save, dayQuestion} = useRecording(account, type);
  return (
    <>
      <EntryForm account={account} onSave={save} />
      {dayQuestion && <TodayDialog {...dayQuestion} />}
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
