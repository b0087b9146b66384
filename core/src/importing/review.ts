import type {ImportRow} from '../api/imports';
import {foldText} from '../text/search';
import {
  customerKey,
  hasProblem,
  importTotals,
  markDuplicates,
  rowKey,
} from './matches';

interface Known {
  name: string;
  phone: string | null;
}

export interface ReviewedRow {
  row: ImportRow;
  state: 'problem' | 'existing' | 'skipped' | 'new';
  /** For a new one: a customer who has only its name or only its phone. */
  like?: Known;
}

export interface Review extends ReturnType<typeof importTotals> {
  /** Those that need a look come first. */
  rows: ReviewedRow[];
  counts: Record<ReviewedRow['state'], number>;
  /** With those who seem to be customers already, since the server has the last word on that. */
  toSend: ImportRow[];
}

/** What adding a list would do to a book, once the lines in `skipped` are left out. */
export function reviewList(
  list: readonly ImportRow[],
  skipped: ReadonlySet<number>,
  book: readonly Known[],
): Review {
  const keys = new Set(book.map(customerKey));
  const byName = new Map(book.map(known => [foldText(known.name), known]));
  const byPhone = new Map(book.map(known => [known.phone, known]));
  const kept = markDuplicates(list.filter(({line}) => !skipped.has(line)));

  const reviewed = kept.map((row): ReviewedRow => {
    if (row.existingId ?? keys.has(rowKey(row) ?? ''))
      return {row, state: 'existing'};
    if (hasProblem(row)) return {row, state: 'problem'};
    const samePhone = row.phone ? byPhone.get(row.phone) : undefined;
    const like = samePhone ?? byName.get(foldText(row.name ?? ''));
    return {row, state: 'new', like};
  });
  for (const row of list)
    if (skipped.has(row.line)) reviewed.push({row, state: 'skipped'});

  const counts = {problem: 0, existing: 0, skipped: 0, new: 0};
  for (const {state} of reviewed) counts[state]++;
  const urgency = ({state, like}: ReviewedRow): number =>
    like ? 1 : {problem: 0, skipped: 2, new: 3, existing: 4}[state];
  return {
    ...importTotals(
      reviewed.flatMap(({row, state}) => (state === 'new' ? row : [])),
    ),
    rows: reviewed.sort(
      (a, b) => urgency(a) - urgency(b) || a.row.line - b.row.line,
    ),
    counts,
    toSend: kept.filter(row => !hasProblem(row)),
  };
}
