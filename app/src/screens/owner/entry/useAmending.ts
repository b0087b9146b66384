import type {Account} from '@credit-book/core';
import {useTranslation} from 'react-i18next';
import {useOutbox} from '@/context/Outbox';
import {useToast} from '@/context/Prompts';
import {isPending} from '@/services/outbox/contents';
import type {EntryItem} from '@/services/outbox/format';
import type {EntryValues} from './useEntryForm';
import {useOverLimitQuestion} from './useOverLimitQuestion';

/** Saves a change to an entry in the outbox. False if the owner backed out, or the entry had left meanwhile. */
export function useAmending(
  account: Account,
  item: EntryItem,
): (values: EntryValues) => Promise<boolean> {
  const {t} = useTranslation();
  const toast = useToast();
  const {outbox} = useOutbox();
  const {type, amount} = item.payload;
  const limit = useOverLimitQuestion(account, isPending(item) ? amount : '0');
  return async values => {
    const overLimitConfirmed = await limit.settle(type, values.amount);
    if (overLimitConfirmed === null) return false;
    const amended = await outbox.amend(item.id, {
      ...values,
      overLimitConfirmed,
    });
    if (!amended) toast(t('owner.outbox.movedOn'));
    return amended;
  };
}
