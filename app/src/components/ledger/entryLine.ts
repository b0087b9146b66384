import {
  isStruck,
  kindOf,
  methodOf,
  type Entry,
  type EntryKind,
  type HistoryEntry,
  type Kinded,
} from '@credit-book/core';
import type {TFunction} from 'i18next';
import type {UnsentLine} from '@/services/outbox/lines';
import type {Tone} from '@/theme/palette';

export type {UnsentLine};

export type PostedLine = Entry &
  Partial<Pick<HistoryEntry, 'customerName' | 'customerDeleted'>>;

export type EntryLine = PostedLine | UnsentLine;

/** One word for what happened: Charge, Old debt, Return. */
export function kindName(entry: Kinded, t: TFunction): string {
  const kind = kindOf(entry);
  if (kind === 'opening') return t(`book.opening.${entry.type}`);
  return kind === 'purchase' ? t('book.charge') : t(`book.kind.${kind}`);
}

type Named = Parameters<typeof methodOf>[0] & {reversedKind?: EntryKind | null};

/** The same, with how it was paid or what it reverses. */
export function entryName(entry: Named, t: TFunction): string {
  const method = methodOf(entry);
  if (method) return t(`book.paid.${method}`);
  return entry.reversedKind && entry.reversedKind !== 'reversal'
    ? t(`book.reversalOf.${entry.reversedKind}`)
    : kindName(entry, t);
}

/** Refused, or a test: it was never in the balance. */
export function isUncounted(line: EntryLine): boolean {
  return 'unsent' in line ? line.unsent === 'parked' : line.isTest;
}

/** An entry that leaves no mark on the balance is grey. */
export function toneOf(line: EntryLine): Tone {
  if (isUncounted(line) || isStruck(line) || line.reversesId) return 'neutral';
  return line.type === 'charge' ? 'danger' : 'success';
}
