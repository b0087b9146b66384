import sharp from 'sharp';
import {expect, test} from 'vitest';
import {formWith} from '../testing/client';
import {picture} from '../testing/images';
import {testServer} from '../testing/testServer';

/** 1200 × 300: a red square, then blue. */
const sign = async () =>
  sharp(await picture(900, 300)).extend({left: 300, background: '#ff0000'});

/** The stored square's side, and the colours at its top left, middle left and middle right. */
async function stored(bytes, query) {
  const person = await (await testServer()).person();
  const {key} = await person.call('POST', `/media?${query}`, formWith(bytes));
  const {body} = await person.send<Buffer>('GET', `/media/${key}`);
  const {data, info} = await sharp(body)
    .raw()
    .toBuffer({resolveWithObject: true});
  expect(info.height).toBe(info.width);
  const colourAt = (x, y) => {
    const at =
      Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
    const [red, , blue] = data.subarray(at * 3);
    return red < 128 ? 'blue' : blue < 128 ? 'red' : 'white';
  };
  return [
    info.width,
    colourAt(0.1, 0.1),
    colourAt(0.1, 0.5),
    colourAt(0.9, 0.5),
  ];
}

test.each([
  ['zoom=1', [1200, 'white', 'red', 'blue']],
  ['zoom=4', [300, 'blue', 'blue', 'blue']],
  ['zoom=4&x=0.125', [300, 'red', 'red', 'red']],
  ['zoom=2&x=0&y=1', [600, 'white', 'red', 'blue']],
  ['zoom=20&x=1&y=0', [100, 'blue', 'blue', 'blue']],
])(
  'a wide sign uploaded with %s is kept as that square',
  async (query, seen) => {
    expect(await stored(await (await sign()).png().toBuffer(), query)).toEqual(
      seen,
    );
  },
);

test('the square is taken from the upright picture', async () => {
  // Orientation 6 shows the sensor's left at the top.
  const turned = await (
    await sign()
  )
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  expect(await stored(turned, 'zoom=4&y=0')).toEqual([
    300,
    'red',
    'red',
    'red',
  ]);
});

test('a square that makes no sense is refused', async () => {
  const person = await (await testServer()).person();
  for (const query of ['zoom=0', 'zoom=21', 'zoom=big', 'zoom=2&x=-1']) {
    const {status} = await person.send(
      'POST',
      `/media?${query}`,
      formWith(await picture()),
    );
    expect(status).toBe(400);
  }
});
