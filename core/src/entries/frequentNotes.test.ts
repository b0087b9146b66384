import {expect, test} from 'vitest';
import {frequentNotes} from './frequentNotes';

test('offers short notes that were written twice or more, the commonest first', () => {
  const long = 'For the wedding of his eldest son';
  expect(
    frequentNotes([
      'Milk',
      '',
      '',
      'خبز',
      long,
      'Milk',
      'خبز',
      'Gas',
      long,
      'خبز',
    ]),
  ).toEqual(['خبز', 'Milk']);
});
