import {expect, test} from 'vitest';
import {formatPhone, parsePhone} from './phone';
import {matchesSearch} from './search';

test.each([
  ['أَحمد', 'احمد', true],
  ['فاطمة', 'فاطمه', true],
  ['مصطفى', 'مصطفي', true],
  ['عبد الله', 'عبدالله', true],
  ['عبدالله', 'عبد الله', true],
  ['محـــمد', 'محمد', true],
  ['Café Nour', 'CAFE', true],
  ['Flat 12', '١٢', true],
  ['Nour Al-Salem', ' salem  nour', true],
  ['100%_', '%_', true],
  ['<b>x</b>', '<b>', true],
  ['Nour', '', true],
  ['سالم', 'سليم', false],
  ['Nour', '.*', false],
  ['Nour', '%', false],
])('searching %j for %j gives %s', (name, query, matches) => {
  expect(matchesSearch(name, query)).toBe(matches);
});

test.each([
  '5000 0001',
  '٥٠٠٠٠٠٠١',
  '00965-5000-0001',
  '96550000001',
  '\u202a+965 5000 0001\u202c',
  '(+965) 5000.0001',
])('reads the phone %j in Kuwait', text => {
  expect(parsePhone(text, 'KW')).toEqual({ok: true, value: '+96550000001'});
});

test.each(['', '5000', 'call 50000001', '+965 5000 00011'])(
  'refuses the phone %j',
  text => {
    expect(parsePhone(text, 'KW')).toEqual({
      ok: false,
      reason: 'invalid_phone',
    });
  },
);

test('a phone’s groups keep their order in Arabic text', () => {
  expect(formatPhone('+96550000001')).toMatch(
    /^\u2066\+965 500 ?0 ?0001\u2069$/,
  );
});
