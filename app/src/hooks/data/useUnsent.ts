import type {Account} from '@credit-book/core';
import {useMemo} from 'react';
import {useOutbox} from '@/context/Outbox';
import {useOwnStore} from '@/context/OwnStore';
import {isPending} from '@/services/outbox/contents';
import {correctedBy} from '@/services/outbox/lines';
import {itemsOf, withUnsentCustomers} from '@/services/outbox/shown';

/** The fetched accounts, with the customers who are still only on this device. */
export function useWithUnsentCustomers(
  accounts: Account[] | undefined,
): Account[] | undefined {
  const {items} = useOutbox();
  const store = useOwnStore();
  return useMemo(
    () => accounts && withUnsentCustomers(accounts, items, store),
    [accounts, items, store],
  );
}

/** The server may not know such a customer, and has no entry of theirs. */
export function useIsUnsentCustomer(accountId: string): boolean {
  const own = itemsOf(useOutbox().items, accountId);
  return own.some(item => item.kind === 'customer');
}

export function useUnsentMark(
  accountId: string,
): Record<'waiting' | 'parked', boolean> {
  const own = itemsOf(useOutbox().items, accountId);
  return {waiting: own.some(isPending), parked: !own.every(isPending)};
}

/** Marks an entry as its waiting correction will leave it. */
export function useCorrectedHere(): ReturnType<typeof correctedBy> {
  const {items} = useOutbox();
  return useMemo(() => correctedBy(items), [items]);
}
