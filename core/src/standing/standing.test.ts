import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {entryLock} from '../access/table';
import {addDays} from '../time/days';
import {accountFigures, projectAccount} from './accountStanding';
import {exceedsLimit} from './credit';
import {daysToRecover, scoreBand} from './score';
import {
  applyMovement,
  openStanding,
  pastDueOf,
  replayStanding,
  rollStanding,
} from './standing';

const OPENED = '2027-03-01';
const charge = (day, dinars) => ({
  day: `2027-${day}`,
  type: 'charge',
  amount: dinars * 1000,
});
const payment = (day, dinars) => ({...charge(day, dinars), type: 'payment'});

function figuresOn(day, ...movements) {
  const standing = replayStanding(
    openStanding(OPENED),
    movements,
    [{from: OPENED, dueDay: 10}],
    `2027-${day}`,
  );
  return accountFigures(standing, 100_000, 10);
}

describe('with 50 owed and due day 10', () => {
  const owed = charge('03-05', 50);

  test.each([
    [
      'nothing is late on the due day',
      '03-10',
      [],
      {pastDue: '0.000', score: 100, nextDueDate: '2027-03-10'},
    ],
    [
      'it is late the day after',
      '03-11',
      [],
      {pastDue: '50.000', score: 98, nextDueDate: '2027-04-10'},
    ],
    ['each missed day counts', '03-14', [], {pastDue: '50.000', score: 92}],
    ['the penalty stops at 60', '06-01', [], {score: 40}],
    [
      'cash on the due day costs nothing',
      '03-13',
      [payment('03-10', 50)],
      {pastDue: '0.000', score: 100},
    ],
    [
      'a penalty of 10 is gone two days after paying',
      '03-17',
      [payment('03-15', 50)],
      {pastDue: '0.000', score: 100},
    ],
    [
      'payments go to what is late',
      '03-13',
      [charge('03-12', 20), payment('03-13', 30)],
      {balance: '40.000', pastDue: '20.000'},
    ],
    [
      'paying more leaves credit',
      '03-13',
      [payment('03-06', 53.5)],
      {balance: '-3.500', available: '103.500'},
    ],
    [
      'the oldest arrears are paid first',
      '04-12',
      [charge('03-20', 20), payment('04-12', 55)],
      {arrears: [{since: '2027-04-10', amount: '15.000'}]},
    ],
  ])('%s', (_, day, more, figures) => {
    expect(figuresOn(day, owed, ...more)).toMatchObject(figures);
  });

  test('a saved copy is brought up to today with what is still pending', () => {
    const saved = {
      ...figuresOn('03-09', owed),
      creditLimit: '100.000',
      dueDay: 10,
    };
    const pending = payment('03-12', 20);
    expect(projectAccount(saved, '2027-03-14', [pending])).toMatchObject(
      figuresOn('03-14', owed, pending),
    );
  });
});

/** The rules as they are worded, one day at a time. */
function byTheRules(movements, terms, today) {
  const sum = (type, upTo) =>
    movements
      .filter(m => m.type === type && m.day <= upTo)
      .reduce((total, m) => total + m.amount, 0);
  let lastDue = '';
  let penalty = 0;
  const pastDue = paidBy =>
    Math.max(0, sum('charge', lastDue) - sum('payment', paidBy));
  for (let ended = OPENED; ended < today; ended = addDays(ended, 1)) {
    if (
      Number(ended.slice(8)) ===
      terms.findLast(term => term.from <= ended).dueDay
    )
      lastDue = ended;
    penalty =
      pastDue(ended) > 0 ? Math.min(60, penalty + 2) : Math.max(0, penalty - 5);
  }
  return {
    balance: sum('charge', today) - sum('payment', today),
    pastDue: pastDue(today),
    penalty,
  };
}

test('the standing kept step by step equals the replayed one and the rules', () => {
  const dueDay = fc.integer({min: 1, max: 28});
  const step = fc.oneof(fc.record({wait: fc.nat(40)}), fc.record({dueDay}), {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('charge', 'payment'),
      amount: fc.integer({min: 1, max: 20}),
    }),
  });
  fc.assert(
    fc.property(
      dueDay,
      fc.array(step, {maxLength: 40, size: 'max'}),
      (firstDueDay, steps) => {
        const terms = [{from: OPENED, dueDay: firstDueDay}];
        const movements = [];
        let kept = openStanding(OPENED);
        for (const next of steps) {
          if ('wait' in next)
            kept = rollStanding(
              kept,
              terms.at(-1).dueDay,
              addDays(kept.asOf, next.wait),
            );
          else if ('dueDay' in next)
            terms.push({from: kept.asOf, dueDay: next.dueDay});
          else {
            movements.unshift({...next, day: kept.asOf});
            kept = applyMovement(kept, next);
          }
        }
        expect(
          replayStanding(openStanding(OPENED), movements, terms, kept.asOf),
        ).toEqual(kept);
        expect({...kept, pastDue: pastDueOf(kept)}).toMatchObject(
          byTheRules(movements, terms, kept.asOf),
        );
      },
    ),
    {seed: 3, numRuns: 400},
  );
});

test('scores fall into three bands', () => {
  expect([100, 80, 79, 50, 49].map(scoreBand)).toEqual([
    'good',
    'good',
    'fair',
    'fair',
    'poor',
  ]);
  expect([0, 2, 10, 60].map(daysToRecover)).toEqual([0, 1, 2, 12]);
});

test('a charge asks only past the available credit', () => {
  expect(exceedsLimit(10, 100, 90)).toBe(false);
  expect(exceedsLimit(11, 100, 90)).toBe(true);
  expect(exceedsLimit(1, 0, 0)).toBe(true);
  expect(exceedsLimit(5, 0, -5)).toBe(false);
});

test('a manual entry is its creator’s to change for 24 hours', () => {
  const entry = {
    source: 'manual',
    createdBy: 'owner',
    createdAt: '2027-03-05T09:00:00Z',
  };
  const dayLater = Date.parse('2027-03-06T09:00:00Z');
  expect(entryLock(entry, 'owner', dayLater)).toBeNull();
  expect(entryLock(entry, 'owner', dayLater + 1)).toBe('edit_window_closed');
  expect(entryLock(entry, 'customer', dayLater)).toBe('not_creator');
  expect(entryLock({...entry, source: 'card'}, 'owner', dayLater)).toBe(
    'card_entry',
  );
});
