import {
  accountFigures,
  dayIn,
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
import type {Contents, CustomerItem, EntryPayload, OutboxItem} from './format';

export interface UnsentMovement extends PendingMovement {
  /** Of the entry that is recorded or, with `undo`, taken out. */
  id: string;
  accountId: string;
  kind: EntryPayload['kind'];
  method: EntryPayload['method'];
  undo: boolean;
  /** It is taken out by a reversal. */
  reversed: boolean;
  /** When the command was saved. */
  occurredAt: string;
}

/** The day of the entry that an item records. */
export function dayOfEntry(item: OutboxItem, timeZone: string): Day {
  return (
    entryIn(item)?.day ??
    (item.kind === 'correction'
      ? item.payload.entry.day
      : dayIn(Date.parse(item.payload.occurredAt), timeZone))
  );
}

/** What the items add to the figures. */
export function movementsOf(
  items: readonly OutboxItem[],
  timeZone: string,
): UnsentMovement[] {
  return items.filter(isCounted).flatMap(item => {
    const entry = entryIn(item);
    const out = item.kind === 'correction' && item.payload;
    return [
      out && {...out.entry, accountId: out.accountId, undo: true},
      entry && {...entry, day: dayOfEntry(item, timeZone), undo: false},
    ]
      .filter(part => !!part)
      .map(({id, accountId, type, kind, method, amount, day, undo}) => ({
        ...{id, accountId, type, kind, method, day, undo},
        amount: toFils(amount),
        reversed: undo && out && out.how === 'reverse',
        occurredAt: item.payload.occurredAt,
      }));
  });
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
): ReturnType<typeof accountFigures> & Pick<Account, 'writtenOff'> {
  const day = dayIn(Date.parse(payload.occurredAt), timeZone);
  const limit = toFils(payload.creditLimit);
  return {
    ...accountFigures(openStanding(day), limit, payload.dueDay),
    writtenOff: toAmount(0),
  };
}

type Shop = Pick<Store, 'id' | 'currency' | 'timeZone'>;

function unsentAccount(item: CustomerItem, shop: Shop): Account {
  const {name, phone, creditLimit, dueDay, occurredAt} = item.payload;
  return {
    id: item.id,
    storeId: shop.id,
    customerUserId: null,
    customerDeleted: false,
    name,
    phone,
    currency: shop.currency,
    creditLimit: toAmount(toFils(creditLimit)),
    dueDay,
    ...firstFigures(item, shop.timeZone),
    openQuestions: 0,
    status: 'active',
    revision: 0,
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
  const pending = movementsOf(own, timeZone).filter(
    ({accountId}) => accountId === account.id,
  );
  const added = own.find(item => item.kind === 'customer');
  const basis =
    bases[account.id]?.figures ??
    (added && {...firstFigures(added, timeZone), revision: 0});
  const fromBasis =
    basis && (pending.length > 0 || basis.revision > account.revision);
  return projectAccount(
    fromBasis ? {...account, ...basis} : account,
    today,
    pending,
  );
}
