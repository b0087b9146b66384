import type {Tile} from '@credit-book/core';
import Database from 'better-sqlite3';
import {gunzipSync, gzipSync} from 'node:zlib';
import {MapToolError} from '../settings';

export interface StreetTile extends Tile {
  gzipped: Buffer;
}

/** MBTiles counts rows from the south. */
const flipped = (z: number, row: number): number => 2 ** z - 1 - row;

export function streetTile(tile: Tile, data: Buffer): StreetTile {
  const isGzipped = data[0] === 0x1f && data[1] === 0x8b;
  return {...tile, gzipped: isGzipped ? data : gzipSync(data)};
}

export function tileBytes(tile: StreetTile): Buffer {
  return gunzipSync(tile.gzipped);
}

export function* readMbtiles(file: string): Generator<StreetTile> {
  const db = new Database(file, {readonly: true});
  try {
    const rows = db.prepare<[], Tile & {data: Buffer}>(
      'select zoom_level z, tile_column x, tile_row y, tile_data data from tiles',
    );
    for (const {z, x, y, data} of rows.iterate()) {
      yield streetTile({z, x, y: flipped(z, y)}, data);
    }
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    throw new MapToolError(`${file} is not an MBTiles file: ${error.message}.`);
  } finally {
    db.close();
  }
}

export function writeMbtiles(file: string, tiles: StreetTile[]): void {
  const db = new Database(file);
  db.exec(`
    create table metadata (name text, value text);
    insert into metadata values ('name', 'streets'), ('format', 'pbf'),
      ('attribution', '© OpenMapTiles © OpenStreetMap contributors');
    create table tiles (zoom_level integer, tile_column integer, tile_row integer,
      tile_data blob, primary key (zoom_level, tile_column, tile_row));`);
  const insert = db.prepare('insert or replace into tiles values (?, ?, ?, ?)');
  db.transaction(() => {
    for (const {z, x, y, gzipped} of tiles) {
      insert.run(z, x, flipped(z, y), gzipped);
    }
  })();
  db.close();
}
