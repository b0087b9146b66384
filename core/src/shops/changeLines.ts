import type {AccountChangeNote as Note} from '../api/shopList';
import {toFils, type Amount, type Fils} from '../money/fils';
import {ENTRY_TYPES, type EntryType} from '../standing/standing';
import type {Day} from '../time/days';
import {balanceMove, isNews} from './changes';

type EntryNote = Extract<Note, {kind: 'entry'}>;

export type ChangeLine =
  | {
      kind: 'added';
      type: EntryType;
      count: number;
      amount: Fils;
      /** Null when they are of different days. */
      day: Day | null;
    }
  | {
      /** `edited` kept its amount. `undone` was added and removed unseen. */
      kind: 'changed' | 'edited' | 'removed' | 'undone';
      type: EntryType;
      from: Amount;
      to: Amount;
      day: Day;
    }
  | Exclude<Note, EntryNote>;

export interface ChangesSummary {
  /** New entries come last, since they are the least surprising. */
  lines: ChangeLine[];
  count: number;
  /** What they added to the balance. Null if no entry changed, or one has no details. */
  move: Fils | null;
}

const isAdded = (note: Note): note is EntryNote =>
  note.kind === 'entry' && note.from === null && !note.removed;

function lineOf(note: Note): ChangeLine {
  if (note.kind !== 'entry') return note;
  const {type, day, from, to} = note;
  if (from === null) return {kind: 'undone', type, day, from: to, to};
  // What left the balance is the amount that the customer knew.
  if (note.removed) return {kind: 'removed', type, day, from, to: from};
  return {kind: from === to ? 'edited' : 'changed', type, day, from, to};
}

function addedLine(notes: readonly EntryNote[], type: EntryType): ChangeLine[] {
  const own = notes.filter(note => note.type === type);
  const day = own[0]?.day;
  if (!day) return [];
  return [
    {
      kind: 'added',
      type,
      count: own.length,
      amount: own.reduce((sum, note) => sum + toFils(note.to), 0),
      day: own.every(note => note.day === day) ? day : null,
    },
  ];
}

export function summariseChanges(all: readonly Note[]): ChangesSummary {
  const notes = all.filter(isNews);
  const added = notes.filter(isAdded);
  const has = (kind: Note['kind']): boolean =>
    notes.some(note => note.kind === kind);
  return {
    lines: [
      ...notes.filter(note => !isAdded(note)).map(lineOf),
      ...ENTRY_TYPES.flatMap(type => addedLine(added, type)),
    ],
    count: notes.reduce(
      (sum, note) => sum + (note.kind === 'earlier' ? note.count : 1),
      0,
    ),
    move:
      has('entry') && !has('untold')
        ? notes.reduce((sum, note) => sum + balanceMove(note), 0)
        : null,
  };
}

export type EntryNews = 'new' | 'changed';

/** Which rows of the ledger to mark, by entry. */
export function markedEntries(notes: readonly Note[]): Map<string, EntryNews> {
  return new Map(
    notes
      .filter(note => note.kind === 'entry')
      .map(note => [note.entryId, note.from === null ? 'new' : 'changed']),
  );
}

/** What an open page has shown, brought up to date: those that the server has since cleared, then its present ones. */
export function carryChanges(
  shown: readonly Note[],
  present: readonly Note[],
): Note[] {
  const from = present[0]?.revision ?? Infinity;
  return [...shown.filter(note => note.revision < from), ...present];
}
