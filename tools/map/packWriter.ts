import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gzipSync} from 'node:zlib';

export async function writeInto(
  dir: string,
  file: string,
  data: string | Uint8Array,
): Promise<void> {
  const target = path.join(dir, file);
  await mkdir(path.dirname(target), {recursive: true});
  await writeFile(target, data);
}

/**
 * Writes each file gzipped for the browser, which unpacks it itself, and
 * plain for Android, where the APK compresses it.
 */
export class PackWriter {
  compressedBytes = 0;
  androidFiles = 0;

  constructor(private readonly dir: string) {}

  async web(file: string, gzipped: Uint8Array): Promise<void> {
    this.compressedBytes += gzipped.length;
    // Not `.gz`, which some servers and proxies unpack on the way.
    await writeInto(this.dir, `web/${file}.gzip`, gzipped);
  }

  async android(file: string, data: string | Uint8Array): Promise<void> {
    this.androidFiles++;
    await writeInto(this.dir, `android/map/${file}`, data);
  }

  async both(
    file: string,
    data: string | Uint8Array,
    gzipped: Uint8Array = gzipSync(data),
  ): Promise<void> {
    await Promise.all([this.web(file, gzipped), this.android(file, data)]);
  }
}
