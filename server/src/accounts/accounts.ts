import {randomUUID} from 'node:crypto';
import {
  HOMELANDS,
  orBlank,
  phoneField,
  toFils,
  type Account,
  type AccountChange,
  type AccountRequest,
  type accountsQuery,
  type AccountStatus,
  type Currency,
  type Page,
} from '@credit-book/core';
import {sql} from 'kysely';
import * as z from 'zod';
import {ownStoreId, permit, type Caller} from '../access/permit';
import {toJson} from '../db/json';
import type {Runtime} from '../runtime';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {AccountRow, StoreRow} from '../db/schema';
import {Refusal, requireCurrent} from '../errors';
import {pageFrom, readCursor} from '../http/paging';
import {readField} from '../http/validation';
import {holdStore, readStore} from '../stores/stores';
import {shareSetback} from './clockJumps';
import {
  accountView,
  currentView,
  lockAccount,
  readStoreAccount,
  revise,
  saveAccounts,
} from './storeAccount';
import {termsNews} from './news';
import {changeDueDay, dayAt, openingFigures} from './standing';

export interface Outcome {
  account: Account;
  created: boolean;
}

const cursorKey = z.tuple([z.int(), z.guid()]);

const accountsAfter = query(
  (
    db,
    p: {
      storeId: string;
      status: AccountStatus;
      createdAt: number;
      id: string;
      limit: number;
    },
  ) =>
    db
      .selectFrom('accounts')
      .selectAll()
      .where('storeId', '=', p.storeId)
      .where('status', '=', p.status)
      .where(sql<boolean>`("createdAt", id) > (${p.createdAt}, ${p.id})`)
      .orderBy('createdAt')
      .orderBy('id')
      .limit(p.limit),
);

function customerPhone(
  typed: string | null | undefined,
  currency: Currency,
): string | null {
  const field = orBlank(phoneField(HOMELANDS[currency].country));
  return readField('phone', field, typed ?? '');
}

export async function listAccounts(
  runtime: Runtime,
  caller: Caller,
  {status, cursor, limit}: z.output<typeof accountsQuery>,
): Promise<Page<Account>> {
  const store = await readStore(runtime.db, ownStoreId(caller));
  const [createdAt, id] = readCursor(cursorKey, cursor) ?? [0, ''];
  const rows = await runtime.db.all(accountsAfter, {
    storeId: store.id,
    status,
    createdAt,
    id,
    limit: limit + 1,
  });
  const now = runtime.now();
  return pageFrom(
    rows,
    limit,
    row => accountView(row, store, now),
    row => [row.createdAt, row.id],
  );
}

/** On the store's default terms, and for nobody in particular, unless `given` says otherwise. */
export async function openAccount(
  runtime: Runtime,
  tx: Transaction,
  store: StoreRow,
  given: Partial<AccountRow> & {name: string},
): Promise<Account> {
  const now = runtime.now();
  const account: AccountRow = {
    id: randomUUID(),
    storeId: store.id,
    customerUserId: null,
    customerDeleted: 0,
    phone: null,
    nameFromUserId: null,
    phoneFromUserId: null,
    creditLimit: store.defaultCreditLimit,
    status: 'active',
    archivedAt: null,
    news: toJson([]),
    writtenOff: 0,
    openQuestions: 0,
    latestAt: 0,
    revision: 1,
    createdAt: now,
    ...openingFigures(given.dueDay ?? store.defaultDueDay, dayAt(store, now)),
    ...given,
  };
  await tx.insertAll('accounts', [account]);
  await shareSetback(tx, account);
  runtime.events.accountChanged(tx, {...account, ownerId: store.ownerId});
  return accountView(account, store, now);
}

export function addAccount(
  runtime: Runtime,
  caller: Caller,
  {id = randomUUID(), name, phone, creditLimit, dueDay}: AccountRequest,
): Promise<Outcome> {
  return runtime.db.transaction(async tx => {
    const store = permit(caller, await holdStore(tx, ownStoreId(caller)));
    const known = await readStoreAccount(tx, id);
    if (known?.storeId === store.id) {
      return {account: currentView(runtime, known), created: false};
    }
    if (known) throw new Refusal('id_reused');
    const account = await openAccount(runtime, tx, store, {
      id,
      name,
      phone: customerPhone(phone, store.currency),
      creditLimit: toFils(creditLimit),
      dueDay,
    });
    return {account, created: true};
  });
}

const SETTINGS_COLUMNS = [
  'name',
  'nameFromUserId',
  'phone',
  'phoneFromUserId',
  'creditLimit',
  'dueDay',
  'dueTerms',
  'status',
  'archivedAt',
] as const;

export function changeAccount(
  runtime: Runtime,
  caller: Caller,
  id: string,
  change: AccountChange,
): Promise<Account> {
  return runtime.db.transaction(async tx => {
    const before = permit(caller, await lockAccount(runtime, tx, id));
    requireCurrent(change.ifCurrent, before.revision);
    const {
      name = before.name,
      dueDay = before.dueDay,
      status = before.status,
    } = change;
    const phone =
      change.phone === undefined
        ? before.phone
        : customerPhone(change.phone, before.currency);
    if (before.customerDeleted && (name !== before.name || phone)) {
      throw new Refusal('customer_deleted');
    }

    const account = {...before, name, phone, status};
    if (name !== before.name) account.nameFromUserId = null;
    if (phone !== before.phone) account.phoneFromUserId = null;
    if (change.creditLimit) account.creditLimit = toFils(change.creditLimit);
    if (dueDay !== before.dueDay) changeDueDay(account, dueDay);
    if (status !== before.status) {
      account.archivedAt = status === 'archived' ? runtime.now() : null;
    }
    // A named revision is spent even if nothing changed, since an earlier try may still arrive.
    if (
      change.ifCurrent !== undefined ||
      SETTINGS_COLUMNS.some(column => account[column] !== before[column])
    ) {
      revise(account, termsNews(account, before));
      await saveAccounts(runtime, tx, [account], SETTINGS_COLUMNS);
    }
    return currentView(runtime, account);
  });
}
