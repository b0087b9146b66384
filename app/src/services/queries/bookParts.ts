import {
  BOOK_BATCH,
  type Account,
  type BookPart,
  type BookParts,
} from '@credit-book/core';
import {chunks} from '@/utils/chunks';
import type {Repository} from '../repository';

export interface Differences {
  /** As the server has them. Some may be unchanged neighbours of those that changed. */
  accounts: Account[];
  gone: Account[];
}

/** By the first `length` characters of their ids. */
function grouped(
  accounts: readonly Account[],
  length: number,
): Map<string, Account[]> {
  const groups = new Map<string, Account[]>();
  for (const account of accounts) {
    const prefix = account.id.slice(0, length);
    const group = groups.get(prefix) ?? [];
    group.push(account);
    groups.set(prefix, group);
  }
  return groups;
}

/** Two changes renew no stamp: a store's currency, and a server's clock that was put back. */
function sumOf(
  accounts: readonly Account[],
  {today, currency}: BookParts,
): number {
  return accounts.reduce(
    (sum, account) =>
      account.currency === currency && account.asOf <= today
        ? sum + (account.stamp ?? NaN)
        : NaN,
    0,
  );
}

/**
 * Compares the accounts that are held with the server's, going down only into the
 * parts whose sums differ. It needs no record of an earlier comparison.
 */
export async function findDifferences(
  {bookParts}: Pick<Repository, 'bookParts'>,
  held: readonly Account[],
): Promise<Differences> {
  const found: Account[][] = [];
  const gone: Account[][] = [];
  const unsettled = new Map([['', held]]);

  function settle({prefix, accounts, sums}: BookPart, reply: BookParts): void {
    const own = unsettled.get(prefix) ?? [];
    if (accounts) {
      const ids = new Set(accounts.map(({id}) => id));
      found.push(accounts);
      gone.push(own.filter(({id}) => !ids.has(id)));
      return;
    }
    const groups = grouped(own, prefix.length + 1);
    for (const [inner, sum] of Object.entries(sums ?? {})) {
      const group = groups.get(inner) ?? [];
      if (sumOf(group, reply) !== sum) unsettled.set(inner, group);
      groups.delete(inner);
    }
    gone.push(...groups.values());
  }

  while (unsettled.size > 0) {
    for (const prefixes of chunks([...unsettled.keys()], BOOK_BATCH.parts)) {
      const reply = await bookParts(prefixes);
      reply.parts.forEach(part => settle(part, reply));
      prefixes.forEach(prefix => unsettled.delete(prefix));
    }
  }
  return {accounts: found.flat(), gone: gone.flat()};
}
