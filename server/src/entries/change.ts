import {
  signedAmount,
  toFils,
  type EntryChange,
  type Posting,
} from '@credit-book/core';
import {permit, type Caller} from '../access/permit';
import {
  currentView,
  lockAccount,
  revise,
  saveAccounts,
  type StoreAccount,
} from '../accounts/storeAccount';
import {entryNews} from '../accounts/news';
import {takeIn} from '../accounts/standing';
import type {Runtime} from '../runtime';
import type {Transaction} from '../db/database';
import {flag, type EntryRow} from '../db/schema';
import {Refusal, requireCurrent} from '../errors';
import {holdersOf, requireUsable} from '../media/holders';
import {checkBalance, confirmedOverLimit} from './checks';
import {entriesByIds} from './lists';
import {entryView} from './view';

/** An entry changes only under its ledger's lock, so it is read again once that is held. */
async function lockEntry(
  runtime: Runtime,
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<{entry: EntryRow; account: StoreAccount}> {
  const found = await tx.first(entriesByIds, {ids: [id]});
  const account = permit(
    {...caller, action: 'entry.read'},
    found && (await lockAccount(runtime, tx, found.accountId)),
  );
  const entry = await tx.first(entriesByIds, {ids: [id]});
  if (!entry) throw new Refusal('not_found');
  return {entry, account};
}

function requireChangeable(
  runtime: Runtime,
  caller: Caller,
  account: StoreAccount,
  entry: EntryRow,
): void {
  permit(caller, account, {
    entry: entryView(entry),
    userId: caller.userId,
    now: runtime.now(),
  });
}

async function saveChange(
  runtime: Runtime,
  tx: Transaction,
  account: StoreAccount,
  before: EntryRow,
  entry: EntryRow,
): Promise<Posting> {
  const amount = (entry.deletedAt === null ? entry.amount : 0) - before.amount;
  const change = {day: entry.day, type: entry.type, amount};
  checkBalance(account.balance + signedAmount(change));
  await tx.updateAll(
    'entries',
    ['amount', 'note', 'photoKey', 'overLimit', 'edits', 'deletedAt'],
    [entry],
  );
  if (amount !== 0) await takeIn(tx, account, [change]);
  revise(account, entryNews(entry, before));
  await saveAccounts(runtime, tx, [account]);
  return {entry: entryView(entry), account: currentView(runtime, account)};
}

export function editEntry(
  runtime: Runtime,
  caller: Caller,
  id: string,
  change: EntryChange,
): Promise<Posting> {
  return runtime.db.transaction(async tx => {
    const {entry: before, account} = await lockEntry(runtime, tx, caller, id);
    if (before.deletedAt !== null) throw new Refusal('not_found');
    requireChangeable(runtime, caller, account, before);
    requireCurrent(change.ifCurrent, account.revision);

    const amount = change.amount ? toFils(change.amount) : before.amount;
    const {note = before.note, photoKey = before.photoKey} =
      account.customerDeleted ? before : change;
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
      // A named revision is spent all the same, since an earlier try may still arrive.
      if (change.ifCurrent !== undefined) {
        revise(account);
        await saveAccounts(runtime, tx, [account]);
      }
      return {entry: entryView(before), account: currentView(runtime, account)};
    }
    if (photoKey && photoKey !== before.photoKey) {
      requireUsable(await holdersOf(tx, [photoKey]), photoKey, caller.userId);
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
        replacedAt: runtime.now(),
      },
    ]);
    return saveChange(runtime, tx, account, before, entry);
  });
}

/** The row stays, so that its values are kept and a retry of its id revives nothing. */
export function deleteEntry(
  runtime: Runtime,
  caller: Caller,
  id: string,
): Promise<Posting> {
  return runtime.db.transaction(async tx => {
    const {entry, account} = await lockEntry(runtime, tx, caller, id);
    if (entry.deletedAt !== null) {
      permit({...caller, action: 'entry.readDeleted'}, account);
      return {entry: entryView(entry), account: currentView(runtime, account)};
    }
    requireChangeable(runtime, caller, account, entry);
    return saveChange(runtime, tx, account, entry, {
      ...entry,
      deletedAt: runtime.now(),
    });
  });
}
