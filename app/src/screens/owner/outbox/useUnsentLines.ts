import {type HistoryFilter} from '@credit-book/core';
import {useMemo} from 'react';
import {useOutbox} from '@/context/Outbox';
import {useOwnStore} from '@/context/OwnStore';
import {useCustomers} from '@/hooks/data/useCustomers';
import {unsentLines, type UnsentLine} from '@/services/outbox/lines';
import {itemsOf} from '@/services/outbox/shown';

export function useUnsentOf(accountId: string): UnsentLine[] {
  const {items} = useOutbox();
  const {timeZone} = useOwnStore();
  return useMemo(
    () =>
      unsentLines(itemsOf(items, accountId), timeZone).filter(
        line => line.accountId === accountId,
      ),
    [items, accountId, timeZone],
  );
}

export function useUnsentHistory({
  type,
  kind,
  from,
  to,
}: HistoryFilter): UnsentLine[] {
  const {items} = useOutbox();
  const {timeZone} = useOwnStore();
  const accounts = useCustomers().data;
  return useMemo(
    () =>
      unsentLines(items, timeZone)
        .filter(
          line =>
            (!type || line.type === type) &&
            (!kind || line.kind === kind) &&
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
    [items, timeZone, accounts, type, kind, from, to],
  );
}
