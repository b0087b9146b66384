import type {Account, Entry} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {SaveNotice} from '@/components/SaveNotice';
import {useEntry, useEntryChange} from '@/hooks/data/useEntry';
import {usePicture} from '@/hooks/data/usePicture';
import {useFieldEditor} from '@/hooks/forms/useEditor';
import type {BookScreenProps} from '@/navigation/routes';
import {failedWith} from '@/services/http/ApiError';
import {WithCustomer} from '../WithCustomer';
import {EntryScreen} from './EntryForm';
import {useEntryForm, type EntryValues} from './useEntryForm';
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
  const limit = useOverLimitQuestion(account);
  const photoUri = usePicture(entry.photoKey, 'full').data;
  const stored = {amount: entry.amount, note: entry.note};
  const form = useEntryForm(stored);
  const editor = useFieldEditor(form, {
    subject: `entry/${entry.id}`,
    stored,
    send,
  });

  async function send(fields: Partial<EntryValues>): Promise<boolean> {
    const values = {...fields, ifCurrent: account.revision};
    try {
      await change(values);
    } catch (error) {
      if (!failedWith(error, 'over_limit')) throw error;
      if (
        !(await limit.ask(
          values.amount ?? entry.amount,
          error.details.available,
        ))
      )
        return false;
      await change({...values, overLimitConfirmed: true});
    }
    return true;
  }

  return (
    <EntryScreen
      account={account}
      from={{...entry, hasPhoto: entry.photoKey !== null, photoUri}}
      form={form}
      notice={<SaveNotice of={editor} />}
      save={editor.save}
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
