import {
  dayIn,
  projectAccount,
  toFils,
  type Account,
  type Day,
  type Posting,
} from '@credit-book/core';
import {figuresOf, type Contents, type OutboxItem} from './format';

/** Long enough for every tab and the saved customer list to have caught up. */
const BASIS_LIFE_MS = 3_600_000;

export function isPending(item: OutboxItem): boolean {
  return item.state !== 'parked';
}

/** An item in doubt goes first: until it is answered, no reply could be known to leave it out. */
export function nextToSend({items}: Contents): OutboxItem | undefined {
  return items.find(item => item.state === 'in_doubt') ?? items.find(isPending);
}

export function findItem(
  contents: Contents,
  id: string,
): OutboxItem | undefined {
  return contents.items.find(item => item.id === id);
}

export function withChange(
  contents: Contents,
  id: string,
  change: (item: OutboxItem) => Partial<OutboxItem>,
): Contents {
  return {
    ...contents,
    items: contents.items.map(item =>
      item.id === id ? {...item, ...change(item)} : item,
    ),
  };
}

export function without(contents: Contents, id: string): Contents {
  return {...contents, items: contents.items.filter(item => item.id !== id)};
}

function withBasis(
  contents: Contents,
  account: Account,
  now: number,
): Contents {
  const basis = {figures: figuresOf(account), notedAt: now};
  return {...contents, bases: {...contents.bases, [account.id]: basis}};
}

/** Takes a newer copy of an account as its basis, unless the copy may hold an item in doubt. */
export function rebased(
  contents: Contents,
  account: Account | undefined,
  now: number,
): Contents {
  if (!account) return contents;
  const inDoubt = contents.items.some(
    item => item.state === 'in_doubt' && item.payload.accountId === account.id,
  );
  const revision = contents.bases[account.id]?.figures.revision ?? -1;
  return inDoubt || account.revision < revision
    ? contents
    : withBasis(contents, account, now);
}

export function withoutOldBases(contents: Contents, now: number): Contents {
  const inUse = new Set(contents.items.map(item => item.payload.accountId));
  const all = Object.entries(contents.bases);
  const kept = all.filter(
    ([id, {notedAt}]) => inUse.has(id) || now - notedAt < BASIS_LIFE_MS,
  );
  return kept.length === all.length
    ? contents
    : {...contents, bases: Object.fromEntries(kept)};
}

/** One write drops the item and takes the figures that hold it, so no moment has both or neither. */
export function withPosting(
  contents: Contents,
  {entry, account}: Posting,
  now: number,
): Contents {
  if (!findItem(contents, entry.id)) return contents;
  return withoutOldBases(
    withBasis(without(contents, entry.id), account, now),
    now,
  );
}

/**
 * An account as a screen shows it, with each pending entry counted once. While it has
 * any, the fetched figures are set aside: they may or may not hold those entries.
 */
export function shownAccount(
  account: Account,
  {items, bases}: Contents,
  today: Day,
  timeZone: string,
): Account {
  const pending = items
    .filter(item => isPending(item) && item.payload.accountId === account.id)
    .map(({payload}) => ({
      type: payload.type,
      amount: toFils(payload.amount),
      day: dayIn(Date.parse(payload.occurredAt), timeZone),
    }));
  const basis = bases[account.id]?.figures;
  const fromBasis =
    basis && (pending.length > 0 || basis.revision > account.revision);
  return projectAccount(
    fromBasis ? {...account, ...basis} : account,
    today,
    pending,
  );
}
