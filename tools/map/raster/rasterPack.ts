import {
  hasTile,
  parseLocation,
  STREET_TILE_ZOOM,
  type Atlas,
  type Point,
} from '@credit-book/core';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {megabytes, throttled, type Report} from '../command';
import {writeInto} from '../packWriter';
import {MapToolError} from '../settings';
import {THEMES} from '../style/mapStyle';
import {distinctTiles, tilePath, tilesOver} from '../tileGrid';
import {planSheets, rasterRegions, streetDensity, type Sheet} from './plan';
import {keepingSheets, type Drawn} from './sheetStore';
import {openStudio, type Studio} from './studio';

interface RasterJob {
  /** The plain vector pack to draw from. */
  vectorDir: string;
  /** A location: only its surroundings are drawn. */
  area?: string;
  /** Where drawn sheets stay between runs. */
  sheetsDir: string;
  /** The vector pack's stamp. */
  stamp: string;
}

const MOST_BYTES = 80e6;

function pointOf(area: string): Point {
  const parsed = parseLocation(area);
  if (parsed.ok) return parsed.value;
  throw new MapToolError(
    '--ios-area takes coordinates, such as 29.3375,48.0756.',
  );
}

async function drawSheet(studio: Studio, sheet: Sheet): Promise<Drawn[]> {
  const themes = THEMES.map(async theme => {
    const pictures = await studio.paint(sheet, theme);
    // react-native-maps reads its tile cache from files with no extension.
    return sheet.tiles.map((tile, index): Drawn => [
      `${theme}/${sheet.set}/${tilePath(tile)}`,
      pictures[index]!,
    ]);
  });
  return (await Promise.all(themes)).flat();
}

/** Fills `ios/map/` inside `dir`, and stops short of the size limit. */
export async function buildRasterPack(
  dir: string,
  {vectorDir, area, sheetsDir, stamp}: RasterJob,
  report: Report,
): Promise<void> {
  const out = path.join(dir, 'ios/map');
  const atlasFile = readFileSync(path.join(vectorDir, 'atlas.json'));
  await writeInto(out, 'atlas.json', atlasFile);

  const atlas: Atlas = JSON.parse(atlasFile.toString());
  const regions = rasterRegions(atlas, area ? pointOf(area) : null);
  const streetTiles = distinctTiles(
    regions.flatMap(region =>
      tilesOver(region, STREET_TILE_ZOOM).filter(tile =>
        hasTile(atlas.tiles.streets, tile),
      ),
    ),
  );
  const sheets = planSheets(
    regions,
    streetDensity(streetTiles, tile =>
      readFileSync(path.join(vectorDir, `streets/${tilePath(tile)}.pbf`)),
    ),
  );
  report(`drawing ${sheets.length} sheets of iOS tiles`);

  const progress = throttled(report);
  const studio = await openStudio(vectorDir);
  const draw = keepingSheets(sheetsDir, stamp, sheet =>
    drawSheet(studio, sheet),
  );
  let [bytes, files] = [atlasFile.length, 0];
  try {
    for (const [done, sheet] of sheets.entries()) {
      const drawn = await draw(sheet);
      const size = drawn.reduce((sum, [, picture]) => sum + picture.length, 0);
      if (bytes + size > MOST_BYTES) {
        report(
          `iOS tiles are full; ${sheets.length - done} sheets are left to be enlarged from coarser ones`,
        );
        break;
      }
      await Promise.all(drawn.map(file => writeInto(out, ...file)));
      bytes += size;
      files += drawn.length;
      progress(`sheet ${done + 1} of ${sheets.length}, ${megabytes(bytes)}`);
    }
  } finally {
    await studio.close();
  }
  report(`built for iOS, ${files} tiles, ${megabytes(bytes)}`);
}
