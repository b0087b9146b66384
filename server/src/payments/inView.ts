import {
  toAmount,
  UNPAID_ENDINGS,
  type accountPaymentFields,
  type ShopPayment,
} from '@credit-book/core';
import {sql} from 'kysely';
import type * as z from 'zod';
import type {Runtime} from '../runtime';
import type {Queryable, Transaction} from '../db/database';
import {query} from '../db/query';
import type {PaymentRow} from '../db/schema';

// The payments that an account shows: those that may still go through, and endings not yet seen.

type PaymentFields = z.infer<z.ZodObject<typeof accountPaymentFields>>;

/** A literal, so that the partial index is used. */
const SHOWN = sql.lit(1 as const);

const shownAt = query((db, p: {accountIds: string[]}, {oneOf}) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where(oneOf('accountId', p.accountIds))
    .where('inView', '=', SHOWN)
    .orderBy('createdAt', 'desc')
    .orderBy('id'),
);

const hideEnding = query((db, p: {id: string}) =>
  db
    .updateTable('payments')
    .set({inView: 0})
    .where('id', '=', p.id)
    .where('askAt', 'is', null),
);

const hideFailures = query((db, p: {accountId: string}) =>
  db
    .updateTable('payments')
    .set({inView: 0})
    .where('accountId', '=', p.accountId)
    .where('inView', '=', SHOWN)
    .where('stage', 'in', UNPAID_ENDINGS),
);

export async function unsettledOf(
  db: Queryable,
  accountId: string,
): Promise<PaymentRow[]> {
  const shown = await db.all(shownAt, {accountIds: [accountId]});
  return shown.filter(({askAt}) => askAt !== null);
}

/** Of a payment by the account's former customer, only that it may still change the balance. */
function shownTo(userId: string, row: PaymentRow): ShopPayment[] {
  const own = row.payerId === userId;
  if (!own && row.askAt === null) return [];
  return [
    {
      id: row.id,
      amount: toAmount(row.amount),
      mode: row.mode,
      stage: own ? row.stage : 'pending',
      resumable: own && row.formUrl !== null,
    },
  ];
}

/** One statement for a customer's whole list. */
export async function paymentsInView(
  db: Queryable,
  userId: string,
  accountIds: string[],
): Promise<(accountId: string) => PaymentFields> {
  const rows = await db.all(shownAt, {accountIds});
  return accountId => {
    const payments = rows
      .filter(row => row.accountId === accountId)
      .flatMap(row => shownTo(userId, row));
    const open = payments.find(({stage}) => stage === 'open');
    return {
      payments,
      openPayment: open ? {id: open.id, amount: open.amount} : null,
    };
  };
}

/** A payment that has not ended stays in view. */
export function dismissEnding(
  runtime: Runtime,
  {id, payerId, storeId, accountId}: PaymentRow,
): Promise<void> {
  return runtime.db.transaction(async tx => {
    if (await tx.run(hideEnding, {id}))
      runtime.events.tell(tx, [payerId], {storeId, accountId});
  });
}

/** A new try takes the place of those that took no money. */
export async function dropFailedEndings(
  tx: Transaction,
  accountId: string,
): Promise<void> {
  await tx.run(hideFailures, {accountId});
}
