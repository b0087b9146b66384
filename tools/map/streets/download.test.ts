import {once} from 'node:events';
import fs from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {create} from 'tar';
import {expect, it, onTestFinished} from 'vitest';
import type {CountryLand} from '../base/coastline';
import {writeInto} from '../packWriter';
import {
  DOHA,
  MANAMA,
  roadTile,
  SALMIYA,
  scratchDir,
} from '../testing/tinyTiles';
import {tilePath} from '../tileGrid';
import {downloadStreets} from './download';
import {readMbtiles, tileBytes, writeMbtiles} from './mbtiles';

const square = (country: string, {lat, lng}: typeof SALMIYA): CountryLand => ({
  country,
  polygons: [
    [
      [
        [lng - 0.1, lat - 0.1],
        [lng + 0.1, lat - 0.1],
        [lng + 0.1, lat + 0.1],
        [lng - 0.1, lat + 0.1],
        [lng - 0.1, lat - 0.1],
      ],
    ],
  ],
});
const lands = [square('KW', SALMIYA), square('BH', MANAMA)];
const kuwait = [roadTile(SALMIYA, {z: 9}), roadTile(SALMIYA)];
const bahrain = [roadTile(MANAMA)];
const gulf = [...kuwait, ...bahrain, roadTile(DOHA)];

async function archiveOf(tiles = gulf): Promise<Buffer> {
  const dir = scratchDir();
  for (const tile of tiles) {
    await writeInto(dir, `repo/tiles/${tilePath(tile)}.pbf`, tileBytes(tile));
  }
  await writeInto(dir, 'repo/README.md', 'Not a tile');
  return create({cwd: dir, gzip: true}, ['repo']).concat();
}

async function download(
  dir: string,
  body: Buffer,
  status = 200,
): Promise<void> {
  const server = createServer((_, reply) => reply.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/tiles`;
  await downloadStreets({url, lands, dir}, () => {});
}

function expectOwnTilesOnly(dir: string): void {
  const read = (file: string) => [...readMbtiles(path.join(dir, file))];
  expect(fs.readdirSync(dir)).toEqual(['bh.mbtiles', 'kw.mbtiles']);
  expect(read('kw.mbtiles').sort((a, b) => a.z - b.z)).toEqual(kuwait);
  expect(read('bh.mbtiles')).toEqual(bahrain);
}

it('cuts the chosen countries out of an archive of tiles', async () => {
  const dir = scratchDir();
  await download(dir, await archiveOf());
  expectOwnTilesOnly(dir);
});

it('cuts them out of an MBTiles file', async () => {
  const [dir, file] = [scratchDir(), path.join(scratchDir(), 'gulf.mbtiles')];
  writeMbtiles(file, gulf);
  await download(dir, fs.readFileSync(file));
  expectOwnTilesOnly(dir);
});

it('names what went wrong and keeps the streets that it had', async () => {
  const dir = scratchDir();
  const archive = await archiveOf();
  await download(dir, archive);

  await expect(download(dir, archive, 404)).rejects.toThrow('HTTP 404');
  await expect(
    download(dir, Buffer.from('<html>Sign in to the Wi-Fi</html>')),
  ).rejects.toThrow('neither an MBTiles file');
  await expect(download(dir, archive.subarray(0, -60))).rejects.toThrow(
    'whole tar archive',
  );
  await expect(download(dir, await archiveOf(kuwait))).rejects.toThrow(
    'no streets of BH',
  );
  expectOwnTilesOnly(dir);
});
