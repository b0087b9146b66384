import {expect, test} from 'vitest';
import {formatPhone, parsePhone} from './phone';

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
