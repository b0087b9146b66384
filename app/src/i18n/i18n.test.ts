import {numberStyleFor} from '@credit-book/core';
import {describe, expect, test} from '@jest/globals';
import {createTranslator} from '.';
import {ar} from './ar';
import {en} from './en';
import {createFormat} from './format';

const FORMS = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};
const PLURAL = /_(zero|one|two|few|many|other)$/;

const phrases = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : phrases(value, `${path}${key}.`),
  );
const english = Object.fromEntries(phrases(en));
const arabic = Object.fromEntries(phrases(ar));
const stems = all =>
  [...new Set(Object.keys(all).map(key => key.replace(PLURAL, '')))].sort();

function localisationOf(language, region) {
  const style = numberStyleFor(language, {region, decimalMark: '.'});
  const {t} = createTranslator(language, style);
  return {t, format: createFormat(t, language, region, style)};
}

describe('the two languages', () => {
  test('have the same phrases', () => {
    expect(stems(arabic)).toEqual(stems(english));
  });

  test.each([
    ['en', english],
    ['ar', arabic],
  ])('%s has every plural form', (language, all) => {
    const wanted = Object.keys(all)
      .filter(key => /_(one|few)$/.test(key))
      .flatMap(key =>
        FORMS[language].map(form => key.replace(PLURAL, `_${form}`)),
      );
    expect(wanted.filter(key => !(key in all))).toEqual([]);
  });

  test('fill in the same values', () => {
    const names = phrase =>
      [...phrase.matchAll(/{{(\w+)/g)]
        .map(match => match[1])
        .filter(name => name !== 'count');
    const differing = Object.keys(english).filter(
      key =>
        String([...new Set(names(english[key]))].sort()) !==
        String([...new Set(names(arabic[key]))].sort()),
    );
    expect(differing).toEqual([]);
  });

  test('write counts in the reader’s digits', () => {
    expect(
      Object.keys(arabic).filter(key => arabic[key].includes('{{count}}')),
    ).toEqual([]);
  });
});

test.each([
  ['تسديد', /دفع(ة|ات)/],
  ['شركة الدفع', /مزوّد/],
  ['عملية', /قيد|قيود/],
  ['عليه or له', /رصيد/],
  ['أغلق دفتره', /محل مغلق/],
  ['إسقاط دين', /شطب (ال)?دين|المشطوب/],
  ['ردّ مبلغ', /ردّ نقود/],
  ['حساب قديم', /حساب (ال)?سابق/],
  ['حاول مجددًا', /حاول مرة أخرى/],
])('Arabic says %s, and has no second word for it', (_word, other) => {
  expect(Object.keys(arabic).filter(key => other.test(arabic[key]))).toEqual(
    [],
  );
});

test('Arabic picks its plural form without the engine’s help', () => {
  const {t} = localisationOf('ar', 'KW');
  expect([2, 3, 11, 100].map(count => t('common.minutes', {count}))).toEqual([
    'دقيقتين',
    '٣ دقائق',
    '١١ دقيقة',
    '١٠٠ دقيقة',
  ]);
});

test('a user’s text is not read as a phrase', () => {
  expect(
    localisationOf('en', 'KW').t('auth.codeSent', {
      email: '$t(auth.code) {{email}} <b>',
    }),
  ).toContain('$t(auth.code) {{email}} <b>');
});

test.each([
  ['ar', 'SA', '١٠ مارس ٢٠٢٠'],
  ['ar', 'JO', '١٠ آذار ٢٠٢٠'],
  ['ar', 'TN', '10 مارس 2020'],
  ['en', 'KW', '10 March 2020'],
])('dates in %s-%s are Gregorian', (language, region, text) => {
  expect(
    localisationOf(language, region)
      .format.date('2020-03-10')
      .replace('\u00a0', ' '),
  ).toBe(text);
});

test('noon is pm and midnight is am', () => {
  expect(
    [0, 510, 750, 1440].map(localisationOf('en', 'KW').format.time),
  ).toEqual(['12 am', '8:30 am', '12:30 pm', '12 am']);
});

test('Arabic names the part of the day', () => {
  expect(
    [60, 510, 750, 1200].map(localisationOf('ar', 'KW').format.time),
  ).toEqual(['١ ليلًا', '٨:٣٠ صباحًا', '١٢:٣٠ ظهرًا', '٨ مساءً']);
});

test('a wait is rounded up', () => {
  expect(
    [1, 59, 61, 600, 7201].map(localisationOf('en', 'KW').format.wait),
  ).toEqual(['1 second', '59 seconds', '2 minutes', '10 minutes', '3 hours']);
});

test('a shop goes by its name in the reader’s script', () => {
  const store = {name: 'بقالة النور', altName: 'Al Noor'};
  expect(localisationOf('en', 'KW').format.storeName(store)).toBe('Al Noor');
  expect(localisationOf('ar', 'KW').format.storeName(store)).toBe(
    'بقالة النور',
  );
  expect(
    localisationOf('en', 'KW').format.storeName({...store, altName: null}),
  ).toBe('بقالة النور');
});
