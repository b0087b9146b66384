import fs from 'node:fs';
import {expect, it, vi} from 'vitest';
import {scratchDir} from '../testing/tinyTiles';
import type {Sheet} from './plan';
import {keepingSheets, type Drawn} from './sheetStore';

const sheets = [1, 2, 3].map((x): Sheet => ({
  set: 'streets',
  z: 16,
  tiles: [{z: 16, x, y: 0}],
}));
const paint = async ({tiles}: Sheet): Promise<Drawn[]> =>
  tiles.map(({x}) => [`light/${x}`, Buffer.from([x, 255])]);

it('goes on after an interruption, and draws only what is missing', async () => {
  const dir = scratchDir();
  await keepingSheets(dir, 'same', paint)(sheets[0]!);
  const broken = keepingSheets(dir, 'same', () =>
    Promise.reject(new Error('stopped')),
  );
  await expect(broken(sheets[1]!)).rejects.toThrow('stopped');

  const draw = vi.fn(paint);
  expect(
    await Promise.all(sheets.map(keepingSheets(dir, 'same', draw))),
  ).toEqual(await Promise.all(sheets.map(paint)));
  expect(draw.mock.calls.flat()).toEqual(sheets.slice(1));
});

it('draws afresh under a new stamp, and deletes the old sheets', async () => {
  const dir = scratchDir();
  const draw = vi.fn(paint);
  for (const stamp of ['old', 'new'])
    await keepingSheets(dir, stamp, draw)(sheets[0]!);
  expect(draw).toHaveBeenCalledTimes(2);
  expect(fs.readdirSync(dir)).toEqual(['new']);
});
