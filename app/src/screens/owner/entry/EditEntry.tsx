import type {Account, Entry} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useEntryChange} from '../../../hooks/useEntry';
import {usePicture} from '../../../hooks/usePicture';
import type {BookScreenProps} from '../../../navigation/routes';
import {failedWith} from '../../../services/http/ApiError';
import {WithCustomer} from '../WithCustomer';
import {EntryForm, type EntryValues} from './EntryForm';
import {useOverLimitQuestion} from './useOverLimitQuestion';

function Correction({
  account,
  entry,
}: {
  account: Account;
  entry: Entry;
}): ReactNode {
  const change = useEntryChange(entry);
  const limit = useOverLimitQuestion(account, entry.amount);
  const photoUri = usePicture(entry.photoKey, 'full').data;

  async function save(values: EntryValues): Promise<boolean> {
    try {
      await change(values);
    } catch (error) {
      if (!failedWith(error, 'over_limit')) throw error;
      if (!(await limit.ask(values.amount))) return false;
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
      {account => <Correction account={account} entry={entry} />}
    </WithCustomer>
  );
}
