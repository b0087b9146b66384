import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {PAGE, type NewestEntries} from '@credit-book/core';
import {ownStoreId, type Caller} from '../access/permit';
import {partiesFinder} from '../accounts/storeAccount';
import {listLedger} from '../entries/lists';
import type {Runtime} from '../runtime';

/** Leaves out any id that is not an account of the caller's store. */
export async function readNewestEntries(
  runtime: Runtime,
  caller: Caller,
  ids: readonly string[],
): Promise<NewestEntries[]> {
  const parties = await Promise.all(ids.map(partiesFinder(runtime.db)));
  const own = ids.filter(
    (_, at) => parties[at]?.storeId === ownStoreId(caller),
  );
  const reader: Caller = {...caller, action: 'account.read'};
  const ledgers: NewestEntries[] = [];
  for (const accountId of own) {
    const page = await listLedger(runtime, reader, accountId, {
      limit: PAGE.usual,
      deleted: 'show',
    });
    ledgers.push({accountId, ...page});
    await letRequestsIn();
  }
  return ledgers;
}
