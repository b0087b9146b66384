import {newestFirst, type Entry, type Page} from '@credit-book/core';

type Dated = Pick<Entry, 'id' | 'day' | 'occurredAt'>;

export interface LoadedPage<Item> extends Page<Item> {
  cursor: string | null;
  /** Counts refreshes of the list. A page of an earlier round than the first may be out of date. */
  round: number;
  /** When its oldest part was read, by the device's clock. A copy saved by the first release has none. */
  fetchedAt?: number;
  /** On the first page of a shop's own ledger: its account's stamp before it was read. */
  stamp?: number;
}

/** The part of a long list of entries that has been loaded, newest first. */
export interface EntryPages<Item> {
  pages: LoadedPage<Item>[];
}

/**
 * Takes in a page that was read for the first time, or read again. Entries that it
 * pushed out move to the next page, so nothing below has to be fetched until it is looked at.
 */
export function withPage<Item extends Dated>(
  {pages}: EntryPages<Item>,
  fresh: LoadedPage<Item>,
): EntryPages<Item> {
  const at =
    fresh.cursor === null
      ? 0
      : pages.findIndex(page => page.nextCursor === fresh.cursor) + 1;
  // The page above has been read again since, and ends elsewhere.
  if (at === 0 && fresh.cursor !== null) return {pages};

  const [replaced, next, ...rest] = pages.slice(at);
  const upTo = [...pages.slice(0, at), fresh];
  const last = fresh.items.at(-1);
  if (!replaced || !next || !last || !fresh.nextCursor) return {pages: upTo};

  const ids = new Set(fresh.items.map(item => item.id));
  const isBelow = (item: Item): boolean =>
    newestFirst(last, item) <= 0 && !ids.has(item.id);
  const items = [...replaced.items, ...next.items].filter(isBelow);
  const joins = next.cursor === fresh.nextCursor;
  const below = {
    ...next,
    items,
    cursor: fresh.nextCursor,
    round: joins ? next.round : 0,
    fetchedAt: Math.min(replaced.fetchedAt ?? 0, next.fetchedAt ?? 0),
  };
  // After many deletions the page reaches into those further down.
  const further = rest.map(page =>
    page.items.every(isBelow)
      ? page
      : {...page, items: page.items.filter(isBelow)},
  );
  return {pages: [...upTo, below, ...further]};
}

/** Begins a new round with the newest page, just read. */
export function withFirstPage<Item extends Dated>(
  loaded: EntryPages<Item> = {pages: []},
  page: Page<Item>,
  stamp?: number,
): EntryPages<Item> {
  const round = (loaded.pages[0]?.round ?? 0) + 1;
  const fetchedAt = Date.now();
  return withPage(loaded, {...page, cursor: null, round, fetchedAt, stamp});
}

/** With the longest notes, questions and answers, this still fits one value on Android. */
const MOST_SAVED = 250;

/** Only the newest pages are saved, so that paging does not slow down as it goes. Pages grow as entries push in. */
export function savedPages<Item>({
  pages,
}: EntryPages<Item>): LoadedPage<Item>[] {
  let count = 0;
  return pages.filter(({items}) => (count += items.length) <= MOST_SAVED);
}

/** Puts in an entry that this device has just posted, changed or deleted. */
export function withEntry(
  {pages}: EntryPages<Entry>,
  entry: Entry,
): EntryPages<Entry> {
  const home = pages.findIndex(
    ({items, nextCursor}) =>
      !nextCursor || items.some(item => newestFirst(entry, item) <= 0),
  );
  return {
    pages: pages.map((page, index) => {
      const items = page.items.filter(item => item.id !== entry.id);
      if (index === home)
        return {...page, items: [entry, ...items].sort(newestFirst)};
      return items.length === page.items.length ? page : {...page, items};
    }),
  };
}
