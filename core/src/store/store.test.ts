import {describe, expect, test} from 'vitest';
import {editedFields} from '../edits/edit';
import {missingParts, type StoreDetails} from './details';
import {storeInitials} from './initials';
import {mergeSaves} from './merge';
import {
  limitIn,
  namesArea,
  regionAfterMove,
  weekOrder,
  withAreaReplaced,
} from './region';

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

/** Each version is given as its changes to `from`. */
function merge(mine, theirs, {tries = [], from = base, yielded = []} = {}) {
  const whole = change => ({...from, ...change});
  return mergeSaves(
    {base: from, tries: tries.map(whole), mine: whole(mine)},
    whole(theirs),
    yielded,
  );
}
const asked = ({clashes}) => clashes.map(({part}) => part);

describe('two saves', () => {
  test('of different parts are both kept', () => {
    expect(merge({hours: '24/7'}, {listed: false})).toEqual({
      merged: {...base, hours: '24/7', listed: false},
      clashes: [],
    });
  });

  test('of one part clash unless they agree', () => {
    const mine = {name: 'Mine', defaultDueDay: 5};
    expect(merge(mine, {...mine, name: 'Theirs'})).toMatchObject({
      merged: mine,
      clashes: [{part: 'name'}],
    });
  });

  test('of pins in two countries also ask about what came with either', () => {
    const abroad = {
      lat: 26.2,
      lng: 50.58,
      timeZone: 'Asia/Bahrain',
      currency: 'BHD',
    };
    const result = merge({lat: 29.34}, abroad);
    expect(result.merged).toEqual({...base, lat: 29.34});
    expect(asked(result)).toEqual(['pin', 'timeZone', 'limit']);
  });

  test('of two pins keep what only one side edited, and never mix their coordinates', () => {
    const theirs = {addressText: 'Block 9', timeZone: 'Asia/Riyadh'};
    const result = merge({lat: 29.34}, {lng: 48.08, ...theirs});
    expect(result.merged).toEqual({...base, lat: 29.34, ...theirs});
    expect(asked(result)).toEqual(['pin']);
  });

  test('never put one’s limit under the other’s currency', () => {
    expect(
      merge({defaultCreditLimit: '80.000'}, {currency: 'BHD'}),
    ).toMatchObject({
      merged: {currency: 'KWD', defaultCreditLimit: '80.000'},
      clashes: [{part: 'limit'}],
    });
  });
});

describe('two saves of the hours', () => {
  const from = {...base, hours: 'Mo-Su 08:00-23:00'};
  const eid = '2027 Mar 09-2027 Mar 11 off "Eid al-Fitr"';

  test('keep one’s Eid and the other’s closed Sunday', () => {
    expect(
      merge(
        {hours: `${from.hours}; ${eid}`},
        {hours: 'Mo-Sa 08:00-23:00'},
        {from},
      ),
    ).toEqual({
      merged: {...base, hours: `Sa,Mo-Fr 08:00-23:00; ${eid}`},
      clashes: [],
    });
  });

  test('ask only about the days that both changed, and once for days alike', () => {
    const mine = {hours: `${from.hours}; Mo-We 09:00-23:00`};
    const theirs = {hours: `${from.hours}; Tu-Th off`};
    const {clashes} = merge(mine, theirs, {from});
    expect(clashes).toMatchObject([{part: 'hours', days: [1, 2]}]);
    expect(
      merge(mine, theirs, {from, yielded: [clashes[0]!.id]}).merged.hours,
    ).toBe('Sa-Su,Fr 08:00-23:00; Mo 09:00-23:00');
  });

  test('ask about special hours that share a date', () => {
    const mine = {hours: `${from.hours}; ${eid}`};
    const theirs = {
      hours: `${from.hours}; 2027 Mar 11-2027 Mar 12 10:00-12:00`,
    };
    expect(merge(mine, theirs, {from})).toMatchObject({
      merged: mine,
      clashes: [{dates: {from: '2027-03-09', to: '2027-03-12'}}],
    });
  });

  test('clash as a whole where one side has no days to compare', () => {
    expect(merge({hours: ''}, {hours: '24/7'}, {from}).clashes).toEqual([
      {id: expect.any(String), part: 'hours'},
    ]);
  });
});

