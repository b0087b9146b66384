import {formatPhone} from '@credit-book/core';
import {expect, test} from '@jest/globals';
import {isolate} from '@/i18n/isolate';
import {directionOf} from './direction';

test.each([
  [`${isolate('خالد')} has KD 5.000 available.`, 'ltr'],
  [`${isolate('Al Noor')}، ${isolate('Salmiya')} مغلق.`, 'rtl'],
  ['12 Salem Street.', 'ltr'],
  ['٢ حليب وخبز (Lurpak)', 'rtl'],
  ['١٢٫٥٠٠\u00a0د.ك', 'rtl'],
  [formatPhone('+96550000001'), 'ltr'],
  ['29.3375, 48.0756', 'ltr'],
])('%s runs %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});
