import {statSync} from 'node:fs';
import type Sqlite from 'better-sqlite3';

/** Rebuilding stops the process, so a larger book is left to its operator. */
const REBUILT_UP_TO_BYTES = 32 * 1024 * 1024;

interface Shredder {
  request(): void;
  afterCommit(): void;
}

/** False while a reader, such as a backup, still needs the log. Waiting for it would stop the process. */
function emptyLog(handle: Sqlite.Database): boolean {
  const patience = handle.pragma('busy_timeout', {simple: true});
  handle.pragma('busy_timeout = 0');
  try {
    return handle.pragma('wal_checkpoint(truncate)', {simple: true}) === 0;
  } finally {
    handle.pragma(`busy_timeout = ${patience}`);
  }
}

/**
 * `secure_delete` zeroes a removed row, but not its earlier copies: those in the
 * log, and those left in a page's unused space when the row moved to another page.
 */
export function shredderFor(handle: Sqlite.Database): Shredder {
  let rebuild = false;
  // A crash may have come between a deletion and the emptying of the log.
  let logHoldsCopies = true;
  return {
    request() {
      rebuild = statSync(handle.name).size <= REBUILT_UP_TO_BYTES;
      logHoldsCopies = true;
    },
    afterCommit() {
      try {
        if (rebuild) handle.exec('vacuum');
        rebuild = false;
        if (logHoldsCopies) logHoldsCopies = !emptyLog(handle);
      } catch {
        // The commit stands whatever fails here, and the next one tries again.
      }
    },
  };
}
