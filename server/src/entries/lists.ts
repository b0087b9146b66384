import {
  dayField,
  toAmount,
  type Day,
  type Entry,
  type EntryDetail,
  type EntryType,
  type HistoryEntry,
  type historyQuery,
  type Page,
  type pageQuery,
} from '@credit-book/core';
import {sql} from 'kysely';
import * as z from 'zod';
import {ownStoreId, permit, type Caller} from '../access/permit';
import {partiesFinder} from '../accounts/storeAccount';
import type {Runtime} from '../runtime';
import {ifGiven, query} from '../db/query';
import type {EntryRow, Flag} from '../db/schema';
import {isoOf} from '../iso';
import {pageFrom, readCursor} from '../http/paging';
import {entryView, entryViewWith} from './view';

const END_OF_TIME = Number.MAX_SAFE_INTEGER;
const ledgerKey = z.tuple([z.int(), z.int32()]);
const historyKey = z.tuple([dayField, z.int(), z.int32(), z.guid()]);

interface Before {
  occurredAt: number;
  position: number;
  limit: number;
}

export const entriesByIds = query((db, p: {ids: string[]}, {oneOf}) =>
  db.selectFrom('entries').selectAll().where(oneOf('id', p.ids)),
);

// Fetching values is the largest cost of a page, so those that all its rows share are left out.
const ledgerPage = query((db, p: Before & {accountId: string}) =>
  db
    .selectFrom('entries')
    .select([
      'id',
      'position',
      'type',
      'amount',
      'note',
      'photoKey',
      'paymentId',
      'createdBy',
      'overLimit',
      'isTest',
      'edits',
      'day',
      'occurredAt',
      'createdAt',
    ])
    .where('accountId', '=', p.accountId)
    .where(
      sql<boolean>`("occurredAt", "position") < (${p.occurredAt}, ${p.position})`,
    )
    .where('deletedAt', 'is', null)
    .orderBy('occurredAt', 'desc')
    .orderBy('position', 'desc')
    .limit(p.limit),
);

// A store's day never falls as time goes on, so leading with it keeps the order.
const historyPage = query(
  (
    db,
    p: Before & {
      storeId: string;
      type?: EntryType;
      from?: Day;
      day: Day;
      id: string;
    },
  ) =>
    db
      .selectFrom(
        db
          .selectFrom('entries')
          .selectAll()
          .where('storeId', '=', p.storeId)
          .$call(ifGiven(p.from, (rows, from) => rows.where('day', '>=', from)))
          .where(
            sql<boolean>`("day", "occurredAt", "position", id) < (${p.day}, ${p.occurredAt}, ${p.position}, ${p.id})`,
          )
          .$call(ifGiven(p.type, (rows, type) => rows.where('type', '=', type)))
          .where('deletedAt', 'is', null)
          .orderBy(sql`"day" desc, "occurredAt" desc, "position" desc, id desc`)
          .limit(p.limit)
          .as('page'),
      )
      .innerJoin('accounts', 'accounts.id', 'page.accountId')
      .selectAll('page')
      .select(['name as customerName', 'customerDeleted'])
      .orderBy(
        sql`"day" desc, "occurredAt" desc, "position" desc, page.id desc`,
      ),
);

const detailById = query((db, p: {id: string}) =>
  db
    .selectFrom('entries')
    .innerJoin('accounts', 'accounts.id', 'entries.accountId')
    .innerJoin('stores', 'stores.id', 'entries.storeId')
    .selectAll('entries')
    .select([
      'accounts.name as customerName',
      'customerDeleted',
      'customerUserId',
      'ownerId',
    ])
    .where('entries.id', '=', p.id)
    .where('deletedAt', 'is', null),
);

const revisionsOf = query((db, p: {id: string}) =>
  db
    .selectFrom('entryRevisions')
    .selectAll()
    .where('entryId', '=', p.id)
    .orderBy('edit', 'desc'),
);

function historyView(
  row: EntryRow & {customerName: string; customerDeleted: Flag},
): HistoryEntry {
  return Object.assign(entryView(row), {
    customerName: row.customerName,
    customerDeleted: row.customerDeleted === 1,
  });
}

export async function listLedger(
  runtime: Runtime,
  caller: Caller,
  accountId: string,
  {cursor, limit}: z.output<typeof pageQuery>,
): Promise<Page<Entry>> {
  const {storeId} = permit(caller, await partiesFinder(runtime.db)(accountId));
  const [occurredAt, position] = readCursor(ledgerKey, cursor) ?? [
    END_OF_TIME,
    0,
  ];
  const rows = await runtime.db.all(ledgerPage, {
    accountId,
    occurredAt,
    position,
    limit: limit + 1,
  });
  const shared = {accountId, storeId, deletedAt: null};
  return pageFrom(
    rows,
    limit,
    row => entryViewWith(shared, row),
    row => [row.occurredAt, row.position],
  );
}

export async function listHistory(
  runtime: Runtime,
  caller: Caller,
  {type, from, to = '9999-12-31', cursor, limit}: z.output<typeof historyQuery>,
): Promise<Page<HistoryEntry>> {
  const key = readCursor(historyKey, cursor);
  const [day, occurredAt, position, id] =
    key && key[0] <= to ? key : [to, END_OF_TIME, 0, ''];
  const rows = await runtime.db.all(historyPage, {
    storeId: ownStoreId(caller),
    type,
    from,
    day,
    occurredAt,
    position,
    id,
    limit: limit + 1,
  });
  return pageFrom(rows, limit, historyView, row => [
    row.day,
    row.occurredAt,
    row.position,
    row.id,
  ]);
}

export async function readEntry(
  runtime: Runtime,
  caller: Caller,
  id: string,
): Promise<EntryDetail> {
  const row = permit(caller, await runtime.db.first(detailById, {id}));
  const revisions = await runtime.db.all(revisionsOf, {id});
  return {
    ...historyView(row),
    revisions: revisions.map(({amount, note, replacedAt}) => ({
      amount: toAmount(amount),
      note,
      replacedAt: isoOf(replacedAt),
    })),
  };
}
