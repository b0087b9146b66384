import {hasTile} from '@credit-book/core';
// This build runs its worker from a file, as the content security policy demands.
import maplibre from 'maplibre-gl/dist/maplibre-gl-csp';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-csp-worker.js?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {loadAtlas} from './atlas';
import {openPackFile, PACK_URL} from './packFiles.web';

export {maplibre};
export const PACK_ROOT = 'pack://map/';

const TILE = /^(base|streets)\/(\d+)\/(\d+)\/(\d+)\.pbf$/;

/** Most of the world has no tile, and the atlas knows that without asking the server. */
async function isMissingTile(file: string): Promise<boolean> {
  const [, set, ...numbers] = TILE.exec(file) ?? [];
  if (set !== 'base' && set !== 'streets') return false;
  const [z = 0, x = 0, y = 0] = numbers.map(Number);
  return !hasTile((await loadAtlas()).tiles[set], {z, x, y});
}

maplibre.setWorkerUrl(workerUrl);
maplibre.addProtocol('pack', async ({url, type}, {signal}) => {
  const file = url.slice(PACK_ROOT.length);
  if (await isMissingTile(file)) return {data: new ArrayBuffer(0)};
  const reply = await openPackFile(file, signal);
  return {data: await (type === 'json' ? reply.json() : reply.arrayBuffer())};
});

// Joins Arabic letters. If it cannot be fetched, the streets and pins are still worth drawing.
maplibre.setRTLTextPlugin(`${PACK_URL}rtl-text.js`, false).catch(() => {});
