import {dayIn, type HistoryFilter} from '@credit-book/core';
import {useMemo} from 'react';
import type {UnsentLine} from '@/components/ledger/entryLine';
import {useOutbox} from '@/context/Outbox';
import {useOwnStore} from '@/context/OwnStore';
import {useCustomers} from '@/hooks/data/useCustomers';
import {isPending} from '@/services/outbox/contents';
import type {OutboxItem} from '@/services/outbox/format';

export function unsentLine(item: OutboxItem, timeZone: string): UnsentLine {
  const {photo, overLimitConfirmed, ...entry} = item.payload;
  return {
    ...entry,
    id: item.id,
    day: dayIn(Date.parse(entry.occurredAt), timeZone),
    overLimit: overLimitConfirmed,
    hasPhoto: photo !== null,
    unsent: isPending(item) ? 'waiting' : 'parked',
  };
}

export function useUnsentOf(accountId: string): UnsentLine[] {
  const {items} = useOutbox();
  const {timeZone} = useOwnStore();
  return useMemo(
    () =>
      items
        .filter(item => item.payload.accountId === accountId)
        .map(item => unsentLine(item, timeZone)),
    [items, accountId, timeZone],
  );
}

export function useUnsentHistory({
  type,
  from,
  to,
}: HistoryFilter): UnsentLine[] {
  const {items} = useOutbox();
  const {timeZone} = useOwnStore();
  const accounts = useCustomers().data;
  return useMemo(
    () =>
      items
        .map(item => unsentLine(item, timeZone))
        .filter(
          line =>
            (!type || line.type === type) &&
            (!from || line.day >= from) &&
            (!to || line.day <= to),
        )
        .map(line => {
          const account = accounts?.find(({id}) => id === line.accountId);
          return {
            ...line,
            customerName: account?.name,
            customerDeleted: account?.customerDeleted,
          };
        }),
    [items, timeZone, accounts, type, from, to],
  );
}
