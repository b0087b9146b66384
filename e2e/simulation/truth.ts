import {toFils, type Entry} from '@credit-book/core';
import type {Device, Tab} from './device';

/**
 * Each amount on an account is a different power of five. A balance written in base five
 * with the digits -2 to 2 then says how many times it counts each one.
 */
export const POWERS = Array.from({length: 16}, (_, power) => 5 ** power);

function timesCounted(balance: number) {
  let rest = balance;
  return new Map(
    POWERS.map(amount => {
      const digit = ((((rest + 2) % 5) + 5) % 5) - 2;
      rest = (rest - digit) / 5;
      return [amount, digit];
    }),
  );
}

/** What the owner did with one entry, known from the outbox's answers alone. */
export interface Saved {
  id: string;
  accountId: string;
  type: 'charge' | 'payment';
  device: Device;
  /** Every amount that it has had. */
  amounts: number[];
  /** How it may end: with an amount, or as 0 for gone. More than one only if a crash cut a call short. */
  outcomes: number[];
  needsPhoto: boolean;
  /** Tabs that have read the outbox since it was stored. */
  knownTo: WeakSet<Tab>;
  /** Set once it was refused or changed, after which it may be overtaken. */
  mayBeLate: boolean;
  busy: boolean;
}

function check(holds: boolean, fault: string, entry?: Saved) {
  if (!holds)
    throw new Error(
      `${fault} ${entry ? JSON.stringify({...entry, device: undefined}) : ''}`,
    );
}

export function checkScreen(
  tab: Tab,
  accountId: string,
  saved: Saved[],
  posted: string[],
) {
  const shown = tab.shown(accountId);
  if (!shown) return;
  const times = timesCounted(toFils(shown.balance));
  for (const entry of saved.filter(each => each.accountId === accountId)) {
    const sign = entry.type === 'charge' ? 1 : -1;
    const counts = entry.amounts.map(amount => sign * times.get(amount));
    const count = counts.reduce((sum, each) => sum + each);
    entry.amounts.forEach(amount => times.delete(amount));
    check(
      counts.every(each => each >= 0) && count <= 1,
      'Counted twice:',
      entry,
    );

    const item = tab.items.find(({id}) => id === entry.id);
    if (item) entry.knownTo.add(tab);
    if (item?.state === 'parked') entry.mayBeLate = true;
    const pending = item && item.state !== 'parked';
    const isPosted = posted.includes(entry.id);
    if (pending || (!item && isPosted && entry.knownTo.has(tab)))
      check(count === 1, 'Left out of a balance:', entry);
    if (!pending && !isPosted)
      check(count === 0, 'Counted though neither pending nor posted:', entry);
  }
  check(
    [...times.values()].every(count => count === 0),
    `Nobody saved part of ${shown.balance}`,
  );
}

export function checkEnd(entry: Saved, ledger: Entry[]) {
  const posted = ledger.filter(({id}) => id === entry.id);
  const items = entry.device.tabs[0].items.filter(({id}) => id === entry.id);
  check(posted.length + items.length <= 1, 'In two places:', entry);
  check(
    items.every(item => item.state === 'parked' && item.lastError),
    'Neither sent nor parked:',
    entry,
  );
  const amount = toFils(posted[0]?.amount ?? items[0]?.payload.amount ?? '0');
  check(entry.outcomes.includes(amount), `Ended as ${amount}:`, entry);
  if (posted[0] && entry.needsPhoto)
    check(posted[0].photoKey !== null, 'Lost its photo:', entry);
}
