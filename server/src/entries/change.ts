import {
  entryLock,
  signedAmount,
  toFils,
  type EntryChange,
  type Posting,
} from '@credit-book/core';
import {permit, type Caller} from '../access';
import {
  ledgerView,
  lockLedger,
  revise,
  saveLedgers,
  type Ledger,
} from '../accounts/ledger';
import {entryNews} from '../accounts/news';
import {takeIn} from '../accounts/standing';
import type {Book} from '../book';
import type {Transaction} from '../db/database';
import {flag, type EntryRow} from '../db/schema';
import {Refusal} from '../errors';
import {requireUpload, uploadersOf} from '../media/media';
import {checkBalance, confirmedOverLimit} from './checks';
import {entriesByIds} from './lists';
import {entryView} from './view';

/** An entry changes only under its ledger's lock, so it is read again once that is held. */
async function lockEntry(
  book: Book,
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<{entry: EntryRow; ledger: Ledger}> {
  const found = await tx.first(entriesByIds, {ids: [id]});
  const ledger = permit(
    'either',
    caller.userId,
    found && (await lockLedger(book, tx, found.accountId)),
  );
  const entry = await tx.first(entriesByIds, {ids: [id]});
  if (!entry) throw new Refusal('not_found');
  return {entry, ledger};
}

function requireChangeable(book: Book, caller: Caller, entry: EntryRow): void {
  const lock = entryLock(entryView(entry), caller.userId, book.now());
  if (lock) throw new Refusal(lock);
}

async function saveChange(
  book: Book,
  tx: Transaction,
  ledger: Ledger,
  before: EntryRow,
  entry: EntryRow,
): Promise<Posting> {
  const amount = (entry.deletedAt === null ? entry.amount : 0) - before.amount;
  const change = {day: entry.day, type: entry.type, amount};
  checkBalance(ledger.balance + signedAmount(change));
  await tx.updateAll(
    'entries',
    ['amount', 'note', 'photoKey', 'overLimit', 'edits', 'deletedAt'],
    [entry],
  );
  if (amount !== 0) await takeIn(tx, ledger, [change]);
  revise(ledger, entryNews(entry, before));
  await saveLedgers(book, tx, [ledger]);
  return {entry: entryView(entry), account: ledgerView(book, ledger)};
}

export function editEntry(
  book: Book,
  caller: Caller,
  id: string,
  change: EntryChange,
): Promise<Posting> {
  return book.db.transaction(async tx => {
    const {entry: before, ledger} = await lockEntry(book, tx, caller, id);
    if (before.deletedAt !== null) throw new Refusal('not_found');
    requireChangeable(book, caller, before);

    const amount = change.amount ? toFils(change.amount) : before.amount;
    const {note = before.note, photoKey = before.photoKey} =
      ledger.customerDeleted ? before : change;
    const entry = {
      ...before,
      amount,
      note: note ?? '',
      photoKey,
      edits: before.edits + 1,
    };
    if (
      amount === before.amount &&
      entry.note === before.note &&
      photoKey === before.photoKey
    ) {
      return {entry: entryView(before), account: ledgerView(book, ledger)};
    }
    if (photoKey && photoKey !== before.photoKey) {
      requireUpload(await uploadersOf(tx, [photoKey]), photoKey, caller.userId);
    }
    if (entry.type === 'charge') {
      // Only raising a charge asks.
      const confirmed = amount <= before.amount || change.overLimitConfirmed;
      entry.overLimit = flag(
        confirmedOverLimit(amount, before.available, confirmed),
      );
    }

    await tx.insertAll('entryRevisions', [
      {
        entryId: id,
        edit: entry.edits,
        amount: before.amount,
        note: before.note,
        photoKey: before.photoKey,
        replacedAt: book.now(),
      },
    ]);
    return saveChange(book, tx, ledger, before, entry);
  });
}

/** The row stays, so that its values are kept and a retry of its id revives nothing. */
export function deleteEntry(
  book: Book,
  caller: Caller,
  id: string,
): Promise<Posting> {
  return book.db.transaction(async tx => {
    const {entry, ledger} = await lockEntry(book, tx, caller, id);
    if (entry.deletedAt !== null) {
      permit('owner', caller.userId, ledger);
      return {entry: entryView(entry), account: ledgerView(book, ledger)};
    }
    requireChangeable(book, caller, entry);
    return saveChange(book, tx, ledger, entry, {
      ...entry,
      deletedAt: book.now(),
    });
  });
}
