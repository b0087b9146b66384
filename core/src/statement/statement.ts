import type {Fils} from '../money/fils';
import {rulesOf, type Kinded} from '../entries/kinds';
import type {EntryState} from '../entries/rules';

export interface BalanceLine {
  /** What it adds to the balance, with this device's unsent work counted. */
  move: Fils;
  /** As the server gave it. Null for an entry that is still on the device. */
  posted: {move: Fils; balanceAfter: Fils} | null;
}

export interface LedgerEnds {
  /** The account's, with unsent work counted. It may be an older or newer copy than the lines. */
  balance: Fils;
  hasUnsent: boolean;
  /** The lines reach back to the ledger's first entry. */
  whole: boolean;
}

/**
 * The balance after each line, newest first, or null where a device cannot know it. A figure is
 * known if working up from the server's figures and down from the account's balance agree. With
 * nothing unsent, it is also known if the server's figures follow from one another.
 */
export function balancesAfter(
  lines: readonly BalanceLine[],
  {balance, hasUnsent, whole}: LedgerEnds,
): (Fils | null)[] {
  let below = whole ? 0 : null;
  let drift = 0;
  let unbroken = !hasUnsent;
  const upward = [...lines]
    .reverse()
    .map(({move, posted}) => {
      drift += move - (posted?.move ?? 0);
      const next = below === null ? null : below + move;
      below = posted ? posted.balanceAfter + drift : next;
      if (next !== null && next !== below) unbroken = false;
      return below;
    })
    .reverse();

  let downward = balance;
  return lines.map(({move}, at) => {
    const figure = upward[at] ?? null;
    const known = unbroken || figure === downward;
    downward -= move;
    return known ? figure : null;
  });
}

/** It was deleted or reversed. */
export function isStruck(
  entry: Pick<EntryState, 'deleted' | 'reversedById'>,
): boolean {
  return Boolean(entry.deleted || entry.reversedById);
}

/** Only real money that was collected, and still counts, has one. */
export function hasReceipt(entry: Kinded & EntryState): boolean {
  return rulesOf(entry).collects && !entry.isTest && !isStruck(entry);
}

/** Short enough to read out, and the same on every device. */
export function referenceOf(entryId: string): string {
  return `${entryId.slice(-8, -4)}-${entryId.slice(-4)}`.toUpperCase();
}
