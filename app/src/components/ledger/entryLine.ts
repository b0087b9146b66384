import {
  kindOf as kindOfEntry,
  methodOf,
  type Entry,
  type EntryKind,
  type HistoryEntry,
  type Kinded,
} from '@credit-book/core';
import type {TFunction} from 'i18next';
import type {Tone} from '@/theme/palette';

/** An entry that is still on this device. */
export interface UnsentLine extends Pick<
  Entry,
  | 'id'
  | 'accountId'
  | 'type'
  | 'amount'
  | 'note'
  | 'overLimit'
  | 'day'
  | 'occurredAt'
> {
  unsent: 'waiting' | 'parked';
  hasPhoto: boolean;
  customerName?: string;
  customerDeleted?: boolean;
}

export type PostedLine = Entry &
  Partial<Pick<HistoryEntry, 'customerName' | 'customerDeleted'>>;

export type EntryLine = PostedLine | UnsentLine;

export function kindOf(line: EntryLine, t: TFunction): string {
  return 'source' in line && line.source === 'card'
    ? t('book.cardPayment')
    : t(`book.${line.type}`);
}

/** An entry that moves no balance is grey. */
export function toneOf(line: EntryLine): Tone {
  if ('unsent' in line ? line.unsent === 'parked' : line.isTest)
    return 'neutral';
  return line.type === 'charge' ? 'danger' : 'success';
}

/** One word for what happened: Charge, Old debt, Return. */
export function kindName(entry: Kinded, t: TFunction): string {
  const kind = kindOfEntry(entry);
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
