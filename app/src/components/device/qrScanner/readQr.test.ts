import {expect, jest, test} from '@jest/globals';
import {readQr} from './readQr';
import {cameraFrame, TOKEN} from './testing/cameraFrame';

test.each([
  ['plain', {}],
  ['a third as wide as the view', {share: 0.34}],
  ['blurred', {blur: 1.8}],
  ['turned', {turn: 37}],
  ['upside down', {turn: 180}],
  ['tilted', {turn: 12, lean: 0.25}],
  ['dim', {ink: 15, paper: 60, ground: 10}],
  ['on a dark-mode screen', {ground: 18}],
  ['inverted by the screen', {ink: 235, paper: 18, ground: 18}],
  [
    'all at once',
    {blur: 1.2, turn: 20, lean: 0.15, ink: 30, paper: 110, ground: 20},
  ],
])('reads a code that is %s', async (_name, view) => {
  expect(await readQr(await cameraFrame(view))).toBe(TOKEN);
});

test('finds nothing in a blank frame', async () => {
  expect(await readQr(await cameraFrame({ink: 255}))).toBeUndefined();
});

test('lets other work run while it reads', async () => {
  const frame = await cameraFrame();
  // A slow phone: every look at the clock finds it later.
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  let turns = 0;
  const other = setInterval(() => turns++, 0);
  const text = await readQr(frame).finally(() => {
    clearInterval(other);
    clock.mockRestore();
  });
  expect(text).toBe(TOKEN);
  expect(turns).toBeGreaterThan(1);
});
