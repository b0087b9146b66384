import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {findShops, groupShops, SHOP_SORTS, type ShopSort} from './order';
import type {ShopPosition} from './position';
import {shopAt} from './testing/shopAt';

const shops = [
  shopAt('Gone', {balance: '900', store: {closed: true}}),
  shopAt('Paid up'),
  shopAt('Just linked', {createdAt: '2027-06-05T08:00:00.000Z'}),
  shopAt('advance', {balance: '-3.5'}),
  shopAt('Shop 10', {balance: '70', dueDay: 1}),
  shopAt('Shop 2', {balance: '2', dueDay: 20}),
  shopAt('Shop 3', {balance: '3', dueDay: 20}),
  shopAt('Today', {balance: '1', dueDay: 5}),
  shopAt('Late', {balance: '80', arrears: {'2027-05-10': '80'}}),
  shopAt('Very late', {
    balance: '99',
    arrears: {'2027-04-10': '1'},
    currency: 'BHD',
  }),
];

const listed = (list: ShopPosition[], sort: ShopSort) =>
  groupShops(list, sort, {language: 'en', nameOf: store => store.name}).map(
    group =>
      `${group.heading}: ${group.shops.map(shop => shop.account.id).join(', ')}`,
  );

describe('the order', () => {
  test('by due date is that of urgency', () => {
    expect(listed(shops, 'due')).toEqual([
      'overdue: Very late, Late',
      'dueToday: Today',
      'upcoming: Shop 3, Shop 2, Shop 10',
      'inCredit: advance',
      'settled: Just linked, Paid up',
      'closed: Gone',
    ]);
  });

  test('by amount never ranks one currency against another', () => {
    expect(listed(shops, 'amount')).toEqual([
      'KWD: Late, Shop 10, Shop 3, Shop 2, Today, Just linked, Paid up, advance',
      'BHD: Very late',
      'closed: Gone',
    ]);
  });

  test('by name ignores case and counts numbers', () => {
    expect(listed(shops, 'name')).toEqual([
      'all: advance, Just linked, Late, Paid up, Shop 2, Shop 3, Shop 10, Today, Very late',
      'closed: Gone',
    ]);
  });

  test('does not depend on the order of the reply', () => {
    const twins = [...shops, shopAt('Twin', {balance: '3', dueDay: 20})];
    fc.assert(
      fc.property(
        fc.shuffledSubarray(twins, {minLength: twins.length}),
        fc.constantFrom(...SHOP_SORTS),
        (shuffled, sort) => {
          expect(listed(shuffled, sort)).toEqual(listed(twins, sort));
        },
      ),
      {seed: 4},
    );
  });
});

describe('search', () => {
  const named = [
    shopAt('Al-Amal Pharmacy', {store: {altName: 'صيدلية الأمل'}}),
    shopAt('100%_ Café'),
  ];
  test.each([
    ['  ', ['Al-Amal Pharmacy', '100%_ Café']],
    ['pharm alamal', ['Al-Amal Pharmacy']],
    ['صيدليه الامل', ['Al-Amal Pharmacy']],
    ['١٠٠%_ cafe', ['100%_ Café']],
    ['pharmacyصيدلية', []],
  ])('for "%s"', (query, found) => {
    expect(findShops(named, query).map(shop => shop.account.id)).toEqual(found);
  });
});
