import {describe, expect, test} from 'vitest';
import {shopAt} from './testing/shopAt';

describe('a position', () => {
  test('tells the overdue part from the rest, dated by the oldest arrear', () => {
    const shop = shopAt('a', {
      balance: '20.5',
      arrears: {'2027-04-10': '2.5', '2027-05-10': '10'},
    });
    expect(shop).toMatchObject({
      urgency: 'overdue',
      overdue: {amount: 12_500, day: '2027-04-10', days: 56},
      coming: {amount: 8000, day: '2027-06-10', days: 5},
    });
  });

  test.each([
    [{balance: '1', dueDay: 5}, 'dueToday'],
    [{balance: '0.001', dueDay: 6}, 'upcoming'],
    [{balance: '0', dueDay: 5}, 'settled'],
    [{balance: '-3.5', dueDay: 5}, 'inCredit'],
  ])('%j is %s', (terms, urgency) => {
    expect(shopAt('a', terms).urgency).toBe(urgency);
  });

  test('turns at the midnight of each store, not of the reader', () => {
    const at = (instant: string, currency: 'KWD' | 'OMR') =>
      shopAt('a', {balance: '50', dueDay: 5, currency}, Date.parse(instant));
    expect(at('2027-06-05T23:59:59+03:00', 'KWD').urgency).toBe('dueToday');
    expect(at('2027-06-05T23:00:00+03:00', 'OMR').urgency).toBe('overdue');
    expect(at('2027-06-06T00:00:00+03:00', 'KWD')).toMatchObject({
      overdue: {amount: 50_000, day: '2027-06-05', days: 1},
      coming: null,
      account: {score: 98},
    });
  });

  test('is not taken back by a slow clock', () => {
    const shop = shopAt(
      'a',
      {balance: '5', dueDay: 5},
      Date.parse('2020-01-01'),
    );
    expect(shop.urgency).toBe('dueToday');
  });

  test('of a closed shop never ages', () => {
    const shop = shopAt(
      'a',
      {balance: '5', store: {closed: true}},
      Date.parse('2028-01-01'),
    );
    expect(shop).toMatchObject({
      urgency: 'closed',
      balance: 5000,
      overdue: null,
      coming: null,
      account: {score: 100},
    });
  });
});
