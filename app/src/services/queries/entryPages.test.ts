import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {withEntry, withPage} from './entryPages';

const SIZE = 3;
const entryAt = time => ({
  id: `e${time}`,
  day: '2027-03-05',
  occurredAt: String(1000 + time),
});
const idsOf = list =>
  list.pages.flatMap(page => page.items.map(item => item.id));

function pageOf(times, cursor, round) {
  const left = [...times]
    .sort((a, b) => b - a)
    .filter(time => cursor === null || time < Number(cursor));
  const nextCursor = left.length > SIZE ? String(left[SIZE - 1]) : null;
  return {items: left.slice(0, SIZE).map(entryAt), nextCursor, cursor, round};
}

/** Reads the first page, then each one that is outdated or missing, as scrolling does. */
function scrolled(start, times, round, check = _list => {}) {
  let list = withPage(start, pageOf(times, null, round));
  for (;;) {
    check(list);
    const cursor =
      list.pages.find(page => page.round < round)?.cursor ??
      list.pages.at(-1).nextCursor;
    if (!cursor) return list;
    list = withPage(list, pageOf(times, cursor, round));
  }
}

test('whatever changed, scrolling shows no entry twice and ends with the server’s list', () => {
  const times = fc.uniqueArray(fc.nat(40), {maxLength: 25, size: 'max'});
  fc.assert(
    fc.property(times, times, (before, after) => {
      const list = scrolled(scrolled({pages: []}, before, 1), after, 2, step =>
        expect(new Set(idsOf(step)).size).toBe(idsOf(step).length),
      );
      expect(idsOf(list)).toEqual(
        [...after].sort((a, b) => b - a).map(time => `e${time}`),
      );
    }),
    {seed: 1, numRuns: 300},
  );
});

test('a new entry keeps every loaded page after one read', () => {
  const times = [1, 2, 3, 4, 5, 6, 7, 8];
  const list = withPage(
    scrolled({pages: []}, times, 1),
    pageOf([...times, 9], null, 2),
  );
  expect(idsOf(list)).toHaveLength(9);
});

test('an entry of this device goes in by its time, once, and a deleted one stays', () => {
  const list = scrolled({pages: []}, [1, 3, 5, 7, 9], 1);
  const added = withEntry(withEntry(list, entryAt(2)), entryAt(2));
  expect(idsOf(added)).toEqual(['e9', 'e7', 'e5', 'e3', 'e2', 'e1']);
  const deleted = withEntry(added, {...entryAt(7), deleted: true});
  expect(idsOf(deleted)).toEqual(idsOf(added));
  expect(deleted.pages[0].items[1].deleted).toBe(true);
});

test('an entry given an earlier day goes under that day', () => {
  const list = scrolled({pages: []}, [1, 3], 1);
  const added = withEntry(list, {...entryAt(9), day: '2027-03-01'});
  expect(idsOf(added)).toEqual(['e3', 'e1', 'e9']);
});
