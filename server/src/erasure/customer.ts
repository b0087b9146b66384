import {DELETED_CUSTOMER, foldText} from '@credit-book/core';
import {
  lockLedgers,
  revise,
  saveLedgers,
  type Ledger,
} from '../accounts/ledger';
import {NAMELESS, phoneAtStore} from '../accounts/linking';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {query} from '../db/query';
import type {AccountRow, UserRow} from '../db/schema';
import {dropUnused} from '../media/media';
import {blankLedgers, deleteLedgers} from './ledgers';

export const PERSON_COLUMNS = [
  'name',
  'nameFromUserId',
  'phone',
  'phoneFromUserId',
] as const;

// A union, so that each column's own index is used.
const accountsNaming = query((db, p: {userId: string}) => {
  const by = (column: keyof AccountRow) =>
    db.selectFrom('accounts').select('id').where(column, '=', p.userId);
  return by('customerUserId').union([
    by('nameFromUserId'),
    by('phoneFromUserId'),
    db
      .selectFrom('formerLinks')
      .select('accountId as id')
      .where('userId', '=', p.userId),
  ]);
});

const forgetFormerLinks = query((db, p: {userId: string}) =>
  db
    .deleteFrom('formerLinks')
    .where('userId', '=', p.userId)
    .returning('accountId'),
);

const displayNameOf = query((db, p: {id: string}) =>
  db.selectFrom('users').select('displayName').where('id', '=', p.id),
);

const forgetPayer = query((db, p: {userId: string}) =>
  db
    .updateTable('payments')
    .set({payerId: null})
    .where('payerId', '=', p.userId)
    .returning('id'),
);

const forgetCardEntries = query((db, p: {ids: string[]}, {oneOf}) =>
  db
    .updateTable('entries')
    .set({createdBy: null})
    .where(oneOf('paymentId', p.ids)),
);

/** Copied from their profile, or typed as it stands there. */
function carriesProfile(ledger: Ledger, user: UserRow): boolean {
  const phone = phoneAtStore(user, ledger.currency);
  const name = foldText(user.displayName);
  return (
    [ledger.nameFromUserId, ledger.phoneFromUserId].includes(user.id) ||
    (phone !== null && phone === ledger.phone) ||
    (name !== '' && name === foldText(ledger.name))
  );
}

/** A scan can be a mistake, so having been linked last is not enough. A closed shop's ledgers carry no names. */
function isTheirs(ledger: Ledger, user: UserRow, linkedLast: boolean): boolean {
  if (ledger.customerUserId) return ledger.customerUserId === user.id;
  return (
    linkedLast && (ledger.closedAt !== null || carriesProfile(ledger, user))
  );
}

function anonymise(ledger: Ledger): void {
  Object.assign(ledger, {
    customerUserId: null,
    customerDeleted: 1,
    name: DELETED_CUSTOMER,
    nameFromUserId: null,
    phone: null,
    phoneFromUserId: null,
    news: '[]',
  } satisfies Partial<Ledger>);
}

/** From an account that has become someone else's. */
async function removeCopies(
  tx: Transaction,
  ledger: Ledger,
  userId: string,
): Promise<void> {
  if (ledger.phoneFromUserId === userId) {
    ledger.phone = null;
    ledger.phoneFromUserId = null;
  }
  if (ledger.nameFromUserId === userId) {
    // Someone who has left is not named: the shop may no longer read their profile.
    const id = ledger.customerUserId;
    const holder = id ? await tx.first(displayNameOf, {id}) : undefined;
    ledger.name = holder?.displayName || NAMELESS;
    ledger.nameFromUserId = id;
  }
}

/** Takes a person out of every shop's book. No figure changes, and an open payment is still credited. */
export async function forgetCustomer(
  book: Book,
  tx: Transaction,
  user: UserRow,
): Promise<void> {
  const userId = user.id;
  const named = await tx.all(accountsNaming, {userId});
  const ledgers = await lockLedgers(
    book,
    tx,
    named.map(({id}) => id),
  );
  const left = await tx.all(forgetFormerLinks, {userId});
  const leftIds = new Set(left.map(({accountId}) => accountId));
  const theirs = ledgers.filter(ledger =>
    isTheirs(ledger, user, leftIds.has(ledger.id)),
  );
  for (const ledger of ledgers) {
    if (theirs.includes(ledger)) anonymise(ledger);
    else await removeCopies(tx, ledger, userId);
    revise(ledger);
  }
  await saveLedgers(book, tx, ledgers, [
    ...PERSON_COLUMNS,
    'customerUserId',
    'customerDeleted',
  ]);
  await dropUnused(tx, await blankLedgers(tx, theirs));
  // A closed shop's ledger was kept for them alone.
  await deleteLedgers(
    tx,
    theirs.filter(({closedAt}) => closedAt !== null),
  );

  // Payments first: this waits for a capture under way, whose entry is then seen.
  const payments = await tx.all(forgetPayer, {userId});
  await tx.run(forgetCardEntries, {ids: payments.map(({id}) => id)});
}
