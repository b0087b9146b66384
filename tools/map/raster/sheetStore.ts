import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {deserialize, serialize} from 'node:v8';
import type {Sheet} from './plan';

/** A file of the pack, and its picture. */
export type Drawn = [file: string, picture: Buffer];
type Draw = (sheet: Sheet) => Promise<Drawn[]>;

/**
 * Keeps in `dir` each sheet that `draw` gives, so that an interrupted run
 * goes on where it stopped. Sheets of any other stamp are deleted.
 */
export function keepingSheets(dir: string, stamp: string, draw: Draw): Draw {
  const kept = path.join(dir, stamp);
  fs.mkdirSync(kept, {recursive: true});
  for (const other of fs.readdirSync(dir)) {
    if (other !== stamp) fs.rmSync(path.join(dir, other), {recursive: true});
  }
  return async sheet => {
    const name = createHash('sha256').update(JSON.stringify(sheet));
    const file = path.join(kept, name.digest('hex'));
    if (fs.existsSync(file)) return deserialize(fs.readFileSync(file));
    const drawn = await draw(sheet);
    fs.writeFileSync(`${file}.draft`, serialize(drawn));
    fs.renameSync(`${file}.draft`, file);
    return drawn;
  };
}
