import DiskSync from './NativeDiskSync';
import type {SyncShelf} from './types';

// AsyncStorage commits to SQLite's log without syncing it. Only the log is opened here:
// closing any other handle on the database itself would drop SQLite's locks.
export const syncShelf: SyncShelf = async name =>
  DiskSync?.syncFile(`async-storage/databases/${name}/${name}.sqlite-wal`);
