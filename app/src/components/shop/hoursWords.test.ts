import {numberStyleFor} from '@credit-book/core';
import {expect, test} from '@jest/globals';
import {createTranslator} from '@/i18n';
import {createFormat} from '@/i18n/format';
import {hoursWords} from './hoursWords';

const FRIDAY_10_PM = Date.parse('2027-03-05T22:00:00+03:00');

function localisationOf(language) {
  const style = numberStyleFor(language, {region: 'KW', decimalMark: '.'});
  const {t} = createTranslator(language, style);
  const format = createFormat(t, language, 'KW', style);
  return {format, words: hoursWords(t, format)};
}

const lineIn = (language, hours) =>
  localisationOf(language).words.openLine(
    {hours, timeZone: 'Asia/Kuwait'},
    FRIDAY_10_PM,
  );

test.each([
  ['08:00-23:00', 'warning', 'Open until 11 pm', 'مفتوح حتى ١١ مساءً'],
  ['08:00-24:00', 'success', 'Open until midnight', 'مفتوح حتى منتصف الليل'],
  ['08:00-01:30', 'success', 'Open until 1:30 am', 'مفتوح حتى ١:٣٠ ليلًا'],
  ['24/7', 'success', 'Open 24 hours', 'مفتوح طوال اليوم'],
  ['23:00-04:00', 'neutral', 'Opens 11 pm', 'يفتح ١١ مساءً'],
  ['08:00-20:00', 'neutral', 'Opens tomorrow 8 am', 'يفتح غدًا ٨ صباحًا'],
  [
    'Su-Th 08:00-20:00',
    'neutral',
    'Opens Sun 8 am',
    'يفتح الأحد الساعة ٨ صباحًا',
  ],
  ['off', 'neutral', 'Closed', 'مغلق'],
])('%s late on a Friday', (hours, tone, english, arabic) => {
  const plain = language => lineIn(language, hours).text.replace(/\s/g, ' ');
  expect([lineIn('en', hours).tone, plain('en'), plain('ar')]).toEqual([
    tone,
    english,
    arabic,
  ]);
});

test('an opening a week or more away is named by its date', () => {
  expect(lineIn('en', 'Fr 08:00-20:00').text).toMatch(/^Opens 12\sMarch/);
});

test('there is no line without hours that we can read', () => {
  expect([lineIn('en', ''), lineIn('en', 'ask next door')]).toEqual([
    null,
    null,
  ]);
});

test('distances are rounded, in the reader’s digits', () => {
  const texts = language =>
    [2, 347, 996, 1249].map(metres =>
      localisationOf(language).format.distance(metres).replace(/\s/g, ' '),
    );
  expect(texts('en')).toEqual(['10 m', '350 m', '1 km', '1.2 km']);
  expect(texts('ar')).toEqual(['١٠ م', '٣٥٠ م', '١ كم', '١٫٢ كم']);
});
