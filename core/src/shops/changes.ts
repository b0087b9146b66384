import type {AccountChangeNote as Note, ShopAccount} from '../api/shopList';
import {toAmount, toFils, type Fils} from '../money/fils';
import {signedAmount} from '../standing/standing';

/** Changes to entries beyond the latest this many are kept as one sum, so an account that nobody looks at stays small. */
export const ITEMISED_CHANGES = 30;

const entryIdOf = (note: Note): string | null =>
  'entryId' in note ? note.entryId : null;

const sameSubject = (one: Note, other: Note): boolean =>
  one.kind === other.kind &&
  one.kind !== 'untold' &&
  entryIdOf(one) === entryIdOf(other);

/** By how much a change moved the balance. */
export function balanceMove(note: Note): Fils {
  if (note.kind === 'earlier') return toFils(note.amount);
  if (note.kind !== 'entry') return 0;
  const now = note.removed ? 0 : toFils(note.to);
  const amount = now - toFils(note.from ?? '0');
  return signedAmount({type: note.type, amount});
}

/** Two changes of one subject, as one from where the first began. */
function joined(first: Note, next: Note): Note {
  if (first.kind !== 'earlier' || next.kind !== 'earlier') {
    const began = 'from' in first && {from: first.from};
    return {...next, ...began, revision: first.revision} as Note;
  }
  return {
    ...first,
    count: first.count + next.count,
    amount: toAmount(balanceMove(first) + balanceMove(next)),
  };
}

function merged(notes: readonly Note[], next: Note): Note[] {
  const first = notes.find(note => sameSubject(note, next));
  return first
    ? notes.map(note => (note === first ? joined(first, next) : note))
    : [...notes, next];
}

/** Adds a change to those that the customer has not seen. They stay in the order of their `revision`. */
export function withChange(notes: readonly Note[], next: Note): Note[] {
  const all = merged(notes, next);
  const [oldest, ...newer] = all.filter(note => note.kind === 'entry');
  if (!oldest || newer.length < ITEMISED_CHANGES) return all;
  return merged(
    all.filter(note => note !== oldest),
    {
      kind: 'earlier',
      revision: oldest.revision,
      count: 1,
      amount: toAmount(balanceMove(oldest)),
    },
  ).sort((one, other) => one.revision - other.revision);
}

/** False for a term that was changed and then put back. */
export const isNews = (note: Note): boolean =>
  (note.kind !== 'limit' && note.kind !== 'dueDay') || note.from !== note.to;

function kindsOf(note: Note): ShopAccount['news'] {
  if (note.kind === 'untold') return [note.about];
  if (note.kind === 'earlier') return ['entry'];
  if (note.kind !== 'entry') return isNews(note) ? [note.kind] : [];
  if (note.from !== null) return ['edit'];
  return note.edited || note.removed ? ['entry', 'edit'] : ['entry'];
}

/** An account's `news`: each kind of change once. */
export function newsKinds(notes: readonly Note[]): ShopAccount['news'] {
  return [...new Set(notes.flatMap(kindsOf))];
}
