import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Day} from '@credit-book/core';
import {sql} from 'kysely';
import {isTrouble, type Patience} from '../db/driver';
import {query} from '../db/query';
import type {Runtime} from '../runtime';
import {dayAt, STANDING_COLUMNS} from './standing';
import {lockAccounts} from './storeAccount';

const STORES_AT_ONCE = 500;
const ACCOUNTS_AT_ONCE = 200;

/**
 * A page of open stores, each with the earliest and latest day that its accounts stand on. A store
 * is up to date when both are today. The latest can be in the future after a wrong clock.
 */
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

/** Logs a failure so that the rest can go on. An outage would fail them all, so it ends the run. */
function passOver(
  runtime: Runtime,
  err: unknown,
  what: {storeId: string} | {accountId: string},
): void {
  if (isTrouble(err, 'outage')) throw err;
  runtime.log.error({err, ...what}, 'Figures could not be brought to today');
}

/** Locking an account rolls it to today, so all that is left is to save it. */
async function roll(
  runtime: Runtime,
  ids: string[],
  patience?: Patience,
): Promise<void> {
  await runtime.db.transaction(
    async tx =>
      tx.updateAll(
        'accounts',
        STANDING_COLUMNS,
        await lockAccounts(runtime, tx, ids),
      ),
    patience,
  );
  await letRequestsIn();
}

async function rollStore(
  runtime: Runtime,
  storeId: string,
  today: Day,
  stopping: AbortSignal,
): Promise<void> {
  const stale = await runtime.db.all(accountsOfOtherDays, {storeId, today});
  while (stale.length > 0 && !stopping.aborted) {
    const ids = stale.splice(0, ACCOUNTS_AT_ONCE).map(({id}) => id);
    try {
      await roll(runtime, ids);
    } catch (error) {
      if (isTrouble(error, 'outage')) throw error;
      // One account fails its whole batch, so try each alone. The batch has already waited for locks.
      for (const accountId of ids) {
        if (stopping.aborted) return;
        await roll(runtime, [accountId], 'brief').catch(err =>
          passOver(runtime, err, {accountId}),
        );
      }
    }
  }
}

/**
 * Brings every account's stored figures to today, in its store's time zone. A second run changes
 * nothing. A store or an account that fails is logged, and tried again by the next run.
 */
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
      try {
        const today = dayAt(store, runtime.now());
        if ([store.earliest, store.latest].some(day => day && day !== today)) {
          await rollStore(runtime, store.id, today, stopping);
        }
      } catch (err) {
        passOver(runtime, err, {storeId: store.id});
      }
    }
    after = stores[STORES_AT_ONCE - 1]?.id;
    await letRequestsIn();
  }
}
