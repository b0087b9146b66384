import path from 'node:path';
import {parseArgs} from 'node:util';
import {readWorld} from './base/coastline';
import {runCommand} from './command';
import {chosenCountries, DOWNLOAD_DIR, MapToolError} from './settings';
import {downloadStreets} from './streets/download';

/** OpenStreetMap of August 2021 for the Gulf states, about 200 MB. */
const PINNED_TILES =
  'https://codeload.github.com/tokenless-tiles/gcc-states/tar.gz/9d3372d372775e857d36f0dd53aa0e32d49a976f';

await runCommand(async report => {
  const {values: flags, positionals} = parseArgs({
    allowPositionals: true,
    options: {out: {type: 'string', default: DOWNLOAD_DIR}},
  });
  const countries = chosenCountries(process.env);
  const world = await readWorld();
  const lands = countries.map(country => {
    const land = world.find(candidate => candidate.country === country);
    if (land) return land;
    throw new MapToolError(`MAP_COUNTRIES: there is no country ${country}.`);
  });
  const url = positionals[0] ?? PINNED_TILES;
  await downloadStreets({url, lands, dir: path.resolve(flags.out)}, report);
  report('done. "npm start" or "npm run map:pack" now builds them in.');
});
