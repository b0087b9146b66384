import {setImmediate as breathe} from 'node:timers/promises';
import {ownStoreId, type Caller} from '../access/permit';
import {Refusal} from '../errors';
import type {Runtime} from '../runtime';
import {importById, lockImport} from './records';
import {finishImport, importedAfter, isUsed} from './steps';

async function requireUnused(runtime: Runtime, id: string): Promise<void> {
  for (let after = ''; ; await breathe()) {
    const accounts = await runtime.db.all(importedAfter, {id, after});
    if (accounts.length === 0) return;
    if (accounts.some(isUsed)) throw new Refusal('import_in_use');
    after = accounts.at(-1)!.id;
  }
}

/** Removes an import's customers and their opening balances. Safe to repeat. */
export async function undoImport(
  runtime: Runtime,
  caller: Caller,
  id: string,
): Promise<void> {
  const record = await runtime.db.first(importById, {id});
  if (record?.storeId !== ownStoreId(caller)) throw new Refusal('not_found');
  if ((await finishImport(runtime, id))?.state !== 'done') return;
  await requireUnused(runtime, id);
  await runtime.db.transaction(async tx => {
    const locked = await lockImport(tx, id);
    if (locked?.state === 'done')
      await tx.updateAll('imports', ['state'], [{...locked, state: 'undoing'}]);
  });
  await finishImport(runtime, id);
}
