import type {Account, Entry} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useEntry, useEntryChange} from '../../../hooks/useEntry';
import {usePicture} from '../../../hooks/usePicture';
import type {BookScreenProps} from '../../../navigation/routes';
import {failedWith} from '../../../services/http/ApiError';
import {WithCustomer} from '../WithCustomer';
import {EntryForm, type EntryValues} from './EntryForm';
import {useOverLimitQuestion} from './useOverLimitQuestion';

function Correction({
  account,
  listed,
}: {
  account: Account;
  listed: Entry;
}): ReactNode {
  // A browser's Forward button brings back the entry as it was before an edit.
  const [entry] = useState<Entry>(useEntry(listed).data ?? listed);
  const change = useEntryChange(entry);
  const limit = useOverLimitQuestion(account, entry.amount);
  const photoUri = usePicture(entry.photoKey, 'full').data;

  async function save({amount, note, photo}: EntryValues): Promise<boolean> {
    // Only what was edited, so that a change made on another device meanwhile stays.
    const values = {
      ...(amount !== entry.amount && {amount}),
      ...(note !== entry.note && {note}),
      photo,
    };
    try {
      await change(values);
    } catch (error) {
      if (!failedWith(error, 'over_limit')) throw error;
      if (!(await limit.ask(amount))) return false;
      await change({...values, overLimitConfirmed: true});
    }
    return true;
  }

  return (
    <EntryForm
      account={account}
      from={{...entry, hasPhoto: entry.photoKey !== null, photoUri}}
      onSave={save}
    />
  );
}

/** Changes an entry that the server holds, so it needs a connection. */
export function EditEntry({
  route: {
    params: {entry},
  },
}: BookScreenProps<'EditEntry'>): ReactNode {
  return (
    <WithCustomer accountId={entry.accountId}>
      {account => <Correction account={account} listed={entry} />}
    </WithCustomer>
  );
}
