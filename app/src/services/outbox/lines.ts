import {dayIn, OPPOSITE, type Entry} from '@credit-book/core';
import {accountsOf, entryIn, isCounted} from './contents';
import type {CorrectionItem, OutboxItem} from './format';
import {dayOfEntry, dayOfReversal} from './shown';

type Links = Pick<Entry, 'deleted' | 'reversedById' | 'replacedById' | 'moved'>;

/** An entry that is still on this device. */
export interface UnsentLine
  extends
    Links,
    Pick<
      Entry,
      | 'id'
      | 'accountId'
      | 'type'
      | 'kind'
      | 'method'
      | 'amount'
      | 'note'
      | 'overLimit'
      | 'day'
      | 'dayChosen'
      | 'occurredAt'
      | 'reversesId'
      | 'reversedKind'
      | 'replacesId'
    > {
  /** `parked` is not counted. */
  unsent: 'waiting' | 'parked';
  hasPhoto: boolean;
  customerName?: string;
  customerDeleted?: boolean;
}

const UNLINKED = {
  deleted: false,
  reversedById: null,
  replacedById: null,
  moved: false,
  reversesId: null,
  reversedKind: null,
  replacesId: null,
};

function linksBy(item: CorrectionItem): Links {
  const {how, replacement} = item.payload;
  return {
    deleted: how === 'delete',
    reversedById: how === 'reverse' ? item.id : null,
    replacedById: replacement?.id ?? null,
    moved: accountsOf(item).length > 1,
  };
}

/** Makes what marks an entry as its waiting correction will leave it. */
export function correctedBy(
  items: readonly OutboxItem[],
): <Line extends Links & {id: string}>(line: Line) => Line {
  const links = new Map(
    items
      .filter(item => item.kind === 'correction')
      .filter(isCounted)
      .map(item => [item.payload.entry.id, linksBy(item)]),
  );
  return line => (links.has(line.id) ? {...line, ...links.get(line.id)} : line);
}

function linesOf(item: OutboxItem, timeZone: string): UnsentLine[] {
  const unsent = isCounted(item) ? 'waiting' : 'parked';
  const lines: UnsentLine[] = [];
  if (item.kind === 'correction' && item.payload.how === 'reverse') {
    const {accountId, entry, note, occurredAt} = item.payload;
    lines.push({
      ...UNLINKED,
      ...{id: item.id, accountId, note, occurredAt, unsent},
      type: OPPOSITE[entry.type],
      kind: 'reversal',
      method: null,
      amount: entry.amount,
      day: dayOfReversal(item, timeZone),
      dayChosen: false,
      overLimit: false,
      hasPhoto: false,
      reversesId: entry.id,
      reversedKind: entry.kind,
    });
  }
  const entry = entryIn(item);
  if (entry) {
    const {photo, overLimitConfirmed, ...values} = entry;
    const day = dayOfEntry(item, timeZone);
    lines.push({
      ...UNLINKED,
      ...values,
      unsent,
      day,
      dayChosen: day !== dayIn(Date.parse(entry.occurredAt), timeZone),
      overLimit: overLimitConfirmed,
      hasPhoto: photo !== null,
      replacesId: item.kind === 'correction' ? item.payload.entry.id : null,
    });
  }
  return lines;
}

/** Entries, reversals and replacements, oldest first. */
export function unsentLines(
  items: readonly OutboxItem[],
  timeZone: string,
): UnsentLine[] {
  return items.flatMap(item => linesOf(item, timeZone)).map(correctedBy(items));
}
