import {
  accountFigures,
  dayIn,
  laterDay,
  openStanding,
  projectAccount,
  toAmount,
  toFils,
  type Account,
  type Day,
  type PendingMovement,
  type Store,
} from '@credit-book/core';
import {accountsOf, entryIn, isCounted} from './contents';
import type {
  Contents,
  CustomerItem,
  CorrectionItem,
  Figures,
  OutboxItem,
} from './format';

/** The day of the entry that an item records. */
export function dayOfEntry(item: OutboxItem, timeZone: string): Day {
  return (
    entryIn(item)?.day ??
    (item.kind === 'correction'
      ? item.payload.entry.day
      : dayIn(Date.parse(item.payload.occurredAt), timeZone))
  );
}

export function dayOfReversal(
  {payload}: CorrectionItem,
  timeZone: string,
): Day {
  const saved = dayIn(Date.parse(payload.occurredAt), timeZone);
  return laterDay(saved, payload.entry.day);
}

/** What an item adds to one account's figures. */
function movementsOf(
  item: OutboxItem,
  accountId: string,
  timeZone: string,
): PendingMovement[] {
  const movements: PendingMovement[] = [];
  if (item.kind === 'correction' && item.payload.accountId === accountId) {
    const {entry, how} = item.payload;
    movements.push({
      ...entry,
      amount: toFils(entry.amount),
      undo: true,
      ...(how === 'reverse' && {reversedOn: dayOfReversal(item, timeZone)}),
    });
  }
  const entry = entryIn(item);
  if (entry?.accountId === accountId) {
    const day = dayOfEntry(item, timeZone);
    movements.push({...entry, amount: toFils(entry.amount), day});
  }
  return movements;
}

const indexes = new WeakMap<OutboxItem[], Map<string, OutboxItem[]>>();

/** Every row of a list asks, so the queue is gone through once. */
export function itemsOf(items: OutboxItem[], accountId: string): OutboxItem[] {
  let index = indexes.get(items);
  if (!index) {
    indexes.set(items, (index = new Map()));
    for (const item of items)
      for (const id of accountsOf(item))
        index.set(id, [...(index.get(id) ?? []), item]);
  }
  return index.get(accountId) ?? [];
}

function firstFigures(
  {payload}: CustomerItem,
  timeZone: string,
): Required<Figures> {
  const day = dayIn(Date.parse(payload.occurredAt), timeZone);
  const limit = toFils(payload.creditLimit);
  return {
    ...accountFigures(openStanding(day), limit, payload.dueDay),
    writtenOff: toAmount(0),
    givenToday: toAmount(0),
    collectedToday: toAmount(0),
    lastEntryAt: null,
    revision: 0,
  };
}

type Shop = Pick<Store, 'id' | 'currency' | 'timeZone'>;

function unsentAccount(item: CustomerItem, shop: Shop): Account {
  const {name, phone, privateNote, creditLimit, dueDay, occurredAt} =
    item.payload;
  return {
    id: item.id,
    storeId: shop.id,
    customerUserId: null,
    customerDeleted: false,
    ...{name, phone, privateNote},
    currency: shop.currency,
    creditLimit: toAmount(toFils(creditLimit)),
    dueDay,
    ...firstFigures(item, shop.timeZone),
    openQuestions: 0,
    status: 'active',
    createdAt: occurredAt,
  };
}

/** The fetched accounts, and after them the customers added here that they lack. */
export function withUnsentCustomers(
  accounts: Account[],
  items: readonly OutboxItem[],
  shop: Shop,
): Account[] {
  const added = items.filter(item => item.kind === 'customer');
  if (added.length === 0) return accounts;
  const known = new Set(accounts.map(({id}) => id));
  return accounts.concat(
    added
      .filter(({id}) => !known.has(id))
      .map(item => unsentAccount(item, shop)),
  );
}

/**
 * An account as a screen shows it, with each pending command counted once. While it has
 * any, the fetched figures are set aside: they may or may not hold those commands.
 */
export function shownAccount(
  account: Account,
  {items, bases}: Contents,
  today: Day,
  timeZone: string,
): Account {
  const own = itemsOf(items, account.id);
  const counted = own.filter(isCounted);
  const pending = counted.flatMap(item =>
    movementsOf(item, account.id, timeZone),
  );
  const added = own.find(item => item.kind === 'customer');
  const figures =
    bases[account.id]?.figures ?? (added && firstFigures(added, timeZone));
  // A basis of format 1 lacks the day's totals, and those of another revision do not go with it.
  const basis =
    figures && figures.revision !== account.revision
      ? Object.assign(
          {givenToday: undefined, collectedToday: undefined},
          figures,
        )
      : figures;
  if (pending.length === 0) {
    const isNewer = basis && basis.revision > account.revision;
    return projectAccount(isNewer ? {...account, ...basis} : account, today);
  }
  const lastEntryAt = counted.at(-1)?.payload.occurredAt ?? null;
  return projectAccount({...account, ...basis, lastEntryAt}, today, pending);
}
