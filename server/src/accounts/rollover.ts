import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Day} from '@credit-book/core';
import {sql} from 'kysely';
import type {Runtime} from '../runtime';
import {query} from '../db/query';
import {lockAccounts} from './storeAccount';
import {dayAt, STANDING_COLUMNS} from './standing';

const STORES_AT_ONCE = 500;
const ACCOUNTS_AT_ONCE = 200;

// The accounts' own days say what is left to do, since a wrong clock can move any one of them.
const openStoresAfter = query((db, p: {after: string}) =>
  db
    .selectFrom('stores')
    .select(['id', 'timeZone', 'formerZones', 'closedAt'])
    .select(({selectFrom, fn}) => {
      const accounts = selectFrom('accounts').whereRef(
        'storeId',
        '=',
        'stores.id',
      );
      return [
        accounts.select(fn.min<Day>(sql.ref('asOf')).as('day')).as('earliest'),
        accounts.select(fn.max<Day>(sql.ref('asOf')).as('day')).as('latest'),
      ];
    })
    .where('id', '>', p.after)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .limit(STORES_AT_ONCE),
);

const accountsOfOtherDays = query((db, p: {storeId: string; today: Day}) =>
  db
    .selectFrom('accounts')
    .select('id')
    .where('storeId', '=', p.storeId)
    .where('asOf', '<>', p.today),
);

async function rollStore(
  runtime: Runtime,
  storeId: string,
  today: Day,
): Promise<void> {
  const stale = await runtime.db.all(accountsOfOtherDays, {storeId, today});
  while (stale.length > 0) {
    const ids = stale.splice(0, ACCOUNTS_AT_ONCE).map(({id}) => id);
    await runtime.db.transaction(async tx =>
      tx.updateAll(
        'accounts',
        STANDING_COLUMNS,
        await lockAccounts(runtime, tx, ids),
      ),
    );
    await letRequestsIn();
  }
}

/** Stores each account's figures for its store's today. A second run changes nothing. */
export async function rollAccounts(
  runtime: Runtime,
  stopping: AbortSignal,
): Promise<void> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const cursor: {after: string} = {after};
    const stores = await runtime.db.all(openStoresAfter, cursor);
    for (const store of stores) {
      if (stopping.aborted) return;
      const today = dayAt(store, runtime.now());
      if ([store.earliest, store.latest].some(day => day && day !== today)) {
        await rollStore(runtime, store.id, today);
      }
    }
    after = stores[STORES_AT_ONCE - 1]?.id;
    await letRequestsIn();
  }
}
