import {withTaken, type Day, type Reported} from '@credit-book/core';
import type {Queryable} from '../db/database';
import {fromJson, toJson} from '../db/json';
import {query} from '../db/query';
import type {AccountRow} from '../db/schema';

// Each account keeps its latest day's takings beside its balance. A device adds them up, and
// since both come in one reply, it can count an unsent entry in both exactly once.

const entriesOn = query((db, p: {id: string; day: Day}) =>
  db
    .selectFrom('entries')
    .select(['day', 'type', 'kind', 'reversedKind', 'amount'])
    .where('accountId', '=', p.id)
    .where('day', '=', p.day)
    .where('isTest', '=', 0)
    .where('deletedAt', 'is', null),
);

export const noTakings = (day: Day): AccountRow['takings'] =>
  toJson({day, given: 0, collected: 0});

/** For a new entry, or with the difference as its amount for an edit or a deletion. */
export function addTakings(
  account: Pick<AccountRow, 'takings'>,
  entry: Reported & {day: Day},
): void {
  account.takings = toJson(withTaken(fromJson(account.takings), entry));
}

/** What the entries themselves give for the account's `asOf`. */
export async function recountTakings(
  db: Queryable,
  {id, asOf: day}: AccountRow,
): Promise<AccountRow['takings']> {
  const entries = await db.all(entriesOn, {id, day});
  return toJson(entries.reduce(withTaken, {day, given: 0, collected: 0}));
}
