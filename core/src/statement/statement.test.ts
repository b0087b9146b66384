import fc from 'fast-check';
import {expect, test} from 'vitest';
import {balancesAfter, hasReceipt, referenceOf} from './statement';

const posted = (move, balanceAfter) => ({move, posted: {move, balanceAfter}});
const unsent = move => ({move, posted: null});
const ends = (balance, more = {}) => ({
  balance,
  hasUnsent: false,
  whole: true,
  ...more,
});

test('unsent entries and deletions give the balances that the server will', () => {
  const line = fc.record({
    amount: fc.integer({min: -9000, max: 9000}),
    state: fc.constantFrom('posted', 'unsent', 'deletedHere'),
  });
  fc.assert(
    fc.property(fc.array(line), oldestFirst => {
      let onServer = 0;
      let balance = 0;
      const truth = [];
      const lines = oldestFirst.map(({amount, state}) => {
        const move = state === 'deletedHere' ? 0 : amount;
        truth.unshift((balance += move));
        if (state === 'unsent') return unsent(amount);
        return {...posted(amount, (onServer += amount)), move};
      });
      expect(
        balancesAfter(lines.reverse(), ends(balance, {hasUnsent: true})),
      ).toEqual(truth);
    }),
    {seed: 1},
  );
});

test('an older copy keeps its own figures, and gives none to an unsent entry', () => {
  const copy = [posted(5, 15), posted(10, 10)];
  expect(balancesAfter(copy, ends(40))).toEqual([15, 10]);
  expect(
    balancesAfter([unsent(2), ...copy], ends(42, {hasUnsent: true})),
  ).toEqual([null, null, null]);
});

test('a figure that a back-dated entry has outdated is left out', () => {
  expect(
    balancesAfter([posted(5, 15), posted(7, 17), posted(10, 10)], ends(22)),
  ).toEqual([null, 17, 10]);
});

test('an unsent entry below the loaded part has no figure, and moves those above', () => {
  expect(
    balancesAfter(
      [posted(5, 90), unsent(3)],
      ends(93, {hasUnsent: true, whole: false}),
    ),
  ).toEqual([93, null]);
});

test('only money that was collected and still counts has a receipt', () => {
  const changes = [
    {},
    {source: 'card'},
    {kind: 'write_off'},
    {kind: 'reversal'},
    {isTest: true},
    {deleted: true},
    {reversedById: 'a'},
  ];
  expect(
    changes.filter(change =>
      hasReceipt({type: 'payment', source: 'manual', ...change}),
    ),
  ).toEqual([{}, {source: 'card'}]);
  expect(referenceOf('6f1c2a3e-1111-4222-8333-44445a6b7c8d')).toBe('5A6B-7C8D');
});
