import path from 'node:path';
import {parseArgs} from 'node:util';
import {runCommand} from './command';
import {refresh, stampOf} from './freshness';
import {findSources, MapToolError, PACK_DIR} from './settings';

await runCommand(async report => {
  const {values: flags} = parseArgs({
    options: {
      'require-streets': {type: 'boolean'},
      ios: {type: 'boolean'},
      'ios-area': {type: 'string'},
      out: {type: 'string', default: PACK_DIR},
    },
  });
  const packDir = path.resolve(flags.out);
  const sources = findSources(process.env);

  const missing = sources.countries.filter(
    country =>
      !sources.streetFiles.some(
        file => path.parse(file).name === country.toLowerCase(),
      ),
  );
  if (missing.length > 0) {
    const advice = `no streets for ${missing.join(', ')}. Run "npm run map:streets" to download them.`;
    if (flags['require-streets']) throw new MapToolError(advice);
    report(advice);
  }

  // The builders are loaded only when needed, which keeps a fresh run quick.
  const stamp = stampOf(sources);
  await refresh(packDir, {
    folders: ['web', 'android'],
    stamp,
    build: async draftDir => {
      const {buildVectorPack} = await import('./vectorPack');
      await buildVectorPack(draftDir, sources, report);
    },
  });

  const area = flags['ios-area'];
  if (!flags.ios && !area) return;
  await refresh(packDir, {
    folders: ['ios'],
    stamp: `${stamp} ${area ?? 'whole'}`,
    build: async draftDir => {
      const {buildRasterPack} = await import('./raster/rasterPack');
      const vectorDir = path.join(packDir, 'android/map');
      const sheetsDir = path.join(packDir, 'ios.sheets');
      await buildRasterPack(
        draftDir,
        {vectorDir, area, sheetsDir, stamp},
        report,
      );
    },
  });
});
