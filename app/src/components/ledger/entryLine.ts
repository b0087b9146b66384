import type {Entry, HistoryEntry} from '@credit-book/core';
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
