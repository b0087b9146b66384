import {tileCorner} from '@credit-book/core';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {chromium, type Page} from 'playwright-core';
import {findChromium} from '../../setup/chromium.mjs';
import {packageFile, RTL_PLUGIN} from '../packageFile';
import {MapToolError} from '../settings';
import {mapStyle} from '../style/mapStyle';
import type {MapTheme} from '../style/palette';
import type {Sheet} from './plan';

/** Headless Chromium with the vector pack open. */
export interface Studio {
  /** One picture for each of the sheet's tiles. The themes can be painted at the same time. */
  paint(sheet: Sheet, theme: MapTheme): Promise<Buffer[]>;
  close(): Promise<void>;
}

const PAGE =
  '<script src="/maplibre.js"></script><script src="/painter.js"></script>';
const SCRIPTS: Record<string, string> = {
  '/maplibre.js': packageFile('maplibre-gl', 'dist/maplibre-gl.js'),
  '/rtl-text.js': RTL_PLUGIN,
  '/painter.js': path.join(import.meta.dirname, 'painter.js'),
};

function styleAt(root: string, route: string): string {
  const [, , theme, set] = route.split('/');
  const style = mapStyle({root, theme: theme as MapTheme, language: 'both'});
  if (set === 'ground') {
    style.layers = style.layers.filter(
      ({type}) => type === 'background' || type === 'fill',
    );
  }
  return JSON.stringify(style);
}

function packServer(vectorDir: string): Server {
  return createServer((request, reply) => {
    const {pathname: route, origin} = new URL(
      request.url ?? '',
      `http://${request.headers.host}`,
    );
    if (route === '/')
      return reply.setHeader('content-type', 'text/html').end(PAGE);
    if (route.startsWith('/style/')) return reply.end(styleAt(origin, route));
    if (SCRIPTS[route]) reply.setHeader('content-type', 'text/javascript');
    readFile(SCRIPTS[route] ?? path.join(vectorDir, route)).then(
      file => reply.end(file),
      () => reply.writeHead(404).end(),
    );
  });
}

export async function openStudio(vectorDir: string): Promise<Studio> {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new MapToolError(
      'the iOS tiles are drawn in Chromium. Run "npx playwright install chromium", or set CHROMIUM_PATH.',
    );
  }
  const server = packServer(vectorDir).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const browser = await chromium.launch({
    executablePath,
    // The graphics card where there is one, which is far quicker; else software.
    args: ['--enable-gpu', '--enable-unsafe-swiftshader'],
  });
  const openPage = async (): Promise<Page> => {
    const page = await browser.newPage();
    await page.goto(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    );
    return page;
  };
  const pages = {light: await openPage(), dark: await openPage()};

  return {
    async paint({set, z, tiles}, theme) {
      const [xs, ys] = [tiles.map(({x}) => x), tiles.map(({y}) => y)];
      const [left, top] = [Math.min(...xs), Math.min(...ys)];
      const columns = Math.max(...xs) - left + 1;
      const rows = Math.max(...ys) - top + 1;
      const {lat, lng} = tileCorner({
        z,
        x: left + columns / 2,
        y: top + rows / 2,
      });
      const order = {
        style: `/style/${theme}/${set === 'ground' ? set : 'full'}`,
        center: [lng, lat],
        // MapLibre's levels count 512-point tiles, so they run one behind.
        zoom: z - 1,
        columns,
        rows,
        cells: tiles.map(({x, y}) => [x - left, y - top]),
      };
      const pictures = await pages[theme].evaluate<string[]>(
        `paint(${JSON.stringify(order)})`,
      );
      return pictures.map(picture => Buffer.from(picture, 'base64'));
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
