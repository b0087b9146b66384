import type {Place} from '@credit-book/core';
import {expect, it} from 'vitest';
import {mergePlaces} from './placeList';

const place = (en: string, ar: string, lat: number): Place => ({
  en,
  ar,
  aliases: [],
  country: 'KW',
  kind: 'area',
  lat,
  lng: 48,
});
const surra = place('Surra', 'السرة', 29.31);

it('drops a misspelling beside our own area and a stray namesake, but keeps a distant one', () => {
  const distant = place('Surra', 'السرة', 28.7);
  const others = [
    place('Sura', 'سورا', 29.315),
    place('As Surrah', 'السره', 29.4),
    distant,
  ];
  expect(mergePlaces([surra], others)).toEqual([surra, distant]);
});

it('takes an Arabic name from a later source when the first had none', () => {
  expect(mergePlaces([], [place('Surra', 'Surra', 29.31), surra])).toEqual([
    surra,
  ]);
});
