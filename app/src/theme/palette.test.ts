import {expect, test} from '@jest/globals';
import {darkPalette, lightPalette} from './palette';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...pair) {
  const [dim, bright] = pair.map(luminance).sort((a, b) => a - b);
  return (bright + 0.05) / (dim + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all %s text has a contrast of 4.5', (_, palette) => {
  const {ink, wash, text, card, ground, well, onBrand} = palette;
  const pairs = [
    [onBrand, palette.brand],
    [onBrand, palette.brandDanger],
    [onBrand, palette.brandSuccess],
    ...Object.keys(ink).flatMap(tone => [
      [ink[tone], wash[tone]],
      [text, wash[tone]],
    ]),
    ...[text, ...Object.values(ink)].flatMap(colour =>
      [card, ground, well].map(under => [colour, under]),
    ),
  ];
  expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
});
