import {toFils, type Entry} from '@credit-book/core';
import {entryIn, isCounted, needsOf} from '@/services/outbox/contents';
import type {OutboxItem} from '@/services/outbox/format';
import type {EntryInput} from '@/services/outbox/inputs';
import type {Device, Tab} from './device';

/**
 * Each amount of a customer is a different power of five. A balance written in base five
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

/** One person. They have a second account if they were added again. */
export interface Customer {
  accountIds: string[];
  unused: number[];
  saved: Saved[];
}

/** What the owner did with one entry, known from the outbox's answers and the server's statuses. */
export interface Saved {
  input: EntryInput;
  customer: Customer;
  device: Device;
  /** Every amount that it has had. */
  amounts: number[];
  /** How it may end: with an amount, or as 0 for gone. More than one only if a crash cut a call short. */
  outcomes: number[];
  needsPhoto: boolean;
  /** Tabs that have seen it in the outbox, and that have seen its correction there. */
  knownTo: WeakSet<Tab>;
  correctionKnownTo: WeakSet<Tab>;
  /** The account that the server put it in. */
  postedTo?: string;
  /** The server has deleted or reversed it. */
  removed?: boolean;
  /** The owner has tried to take it out. */
  unwanted?: boolean;
  replaces?: Saved;
  /** It was refused while a request of it could still land. */
  strayed?: boolean;
  /** Set once it was refused, changed or held up, after which it may be overtaken. */
  mayBeLate?: boolean;
  busy?: boolean;
}

function check(holds: boolean, fault: string, entry?: Saved) {
  if (holds) return;
  const {customer: _c, device, replaces: _r, ...told} = entry ?? {};
  const items = device?.tabs[0].items;
  throw new Error(`${fault} ${JSON.stringify({...told, items})}`);
}

/** By amount, since the outbox may give an entry a new id. */
export function isOf(
  saved: Saved,
  entry: Pick<Entry, 'accountId' | 'amount'> | null,
) {
  return (
    entry !== null &&
    saved.customer.accountIds.includes(entry.accountId) &&
    saved.amounts.includes(toFils(entry.amount))
  );
}

const corrects = (item: OutboxItem, {input}: Saved) =>
  item.kind === 'correction' && item.payload.entry.id === input.id;

export function checkScreen(tab: Tab, {accountIds, saved}: Customer) {
  const shown = accountIds.flatMap(id => tab.shown(id) ?? []);
  if (shown.length === 0) return;
  const times = timesCounted(
    shown.reduce((sum, {balance}) => sum + toFils(balance), 0),
  );
  for (const entry of saved) {
    const sign = entry.input.type === 'charge' ? 1 : -1;
    const counts = entry.amounts.map(amount => sign * times.get(amount));
    const count = counts.reduce((sum, each) => sum + each);
    entry.amounts.forEach(amount => times.delete(amount));
    check(
      counts.every(each => each >= 0) && count <= 1,
      `Counted ${counts} times:`,
      entry,
    );

    const item = tab.items.find(each => isOf(entry, entryIn(each)));
    const correction = tab.items.find(each => corrects(each, entry));
    if (item) entry.knownTo.add(tab);
    if (correction) entry.correctionKnownTo.add(tab);
    const counted = item && isCounted(item);
    const home = item ? entryIn(item).accountId : entry.postedTo;
    const sent = !item && entry.postedTo && entry.knownTo.has(tab);
    const takenOut = correction
      ? isCounted(correction)
      : entry.removed && !entry.strayed && entry.correctionKnownTo.has(tab);
    if (takenOut) check(count === 0, 'Counted though taken out:', entry);
    else if (
      (counted || (sent && !entry.unwanted)) &&
      shown.some(({id}) => id === home)
    )
      check(count === 1, 'Left out of a balance:', entry);
    if (!counted && !entry.postedTo)
      check(count === 0, 'Counted though neither pending nor posted:', entry);
  }
  check(
    [...times.values()].every(count => count === 0),
    `Nobody saved part of ${shown.map(({balance}) => balance)}`,
  );
}

/** `standing` is every entry that is neither deleted, reversed nor a reversal. */
export function checkEnd(entry: Saved, standing: Entry[]) {
  const posted = standing.filter(each => isOf(entry, each));
  const {items} = entry.device.tabs[0];
  const left = items.filter(item => isOf(entry, entryIn(item)));
  check(
    posted.length + left.filter(item => !item.stray).length <= 1,
    'In two places:',
    entry,
  );
  const amount = toFils(
    (left[0] ? entryIn(left[0]) : posted[0])?.amount ?? '0',
  );
  const stays =
    items.some(item => corrects(item, entry)) ||
    // Nothing is sent after a discarded correction, so a stray one can still land.
    (entry.unwanted && entry.strayed && Boolean(entry.replaces));
  check(stays || entry.outcomes.includes(amount), `Ended as ${amount}:`, entry);
  if (posted[0] && entry.needsPhoto)
    check(posted[0].photoKey !== null, 'Lost its photo:', entry);
  const {replaces} = entry;
  if (replaces?.postedTo && !replaces.strayed)
    check(!entry.postedTo || replaces.removed, 'Half a correction:', entry);
}

/** All that is left has been refused, or waits for something that is left. */
export function checkRest({tabs: [{items}]}: Device) {
  for (const item of items)
    check(
      item.state === 'parked'
        ? Boolean(item.lastError)
        : items.some(other => needsOf(item).includes(other.id)),
      `Neither sent nor parked: ${JSON.stringify(item)}`,
    );
}
