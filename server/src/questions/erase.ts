import {sql} from 'kysely';
import type {Transaction} from '../db/database';
import {fromJson, toJson} from '../db/json';
import {query} from '../db/query';
import type {EntryRow} from '../db/schema';
import {QUESTION_COLUMNS} from './settle';

const questionedIn = query((db, p: {ids: string[]}, {oneOf}) =>
  db
    .selectFrom('entries')
    .selectAll()
    .where(oneOf('accountId', p.ids))
    .where('question', 'is not', null),
);

const questionedBy = query((db, p: {userId: string}) =>
  db.selectFrom('entries').selectAll().where('askedBy', '=', p.userId),
);

const countOneLess = query((db, p: {accountId: string}) =>
  db
    .updateTable('accounts')
    .set({openQuestions: sql`"openQuestions" - 1`})
    .where('id', '=', p.accountId),
);

/** A settled question keeps its outcome. An open one is withdrawn, since nothing is left to answer. */
async function erase(tx: Transaction, entries: EntryRow[]): Promise<void> {
  for (const entry of entries) {
    if (entry.openSince !== null) await tx.run(countOneLess, entry);
  }
  await tx.updateAll(
    'entries',
    QUESTION_COLUMNS,
    entries.map(entry => ({
      ...entry,
      question:
        entry.question !== null && entry.openSince === null
          ? toJson({...fromJson(entry.question), text: '', answer: null})
          : null,
      askedBy: null,
      openSince: null,
    })),
  );
}

/** The accounts must be locked, and not be saved again afterwards. */
export async function eraseQuestionsIn(
  tx: Transaction,
  accountIds: string[],
): Promise<void> {
  await erase(tx, await tx.all(questionedIn, {ids: accountIds}));
}

/** Their own words go from a ledger that has become someone else's too. The same holds of its account. */
export async function eraseQuestionsBy(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await erase(tx, await tx.all(questionedBy, {userId}));
}
