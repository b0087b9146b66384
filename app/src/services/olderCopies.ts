import {
  kindOf,
  methodOf,
  toAmount,
  type Account,
  type Entry,
  type ShopAccount,
} from '@credit-book/core';
import type {PersistedQuery} from '@tanstack/query-persist-client-core';
import type {EntryPages} from './queries/entryPages';

/** Raise this when a saved reply's shape changes, and say below what becomes of the copies before it. */
export const SHAPE = '2';

/** The day's totals stay out, since they are not known. */
const account = <Saved extends Account>(saved: Saved): Saved =>
  Object.assign(
    {writtenOff: toAmount(0), openQuestions: 0, lastEntryAt: null},
    saved,
  );

/** It stays without a `balanceAfter`, which is not known. */
const entry = (saved: Entry): Entry => ({
  ...saved,
  kind: kindOf(saved),
  method: methodOf(saved),
  reversesId: null,
  reversedKind: null,
  reversedById: null,
  replacesId: null,
  replacedById: null,
  moved: false,
  question: null,
  dayChosen: false,
});

const shop = (saved: ShopAccount): ShopAccount => ({
  ...Object.assign({changes: [], payments: []}, account(saved)),
  lastEntry: saved.lastEntry && entry(saved.lastEntry),
});

const entries = ({pages}: EntryPages<Entry>): EntryPages<Entry> => ({
  pages: pages.map(page => ({...page, items: page.items.map(entry)})),
});

/** By the first word of a query's key. */
const FROM_SHAPE_1: Record<string, (data: never) => unknown> = {
  customers: (list: Account[]) => list.map(account),
  shops: (list: ShopAccount[]) => list.map(shop),
  account: entries,
  history: entries,
};

/** A saved copy as today's code reads it, or null if it has to be fetched again. */
export function inTodaysShape(copy: PersistedQuery): PersistedQuery | null {
  if (copy.buster === SHAPE) return copy;
  if (copy.buster !== '1') return null;
  const upgrade = FROM_SHAPE_1[String(copy.queryKey[0])];
  const data = upgrade ? upgrade(copy.state.data as never) : copy.state.data;
  return {...copy, buster: SHAPE, state: {...copy.state, data}};
}
