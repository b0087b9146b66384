import {describe, expect, test} from 'vitest';
import {mergeSaves, missingParts, type StoreDetails} from './details';
import {storeInitials} from './initials';
import {namesArea, regionAfterMove, storeCountry, weekOrder} from './region';

const base: StoreDetails = {
  name: 'Al Noor Grocery',
  altName: null,
  category: 'grocery',
  phone: '+96550000001',
  logoKey: null,
  lat: 29.3375,
  lng: 48.0756,
  area: {ar: 'السالمية', en: 'Salmiya'},
  addressText: '',
  timeZone: 'Asia/Kuwait',
  hours: '',
  currency: 'KWD',
  defaultCreditLimit: '50.000',
  defaultDueDay: 1,
  listed: true,
};

describe('two saves', () => {
  test('of different parts are both kept', () => {
    expect(
      mergeSaves(base, {...base, hours: '24/7'}, {...base, listed: false}),
    ).toEqual({
      merged: {...base, hours: '24/7', listed: false},
      clashes: [],
    });
  });

  test('of one part clash unless they agree', () => {
    const mine = {...base, name: 'Mine', defaultDueDay: 5};
    expect(mergeSaves(base, mine, {...mine, name: 'Theirs'})).toEqual({
      merged: mine,
      clashes: ['name'],
    });
  });

  test('of two pins also ask about what came with either', () => {
    const mine = {...base, lat: 29.34};
    const abroad = {
      ...base,
      lat: 26.2,
      lng: 50.58,
      timeZone: 'Asia/Bahrain',
      currency: 'BHD' as const,
    };
    expect(mergeSaves(base, mine, abroad)).toEqual({
      merged: mine,
      clashes: ['pin', 'timeZone', 'currency'],
    });
  });

  test('never make a pin from one’s latitude and the other’s longitude', () => {
    const mine = {...base, lat: 29.34};
    expect(mergeSaves(base, mine, {...base, lng: 48.08})).toEqual({
      merged: mine,
      clashes: ['pin'],
    });
  });
});

test('what is missing shrinks as it is filled in', () => {
  expect(missingParts(base)).toEqual(['hours', 'address', 'logo', 'altName']);
  expect(missingParts({...base, hours: 'ask us', logoKey: 'k'})).toEqual([
    'address',
    'altName',
  ]);
});

test.each([
  ['Al Noor Grocery', 'NG'],
  ['al-noor', 'N'],
  ['Omar’s Bakery', 'OB'],
  ['The 7 Days', '7D'],
  ['Épicerie du coin', 'ÉD'],
  ['بقالة النور', 'ن'],
  ['سوبر ماركت الأمل', 'أ'],
  ['مَخْبَز أبو علي', 'أ'],
  ['بقالة', 'ب'],
  ['🛒 Noor', 'N'],
  ['🛒', ''],
])('the initials of %s are "%s"', (name, initials) => {
  expect(storeInitials(name)).toBe(initials);
});

describe('a moved pin', () => {
  const store = {
    currency: 'KWD',
    timeZone: 'Asia/Kuwait',
    currencyLocked: false,
  } as const;
  const manama = {
    lat: 26.2,
    lng: 50.58,
    area: null,
    country: 'BH',
    timeZone: 'Asia/Bahrain',
  };

  test('proposes its country’s currency and zone', () => {
    expect(regionAfterMove(store, manama)).toEqual({
      currency: 'BHD',
      timeZone: 'Asia/Bahrain',
    });
  });

  test('leaves a locked currency, one that the owner chose, and one with no replacement', () => {
    expect(
      regionAfterMove({...store, currencyLocked: true}, manama).currency,
    ).toBe('KWD');
    expect(
      regionAfterMove({...store, timeZone: 'Asia/Bahrain'}, manama).currency,
    ).toBe('KWD');
    expect(
      regionAfterMove(store, {
        ...manama,
        country: 'SA',
        timeZone: 'Asia/Riyadh',
      }),
    ).toEqual({currency: 'KWD', timeZone: 'Asia/Riyadh'});
  });
});

test('a phone is read for the pin’s country rather than the currency’s', () => {
  expect(storeCountry({currency: 'KWD', timeZone: 'Asia/Bahrain'})).toBe('BH');
  expect(storeCountry({currency: 'OMR', timeZone: 'Asia/Dubai'})).toBe('OM');
});

test('the week starts on Saturday in the Gulf and Monday in Tunisia', () => {
  expect([weekOrder('KWD')[0], weekOrder('TND')[0]]).toEqual([5, 0]);
});

test('an area counts as named in either language', () => {
  expect(
    ['Block 4, salmiya', 'السالميه ق ٤', 'Block 4'].map(text =>
      namesArea(text, base.area!),
    ),
  ).toEqual([true, true, false]);
});
