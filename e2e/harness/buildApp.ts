import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Each run tests a build of its own, and leaves that of a running server alone. */
export default function buildApp() {
  const dir = mkdtempSync(join(tmpdir(), 'credit-book-app-'));
  execFileSync(
    'npm',
    ['run', '-s', 'build:web', '--', '--outDir', dir, '--logLevel', 'error'],
    {
      cwd: join(import.meta.dirname, '../..'),
      stdio: 'inherit',
    },
  );
  process.env.E2E_APP_DIR = dir;
  return () => rmSync(dir, {recursive: true});
}
