import type {Account} from '@credit-book/core';
import {accountsOf} from './contents';
import {figuresOf, type Contents} from './format';

/** Long enough for every tab and the saved customer list to have caught up. */
const BASIS_LIFE_MS = 3_600_000;

export function withBases(
  contents: Contents,
  accounts: readonly Account[],
  now: number,
): Contents {
  if (accounts.length === 0) return contents;
  const bases = {...contents.bases};
  for (const account of accounts)
    bases[account.id] = {figures: figuresOf(account), notedAt: now};
  return {...contents, bases};
}

/** The copies that are newer than the basis of an account with items. */
export function newerCopies(
  {items, bases}: Contents,
  copyOf: (id: string) => Account | undefined,
): Account[] {
  return [...new Set(items.flatMap(accountsOf))].flatMap(id => {
    const copy = copyOf(id);
    const revision = bases[id]?.figures.revision ?? -1;
    return copy && copy.revision > revision ? copy : [];
  });
}

/** Takes those copies as bases, unless they may hold an item in doubt. */
export function rebased(
  contents: Contents,
  copyOf: (id: string) => Account | undefined,
  now: number,
): Contents {
  const inDoubt = contents.items
    .filter(item => item.state === 'in_doubt')
    .flatMap(accountsOf);
  const safe = newerCopies(contents, copyOf).filter(
    ({id}) => !inDoubt.includes(id),
  );
  return withBases(contents, safe, now);
}

export function withoutOldBases(contents: Contents, now: number): Contents {
  const inUse = new Set(contents.items.flatMap(accountsOf));
  const all = Object.entries(contents.bases);
  const kept = all.filter(
    ([id, {notedAt}]) => inUse.has(id) || now - notedAt < BASIS_LIFE_MS,
  );
  return kept.length === all.length
    ? contents
    : {...contents, bases: Object.fromEntries(kept)};
}
