import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, mkdirSync, mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {serverProcess} from '@credit-book/server/testing/serverProcess';
import {tryInstalled} from './tryInstalled';

// Installs the last commit as a user would, from a tarball and from a git address, and uses each.

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'credit-book-package-'));
const clone = join(scratch, 'clone');
/** Without the programs of this clone, which `npm run` adds. */
const PATH = process.env.PATH?.split(delimiter)
  .filter(folder => !folder.startsWith(ROOT))
  .join(delimiter);

async function run(
  cwd: string,
  program: string,
  ...words: string[]
): Promise<string> {
  const {stdout} = await promisify(execFile)(program, words, {
    cwd,
    // Where better-sqlite3 has to be compiled, optimising it would take most of the time.
    env: {...process.env, PATH, CFLAGS: '-O0', CXXFLAGS: '-O0'},
    maxBuffer: Infinity,
  });
  return stdout.trim();
}

async function step<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const start = Date.now();
  const result = await work();
  console.log(`ok  ${name} (${Math.round((Date.now() - start) / 1000)} s)`);
  return result;
}

async function install(name: string, source: string): Promise<void> {
  const folder = join(scratch, name);
  mkdirSync(folder);
  await step(`install from ${name}`, () =>
    run(
      folder,
      'npm',
      'install',
      '--loglevel=error',
      '--prefix',
      folder,
      source,
    ),
  );
  await step(`use the install from ${name}`, () => tryInstalled(folder));
}

async function fromClone(): Promise<void> {
  const tarball = join(
    clone,
    await step('npm pack in a fresh clone', () =>
      run(clone, 'npm', 'pack', '--silent'),
    ),
  );
  console.log(
    `    the tarball has ${(statSync(tarball).size / 1e6).toFixed(1)} MB`,
  );

  await step(
    'an install in the clone builds nothing, and its server runs',
    async () => {
      const built = ['server/dist', 'app/dist', 'app/map-pack'].map(path =>
        join(clone, path),
      );
      for (const folder of built) rmSync(folder, {recursive: true});
      await run(clone, 'npm', 'install');
      assert.deepEqual(built.filter(existsSync), []);
      const server = await serverProcess({DATA_DIR: join(scratch, 'data')}, [
        process.execPath,
        join(clone, 'node_modules/.bin/tsx'),
        join(clone, 'server/src/main.ts'),
      ]);
      await server.nobody.get('/health').finally(() => server.stop());
    },
  );
  await install('tarball', tarball);
}

await run(scratch, 'git', 'clone', '--quiet', ROOT, clone);
const outcomes = await Promise.allSettled([
  fromClone(),
  install('git', `git+${pathToFileURL(clone)}`),
]);
rmSync(scratch, {recursive: true, force: true});
for (const outcome of outcomes) {
  if (outcome.status === 'rejected') {
    console.error(outcome.reason.stack);
    process.exitCode = 1;
  }
}
