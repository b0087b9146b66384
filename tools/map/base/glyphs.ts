import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {promisify} from 'node:util';
import {packageFile} from '../packageFile';

interface Fontnik {
  range(
    options: {font: Buffer; start: number; end: number},
    done: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

const fontnik: Fontnik = createRequire(import.meta.url)('fontnik');
const FACES = {regular: '400Regular', bold: '600SemiBold'};

/**
 * Every range of both faces, by path. The empty ones are written too: on
 * Android one missing range costs a tile all its labels.
 */
export async function glyphFiles(): Promise<[string, Buffer][]> {
  const render = promisify(fontnik.range);
  const files = Object.entries(FACES).flatMap(([name, face]) => {
    const font = readFileSync(
      packageFile(
        '@expo-google-fonts/noto-sans-arabic',
        `${face}/NotoSansArabic_${face}.ttf`,
      ),
    );
    return Array.from(
      {length: 256},
      async (_, block): Promise<[string, Buffer]> => {
        const [start, end] = [block * 256, block * 256 + 255];
        return [
          `glyphs/${name}/${start}-${end}.pbf`,
          await render({font, start, end}),
        ];
      },
    );
  });
  return Promise.all(files);
}
