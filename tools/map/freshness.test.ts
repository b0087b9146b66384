import fs from 'node:fs';
import path from 'node:path';
import {expect, it, vi} from 'vitest';
import {refresh, stampOf, type PackPart} from './freshness';
import {writeInto} from './packWriter';
import {findSources} from './settings';
import {writeMbtiles} from './streets/mbtiles';
import {roadTile, SALMIYA, scratchDir} from './testing/tinyTiles';

const part = (stamp: string) =>
  ({
    folders: ['web'],
    stamp,
    build: vi.fn((dir: string) => writeInto(dir, `web/${stamp}`, '')),
  }) satisfies PackPart;
const filesIn = (dir: string) => fs.readdirSync(path.join(dir, 'web'));

it('builds once for callers that come together, and again when stale or deleted', async () => {
  const dir = scratchDir();
  const first = part('first');
  await Promise.all([1, 2, 3].map(() => refresh(dir, first)));
  expect(first.build).toHaveBeenCalledOnce();

  expect(await refresh(dir, part('second'))).toBe(true);
  expect(filesIn(dir)).toEqual(['second']);
  fs.rmSync(path.join(dir, 'web'), {recursive: true});
  expect(await refresh(dir, part('second'))).toBe(true);
});

it('keeps the last pack when a build fails', async () => {
  const dir = scratchDir();
  await refresh(dir, part('good'));
  const broken = {
    ...part('bad'),
    build: () => Promise.reject(new Error('disk full')),
  };
  await expect(refresh(dir, broken)).rejects.toThrow('disk full');
  expect(filesIn(dir)).toEqual(['good']);
  expect(await refresh(dir, part('good'))).toBe(false);
});

it('goes stale when streets arrive or change, but not for a country that was not chosen', () => {
  const dir = scratchDir();
  const stampAfter = (file: string, data: string) => {
    fs.writeFileSync(path.join(dir, file), data);
    return stampOf(findSources({MAP_SOURCES: dir}));
  };
  const empty = stampOf(findSources({MAP_SOURCES: dir}));
  expect(stampAfter('om.mbtiles', 'a')).toBe(empty);
  const stamps = [
    empty,
    stampAfter('kw.mbtiles', 'a'),
    stampAfter('kw.mbtiles', 'ab'),
  ];
  expect(new Set(stamps).size).toBe(3);
});

it('stays fresh when the same streets are downloaded again, or elsewhere', () => {
  const [first, second] = [scratchDir(), scratchDir()].map(dir => {
    writeMbtiles(path.join(dir, 'kw.mbtiles'), [roadTile(SALMIYA)]);
    return stampOf(findSources({MAP_SOURCES: dir}));
  });
  expect(second).toBe(first);
});

it('names a wrong setting', () => {
  expect(() => findSources({MAP_COUNTRIES: 'kuwait'})).toThrow('MAP_COUNTRIES');
  expect(() =>
    findSources({MAP_SOURCES: path.join(scratchDir(), 'no')}),
  ).toThrow('MAP_SOURCES');
});
