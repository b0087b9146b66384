import fc from 'fast-check';
import {expect, test} from 'vitest';
import {toAmount} from '../money/fils';
import {carryChanges, markedEntries, summariseChanges} from './changeLines';
import {ITEMISED_CHANGES, newsKinds, withChange} from './changes';

const entry = (entryId, from, to, more = {}) => ({
  kind: 'entry',
  entryId,
  type: 'charge',
  day: '2027-03-05',
  from,
  to,
  edited: from !== null,
  removed: false,
  ...more,
});
const noted = (changes, first = 1) =>
  changes
    .map((change, n) => ({...change, revision: first + n}))
    .reduce(withChange, []);

test('new entries are counted and summed by type', () => {
  expect(
    summariseChanges(
      noted([
        entry('a', null, '1.000'),
        entry('b', null, '2.000', {day: '2027-03-04'}),
        entry('c', null, '0.500', {type: 'payment'}),
      ]),
    ),
  ).toMatchObject({
    count: 3,
    move: 2500,
    lines: [
      {kind: 'added', type: 'charge', count: 2, amount: 3000, day: null},
      {
        kind: 'added',
        type: 'payment',
        count: 1,
        amount: 500,
        day: '2027-03-05',
      },
    ],
  });
});

test('changes to one entry are told from what the customer last saw', () => {
  const notes = noted([
    entry('new', null, '2.000'),
    entry('new', '2.000', '3.000'),
    entry('undone', null, '4.000'),
    entry('undone', '4.000', '4.000', {removed: true}),
    entry('gone', '7.000', '9.000'),
    entry('gone', '9.000', '9.000', {removed: true}),
    entry('raised', '1.000', '1.500'),
  ]);
  expect(summariseChanges(notes)).toMatchObject({
    move: -3500,
    lines: [
      {kind: 'undone', to: '4.000'},
      {kind: 'removed', to: '7.000'},
      {kind: 'changed', from: '1.000', to: '1.500'},
      {kind: 'added', amount: 3000},
    ],
  });
  expect(markedEntries(notes).get('new')).toBe('new');
  expect(markedEntries(notes).get('raised')).toBe('changed');
});

test('a term that is put back is no news', () => {
  const notes = noted([
    {kind: 'dueDay', from: 10, to: 20},
    {kind: 'dueDay', from: 20, to: 10},
  ]);
  expect(newsKinds(notes)).toEqual([]);
  expect(summariseChanges(notes).lines).toEqual([]);
});

test('no sum is claimed beside a change without details', () => {
  const notes = noted([
    {kind: 'untold', about: 'edit'},
    entry('a', null, '1.000'),
  ]);
  expect(summariseChanges(notes).move).toBeNull();
  expect(newsKinds(notes)).toEqual(['edit', 'entry']);
});

test('an open page counts each change once, whether or not the server has cleared it', () => {
  const [a, b] = [entry('a', null, '1.000'), entry('b', null, '2.000')];
  const shown = noted([a]);
  for (const present of [noted([a, b]), noted([b], 2)])
    expect(summariseChanges(carryChanges(shown, present)).move).toBe(3000);
  expect(carryChanges(shown, [])).toEqual(shown);
});

test('any run of changes stays small, and adds up to the move of the balance', () => {
  const step = fc.tuple(fc.nat(60), fc.nat(9000));
  fc.assert(
    fc.property(fc.array(step, {maxLength: 150, size: 'max'}), steps => {
      const amounts = new Map();
      let balance = 0;
      const changes = steps.flatMap(([id, fils]) => {
        const was = amounts.get(id);
        if (was === 0) return [];
        const removed = was !== undefined && fils % 3 === 0;
        const type = id % 2 ? 'charge' : 'payment';
        amounts.set(id, removed ? 0 : fils + 1);
        balance += (amounts.get(id) - (was ?? 0)) * (id % 2 ? 1 : -1);
        const to = toAmount(removed ? was : fils + 1);
        return entry(`${id}`, was ? toAmount(was) : null, to, {type, removed});
      });
      const notes = noted(changes);
      expect(notes.length).toBeLessThanOrEqual(ITEMISED_CHANGES + 1);
      expect(summariseChanges(notes).move ?? 0).toBe(balance);
      expect(notes[0]?.revision ?? 1).toBe(1);
    }),
    {seed: 12},
  );
});
