import type {QUESTION_OUTCOMES} from '@credit-book/core';
import type {News} from '../accounts/news';
import {fromJson, toJson} from '../db/json';
import type {AccountRow, EntryRow} from '../db/schema';
import {askedByAnother} from '../entries/view';

export const QUESTION_COLUMNS = ['question', 'askedBy', 'openSince'] as const;

/** Closes an entry's open question in place, if it has one. Returns the news of that. */
export function settleQuestion(
  account: AccountRow,
  entry: EntryRow,
  outcome: (typeof QUESTION_OUTCOMES)[number],
  answer: string | null = null,
): News[] {
  if (entry.openSince === null || entry.question === null) return [];
  entry.question = toJson({
    ...fromJson(entry.question),
    state: outcome,
    answer,
  });
  entry.openSince = null;
  account.openQuestions--;
  if (askedByAnother(entry, account.customerUserId)) return [];
  return [{kind: 'answer', entryId: entry.id, day: entry.day, outcome}];
}
