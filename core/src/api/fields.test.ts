import {expect, test} from 'vitest';
import {
  aboveZero,
  emailField,
  nameField,
  noteField,
  orBlank,
  ownPhoneField,
  phoneField,
  signInCodeField,
  typedAmount,
  typedDueDay,
} from './fields';

const amount = aboveZero(typedAmount('.'));

test.each([
  [' Sara@Example.COM\u200f ', 'sara@example.com', emailField],
  ['١٢٣ ٤٥٦', '123456', signInCodeField],
  ['  أبو \n خالد\u0000\u202e ', 'أبو خالد', nameField],
  ['<b>x</b>', '<b>x</b>', nameField],
  ['rice\r\noil\ud83d', 'rice\noil', noteField],
  ['🍞'.repeat(500), '🍞'.repeat(500), noteField],
  [' ٢٨ ', 28, typedDueDay],
  ['١٢٫٥', '12.500', amount],
  [' ', null, orBlank(phoneField('KW'))],
  ['3600 0001', '+97336000001', phoneField('BH')],
  ['٥٠٠٠ ٠٠٠١', '50000001', ownPhoneField],
  ['00965 5000 0001', '+96550000001', ownPhoneField],
])('case %# is tidied', (typed, value, field) => {
  expect(field.parse(typed)).toBe(value);
});

test.each([
  ['sara@', 'invalid_email', emailField],
  ['a@example.com\nBcc: b@example.com', 'invalid_email', emailField],
  ['12345', 'invalid_code', signInCodeField],
  [' \u200f', 'required', nameField],
  [undefined, 'required', nameField],
  ['x'.repeat(501), 'too_long', noteField],
  ['29', 'invalid_due_day', typedDueDay],
  ['1e1', 'invalid_due_day', typedDueDay],
  ['0.000', 'zero', amount],
  ['1,250', 'ambiguous', amount],
  ['+965 1', 'invalid_phone', ownPhoneField],
])('case %# is refused with its reason', (typed, reason, field) => {
  expect(
    field.safeParse(typed).error.issues.map(issue => issue.message),
  ).toEqual([reason]);
});