describe('a save after one whose outcome is unknown', () => {
  const tried = {phone: '+96550000002'};

  test('stores a value that was typed back, and keeps the other device’s', () => {
    expect(merge({}, {...tried, name: 'Theirs'}, {tries: [tried]})).toEqual({
      merged: {...base, name: 'Theirs'},
      clashes: [],
    });
  });

  test('asks only about a value that it never sent', () => {
    const mine = {phone: '+96550000003'};
    expect(asked(merge(mine, tried, {tries: [tried]}))).toEqual([]);
    expect(
      asked(merge(mine, {phone: '+96550000004'}, {tries: [tried]})),
    ).toEqual(['phone']);
  });

  test('sends the fields of either, and no others', () => {
    const opened = {amount: '7.000', note: '', day: 1};
    expect(
      editedFields({
        base: opened,
        tries: [{...opened, amount: '9.000'}],
        mine: {...opened, note: 'Rice'},
      }),
    ).toEqual({amount: '7.000', note: 'Rice'});
  });
});

test('a second name counts only in the other script', () => {
  expect(missingParts({...base, altName: 'Noor Market'})).toContain('altName');
  expect(missingParts({...base, altName: 'النور'})).not.toContain('altName');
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
  const saved = {...base, country: 'KW', currencyLocked: false};
  const spot = (lat, lng, country, timeZone) => ({
    lat,
    lng,
    country,
    timeZone,
    area: null,
  });
  const manama = spot(26.2, 50.58, 'BH', 'Asia/Bahrain');
  const jahra = spot(29.34, 47.67, 'KW', 'Asia/Kuwait');

  test('proposes its country’s currency and zone', () => {
    expect(regionAfterMove(saved, saved, manama)).toEqual({
      currency: 'BHD',
      timeZone: 'Asia/Bahrain',
    });
  });

  test('leaves a locked currency, and one with no replacement', () => {
    expect(
      regionAfterMove(saved, {...saved, currencyLocked: true}, manama).currency,
    ).toBe('KWD');
    expect(
      regionAfterMove(saved, saved, spot(24.7, 46.7, 'SA', 'Asia/Riyadh')),
    ).toEqual({currency: 'KWD', timeZone: 'Asia/Riyadh'});
  });

  test('keeps the owner’s choices within a country, and on coming back to it', () => {
    const chosen = {currency: 'OMR', timeZone: 'Asia/Muscat'} as const;
    expect(regionAfterMove({...saved, ...chosen}, saved, jahra)).toEqual(
      chosen,
    );
    expect(
      regionAfterMove(
        {...manama, currency: 'BHD'},
        {...saved, ...chosen},
        jahra,
      ),
    ).toEqual(chosen);
  });
});

test.each([
  [50_000, 'KWD', 'IQD', 200_000_000],
  [120_500, 'KWD', 'JOD', 241_000],
  [500_000_000, 'IQD', 'KWD', 125_000],
  [120_500, 'KWD', 'BHD', 120_500],
  [200_000_000, 'IQD', 'KWD', 50_000],
  [0, 'KWD', 'IQD', 0],
  [999_999_999_999, 'KWD', 'IQD', 999_999_999_999],
] as const)(
  'a limit of %i fils in %s is proposed in %s as %i',
  (limit, from, to, proposed) => {
    expect(limitIn(to, limit, from)).toBe(proposed);
  },
);

test('an area is replaced in the address’s own language', () => {
  const jahra = {ar: 'الجهراء', en: 'Jahra'};
  expect(
    ['Block 4, salmiya', 'السالمية، قطعة ٤', 'Block 4'].map(text =>
      withAreaReplaced(text, base.area!, jahra),
    ),
  ).toEqual(['Block 4, Jahra', 'الجهراء، قطعة ٤', 'Block 4']);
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
