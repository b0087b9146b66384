import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {choosableDays, laterDay, toAmount} from '@credit-book/core';
import type {Kysely} from 'kysely';
import {openAccount} from '../accounts/accounts';
import {dayAt} from '../accounts/standing';
import {lockAccounts} from '../accounts/storeAccount';
import type {Transaction} from '../db/database';
import {fromJson} from '../db/json';
import {query} from '../db/query';
import type {
  ImportedAccountRow,
  ImportRecordRow,
  NewCustomer,
  StoreRow,
  Tables,
} from '../db/schema';
import {postEntries, type NewEntry} from '../entries/post';
import {deleteLedgers} from '../erasure/ledgers';
import {Refusal} from '../errors';
import {EventHub} from '../events/hub';
import type {Runtime} from '../runtime';
import {holdStore} from '../stores/stores';
import {importById, lockImport} from './records';

// SQLite has one writer, which a long list would keep from every other shop for seconds.
// So one short commit decides an import or its undoing, and short steps then carry it out.
// Whatever stops them, the rest is done at the next start or by the daily job.

export const CUSTOMERS_PER_STEP = 50;
/** A request needs several turns of the event loop, and would otherwise wait for a step at each. */
const BETWEEN_STEPS_MS = 5;

const firstParts = query((db, p: {id: string}) =>
  db
    .selectFrom('importParts')
    .selectAll()
    .where('importId', '=', p.id)
    .orderBy('part')
    .limit(1),
);

const deletePart = query((db, p: {importId: string; part: number}) =>
  db
    .deleteFrom('importParts')
    .where('importId', '=', p.importId)
    .where('part', '=', p.part),
);

const accountsAfter = (db: Kysely<Tables>, p: {id: string; after: string}) =>
  db
    .selectFrom('importedAccounts as imported')
    .innerJoin('accounts', 'accounts.id', 'imported.accountId')
    .where('importId', '=', p.id)
    .where('imported.accountId', '>', p.after)
    .select(eb => [
      'accounts.id',
      'customerUserId',
      'customerDeleted',
      eb
        .selectFrom('entries')
        .select('entries.id')
        .whereRef('entries.accountId', '=', 'accounts.id')
        .where(inner =>
          inner('openingId', 'is', null).or(
            'entries.id',
            '<>',
            inner.ref('openingId'),
          ),
        )
        .limit(1)
        .as('laterEntryId'),
    ])
    .orderBy('imported.accountId')
    .limit(CUSTOMERS_PER_STEP);

export const importedAfter = query(accountsAfter);

export const isUsed = (account: {
  customerUserId: string | null;
  customerDeleted: number;
  laterEntryId: string | null;
}): boolean =>
  Boolean(
    account.customerUserId ?? account.laterEntryId ?? account.customerDeleted,
  );

const release = query((db, p: {ids: string[]}, {oneOf}) =>
  db.deleteFrom('importedAccounts').where(oneOf('accountId', p.ids)),
);

const unfinished = query(db =>
  db
    .selectFrom('imports')
    .select('id')
    .where('state', 'in', ['adding', 'undoing']),
);

async function addCustomers(
  runtime: Runtime,
  tx: Transaction,
  store: StoreRow,
  importId: string,
  customers: NewCustomer[],
): Promise<void> {
  // Devices hear of the whole import once, and not of each account.
  const quiet = {...runtime, events: new EventHub()};
  const days = choosableDays(dayAt(store, runtime.now()));
  const imported: ImportedAccountRow[] = [];
  const openings: NewEntry[] = [];
  for (const {balance, since, creditLimit, dueDay, ...who} of customers) {
    const {id: accountId} = await openAccount(quiet, tx, store, {
      ...who,
      creditLimit: creditLimit ?? store.defaultCreditLimit,
      dueDay: dueDay ?? store.defaultDueDay,
    });
    const openingId = balance === 0 ? null : randomUUID();
    imported.push({accountId, importId, openingId});
    if (!openingId) continue;
    openings.push({
      id: openingId,
      accountId,
      type: balance > 0 ? 'charge' : 'payment',
      kind: 'opening',
      amount: toAmount(Math.abs(balance)),
      // The date was good when it was accepted, but the clock has moved since.
      day: since && since < days.to ? laterDay(since, days.from) : undefined,
      createdBy: store.ownerId,
    });
  }
  await tx.insertAll('importedAccounts', imported);
  for (const outcome of await postEntries(quiet, tx, openings)) {
    if (outcome instanceof Refusal) throw outcome;
  }
}

async function addPart(
  runtime: Runtime,
  tx: Transaction,
  store: StoreRow,
  record: ImportRecordRow,
): Promise<void> {
  const part = await tx.first(firstParts, record);
  if (part) {
    const customers = fromJson(part.customers);
    await addCustomers(runtime, tx, store, record.id, customers);
    await tx.run(deletePart, part);
    record.added += customers.length;
  }
  if (record.added === record.created || !part) record.state = 'done';
}

/** A ledger that was used after the undoing was decided is kept. */
async function removePart(
  runtime: Runtime,
  tx: Transaction,
  record: ImportRecordRow,
): Promise<void> {
  const first = {id: record.id, after: ''};
  const ids = (await tx.all(importedAfter, first)).map(({id}) => id);
  await lockAccounts(runtime, tx, ids);
  const locked = await tx.all(importedAfter, first);
  await deleteLedgers(
    tx,
    locked.filter(account => ids.includes(account.id) && !isUsed(account)),
  );
  await tx.run(release, {ids});
  if (ids.length < CUSTOMERS_PER_STEP) record.state = 'undone';
}

const isUnderWay = (record: ImportRecordRow | undefined): boolean =>
  record?.state === 'adding' || record?.state === 'undoing';

/** Gives the import as the step leaves it, or nothing if its shop has been deleted. */
export async function takeStep(
  runtime: Runtime,
  tx: Transaction,
  {id, storeId}: ImportRecordRow,
): Promise<ImportRecordRow | undefined> {
  const store = await holdStore(tx, storeId);
  const record = await lockImport(tx, id);
  if (!record || !isUnderWay(record)) return record;
  if (record.state === 'adding') await addPart(runtime, tx, store, record);
  else await removePart(runtime, tx, record);
  await tx.updateAll('imports', ['state', 'added'], [record]);
  if (!isUnderWay(record)) runtime.events.tellStore(tx, store, {storeId});
  return record;
}

/** Takes the steps that are left. */
export async function finishImport(
  runtime: Runtime,
  id: string,
): Promise<ImportRecordRow | undefined> {
  let record = await runtime.db.first(importById, {id});
  await runtime.jobs.run(async stopping => {
    while (record && isUnderWay(record)) {
      if (stopping.aborted) throw new Refusal('unavailable');
      const before = record;
      record = await runtime.db.transaction(tx =>
        takeStep(runtime, tx, before),
      );
      await pause(BETWEEN_STEPS_MS);
    }
  });
  return record;
}

/** One that fails is logged, and left for the next run. */
export async function finishImports(runtime: Runtime): Promise<void> {
  for (const {id} of await runtime.db.all(unfinished, undefined)) {
    await finishImport(runtime, id).catch(err =>
      runtime.log.error({err}, 'An import could not be finished'),
    );
  }
}
