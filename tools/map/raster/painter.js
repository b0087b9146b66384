// Runs in the browser that draws the raster tiles, so Node's types do not check it.

const TILE_POINTS = 256;
const SCALE = 2;
/** Drawn and thrown away, so that a label near the edge is placed as on the next sheet. */
const MARGIN_POINTS = 96;
const QUALITY = 0.3;
const DRAWING_CALLS = ['clear', 'drawArrays', 'drawElements'];

const arabicReady = maplibregl.setRTLTextPlugin('/rtl-text.js', false);
const maps = new Map();

function mapWith(style) {
  if (!maps.has(style)) {
    const container = document.body.appendChild(document.createElement('div'));
    // Hidden, so that the browser spends no time putting it on a screen.
    container.style = 'visibility:hidden';
    const map = new maplibregl.Map({
      container,
      style,
      pixelRatio: SCALE,
      trackResize: false,
      fadeDuration: 0,
      interactive: false,
      attributionControl: false,
      maxTileCacheSize: 16,
      canvasContextAttributes: {preserveDrawingBuffer: true},
    });
    maps.set(style, map);
  }
  return maps.get(style);
}

/**
 * MapLibre draws a frame as each tile arrives, a dozen for a sheet, and has no
 * switch for that. Without a graphics card they are most of the work, so only
 * the last one reaches WebGL.
 */
async function drawOnce(map, view) {
  const gl = map.getCanvas().getContext('webgl2');
  for (const call of DRAWING_CALLS) gl[call] = () => {};
  await new Promise((resolve, reject) => {
    map.once('idle', resolve);
    map.once('error', ({error}) => reject(error));
    map.resize().jumpTo(view).triggerRepaint();
  });
  for (const call of DRAWING_CALLS) delete gl[call];
  map.redraw();
}

async function cut(sheet, [column, row]) {
  const side = TILE_POINTS * SCALE;
  const offset = step => -(MARGIN_POINTS * SCALE + step * side);
  const tile = new OffscreenCanvas(side, side);
  tile
    .getContext('2d', {alpha: false, willReadFrequently: true})
    .drawImage(sheet, offset(column), offset(row));
  const picture = await tile.convertToBlob({
    type: 'image/webp',
    quality: QUALITY,
  });
  return btoa(
    String.fromCharCode(...new Uint8Array(await picture.arrayBuffer())),
  );
}

/** Draws one sheet and gives the wanted cells of it as base64 WebP. */
globalThis.paint = async ({style, center, zoom, columns, rows, cells}) => {
  await arabicReady;
  const map = mapWith(style);
  const length = tiles => `${tiles * TILE_POINTS + 2 * MARGIN_POINTS}px`;
  Object.assign(map.getContainer().style, {
    width: length(columns),
    height: length(rows),
  });
  await drawOnce(map, {center, zoom});
  const {width, height} = map.getCanvas();
  const sheet = new OffscreenCanvas(width, height);
  sheet
    .getContext('2d', {willReadFrequently: true})
    .drawImage(map.getCanvas(), 0, 0);
  return Promise.all(cells.map(cell => cut(sheet, cell)));
};
