import type {ImportRow} from '../api/imports';
import {toFils, type Fils} from '../money/fils';
import {foldText} from '../text/search';

/**
 * Equal for the same customer. In a list, two of one name without a phone are the same
 * too, or a file brought in twice would double their debt.
 */
export function customerKey(who: {
  name: string;
  phone?: string | null;
}): string {
  return `${who.phone ?? ''} ${foldText(who.name)}`;
}

/** Null while the name or the phone is in doubt. */
export function rowKey({name, phone, problems}: ImportRow): string | null {
  return name === null || problems.phone ? null : customerKey({name, phone});
}

export const hasProblem = (row: ImportRow): boolean =>
  Object.keys(row.problems).length > 0;

/** Marks each row that repeats an earlier one, and clears the mark of one that no longer does. */
export function markDuplicates(rows: readonly ImportRow[]): ImportRow[] {
  const seen = new Set<string>();
  return rows.map(row => {
    const key = rowKey(row);
    if (key === null) return row;
    const repeats = seen.has(key);
    seen.add(key);
    if (repeats === (row.problems.name === 'duplicate')) return row;
    const problems: ImportRow['problems'] = {
      ...row.problems,
      name: 'duplicate',
    };
    if (!repeats) delete problems.name;
    return {...row, problems};
  });
}

/** What the rows owe and what they are owed, each as a positive sum. */
export function importTotals(rows: readonly {balance?: string | null}[]): {
  owed: Fils;
  credit: Fils;
} {
  const totals = {owed: 0, credit: 0};
  for (const {balance} of rows) {
    const fils = toFils(balance ?? '0');
    totals[fils < 0 ? 'credit' : 'owed'] += Math.abs(fils);
  }
  return totals;
}
