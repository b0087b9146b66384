import type {AccountChangeNote as Note} from '../api/shopList';
import {ENTRY_KINDS, kindOf, type EntryKind} from '../entries/kinds';
import {toFils, type Amount, type Fils} from '../money/fils';
import {ENTRY_TYPES, type EntryType} from '../standing/standing';
import type {Day} from '../time/days';
import {balanceMove, isNews} from './changes';

type EntryNote = Extract<Note, {kind: 'entry'}>;

export type ChangeLine =
  | {
      kind: 'added';
      type: EntryType;
      entryKind: EntryKind;
      count: number;
      amount: Fils;
      /** Null when they are of different days. */
      day: Day | null;
    }
  | {
      /** `edited` kept its amount. `undone` was added and removed unseen. */
      kind: 'changed' | 'edited' | 'removed' | 'undone';
      type: EntryType;
      entryKind: EntryKind;
      /** It was removed by a reversal. */
      reversed: boolean;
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

const kindNoted = ({type, entryKind}: EntryNote): EntryKind =>
  kindOf({type, kind: entryKind});

function lineOf(note: Note): ChangeLine {
  if (note.kind !== 'entry') return note;
  const {type, day, from, to, reversed = false} = note;
  const entry = {type, entryKind: kindNoted(note), reversed, day};
  if (from === null) return {kind: 'undone', ...entry, from: to, to};
  // What left the balance is the amount that the customer knew.
  if (note.removed) return {kind: 'removed', ...entry, from, to: from};
  return {kind: from === to ? 'edited' : 'changed', ...entry, from, to};
}

function addedLine(
  notes: readonly EntryNote[],
  type: EntryType,
  entryKind: EntryKind,
): ChangeLine[] {
  const own = notes.filter(
    note => note.type === type && kindNoted(note) === entryKind,
  );
  const day = own[0]?.day;
  if (!day) return [];
  return [
    {
      kind: 'added',
      type,
      entryKind,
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
      ...ENTRY_TYPES.flatMap(type =>
        ENTRY_KINDS.flatMap(kind => addedLine(added, type, kind)),
      ),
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
  return new Map([
    ...notes
      .filter(note => note.kind === 'answer')
      .map(note => [note.entryId, 'changed'] as const),
    ...notes
      .filter(note => note.kind === 'entry')
      .map(
        note => [note.entryId, note.from === null ? 'new' : 'changed'] as const,
      ),
  ]);
}

/** What an open page has shown, brought up to date: those that the server has since cleared, then its present ones. */
export function carryChanges(
  shown: readonly Note[],
  present: readonly Note[],
): Note[] {
  const from = present[0]?.revision ?? Infinity;
  return [...shown.filter(note => note.revision < from), ...present];
}
