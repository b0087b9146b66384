import {spawnSync} from 'node:child_process';
import {appendFileSync, mkdtempSync, rmdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {TestContext} from 'vitest';

export interface SmallDisk {
  path: string;
  fill(): void;
  free(): void;
}

/** A real file system of 8 MB, until the test ends. Where none can be mounted, the test is skipped. */
export function smallDisk({skip, onTestFinished}: TestContext): SmallDisk {
  const path = mkdtempSync(join(tmpdir(), 'credit-book-disk-'));
  const mounted =
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=8m', 'tmpfs', path])
      .status === 0;
  onTestFinished(() => {
    if (mounted) spawnSync('umount', ['--lazy', path]);
    rmdirSync(path);
  });
  if (!mounted) skip('No file system can be mounted here');
  const filler = join(path, 'filler');
  return {
    path,
    fill() {
      try {
        appendFileSync(filler, Buffer.alloc(9 * 1024 * 1024));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
      }
    },
    free: () => rmSync(filler),
  };
}
