import {STREET_TILE_ZOOM, type Tile} from '@credit-book/core';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {list} from 'tar';
import type {CountryLand} from '../base/coastline';
import {megabytes, throttled, type Report} from '../command';
import {MapToolError, streetFileOf} from '../settings';
import {countryCut} from './countryCut';
import {
  readMbtiles,
  streetTile,
  writeMbtiles,
  type StreetTile,
} from './mbtiles';

export interface StreetOrder {
  /** An MBTiles file, or a tar archive (gzipped or not) of `{z}/{x}/{y}.pbf` files. */
  url: string;
  lands: CountryLand[];
  dir: string;
}

const TILE_FILE = /(?:^|\/)(\d+)\/(\d+)\/(\d+)\.(?:pbf|mvt)$/;
const SQLITE_MARK = 'SQLite format 3';

async function save(url: string, file: string, report: Report): Promise<void> {
  const progress = throttled(report);
  try {
    const reply = await fetch(url);
    if (!reply.ok || !reply.body) throw new Error(`HTTP ${reply.status}`);
    await pipeline(
      reply.body,
      async function* (chunks) {
        let bytes = 0;
        for await (const chunk of chunks) {
          progress(`${megabytes((bytes += chunk.length))} downloaded`);
          yield chunk;
        }
      },
      fs.createWriteStream(file),
    );
  } catch (error) {
    const {message, cause} = error as Error;
    const why = cause instanceof Error ? cause.message : message;
    throw new MapToolError(`could not download ${url}: ${why}.`);
  }
}

function isSqlite(file: string): boolean {
  const head = Buffer.alloc(SQLITE_MARK.length);
  const handle = fs.openSync(file, 'r');
  fs.readSync(handle, head);
  fs.closeSync(handle);
  return head.toString() === SQLITE_MARK;
}

/** Tiles are read from the archive in memory, so none of its paths reaches the disk. */
async function tilesIn(
  file: string,
  wanted: (tile: Tile) => boolean,
): Promise<StreetTile[]> {
  const tiles: StreetTile[] = [];
  if (isSqlite(file)) {
    for (const tile of readMbtiles(file)) if (wanted(tile)) tiles.push(tile);
    return tiles;
  }
  await list({
    file,
    strict: true,
    onReadEntry(entry) {
      const [, z, x, y] = TILE_FILE.exec(entry.path) ?? [];
      const tile = {z: Number(z), x: Number(x), y: Number(y)};
      if (z === undefined || !wanted(tile)) return;
      const chunks: Buffer[] = [];
      entry.on('data', chunk => chunks.push(chunk));
      entry.on('end', () =>
        tiles.push(streetTile(tile, Buffer.concat(chunks))),
      );
    },
  }).catch((error: Error) => {
    throw new MapToolError(
      `the download is neither an MBTiles file nor a whole tar archive: ${error.message}.`,
    );
  });
  return tiles;
}

/** Writes one MBTiles file for each country. Any failure leaves the earlier files as they were. */
export async function downloadStreets(
  {url, lands, dir}: StreetOrder,
  report: Report,
): Promise<void> {
  const cuts = lands.map(land => ({
    country: land.country,
    holds: countryCut(land),
  }));
  const scratch = fs.mkdtempSync(path.join(tmpdir(), 'map-streets-'));
  try {
    const download = path.join(scratch, 'download');
    report(`downloading ${url}`);
    await save(url, download, report);
    const tiles = await tilesIn(download, tile =>
      cuts.some(cut => cut.holds(tile)),
    );

    const shares = cuts.map(({country, holds}) => ({
      country,
      tiles: tiles.filter(holds),
    }));
    const empty = shares.find(
      share => !share.tiles.some(tile => tile.z === STREET_TILE_ZOOM),
    );
    if (empty)
      throw new MapToolError(
        `the download has no streets of ${empty.country}.`,
      );

    fs.mkdirSync(dir, {recursive: true});
    for (const share of shares) {
      const file = streetFileOf(dir, share.country);
      fs.rmSync(`${file}.draft`, {force: true});
      writeMbtiles(`${file}.draft`, share.tiles);
      fs.renameSync(`${file}.draft`, file);
      report(
        `${path.basename(file)}: ${share.tiles.length} tiles, ${megabytes(fs.statSync(file).size)}`,
      );
    }
  } finally {
    fs.rmSync(scratch, {recursive: true});
  }
}
