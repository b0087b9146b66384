import fc from 'fast-check';
import {expect, test} from 'vitest';
import {toFils} from '../money/fils';
import {addDays} from '../time/days';
import {accountFigures, projectAccount} from './accountStanding';
import {openStanding, replayStanding} from './standing';

const TODAY = '2027-03-14';

function accountOf(entries) {
  const standing = replayStanding(
    openStanding('2026-01-01'),
    entries,
    [{from: TODAY, dueDay: 10}],
    TODAY,
  );
  return {
    ...accountFigures(standing, 100_000, 10),
    creditLimit: '100.000',
    dueDay: 10,
  };
}

test('an old debt on a new account shows at once as the server will have it', () => {
  const old = {
    type: 'charge',
    kind: 'opening',
    amount: 50_000,
    day: '2027-03-02',
  };
  expect(projectAccount(accountOf([]), TODAY, [old])).toMatchObject({
    ...accountOf([old]),
    pastDue: '50.000',
    score: 92,
  });
});

test('a write-off counts until it is taken out', () => {
  const saved = accountOf([
    {type: 'charge', amount: 50_000, day: '2027-03-02'},
  ]);
  const writeOff = {
    type: 'payment',
    kind: 'write_off',
    amount: 20_000,
    day: TODAY,
  };
  const after = projectAccount(saved, TODAY, [writeOff]);
  expect(after).toMatchObject({pastDue: '30.000', writtenOff: '20.000'});
  expect(projectAccount(after, TODAY, [{...writeOff, undo: true}])).toEqual({
    ...saved,
    writtenOff: '0.000',
  });
});

test('whatever is pending, the balance is exact and past due is within it', () => {
  const entries = fc.array(
    fc.record({
      type: fc.constantFrom('charge', 'payment'),
      amount: fc.integer({min: 1, max: 20}),
      day: fc.nat(70).map(ago => addDays(TODAY, -ago)),
      out: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(entries, entries, (saved, added) => {
      const undone = saved
        .filter(({out}) => out)
        .map(entry => ({...entry, undo: true}));
      const shown = projectAccount(accountOf(saved), TODAY, [
        ...added,
        ...undone,
      ]);
      expect(shown.balance).toBe(
        accountOf([...saved.filter(({out}) => !out), ...added]).balance,
      );
      expect(toFils(shown.pastDue)).toBeLessThanOrEqual(
        Math.max(0, toFils(shown.balance)),
      );
    }),
    {seed: 14, numRuns: 1000},
  );
});
