import {photosIn} from './contents';
import {EMPTY, type Contents} from './format';
import type {OutboxPorts} from './ports';
import {headKey, readStored, writeStored, type Stored} from './records';

export interface Snapshot {
  contents: Contents;
  /** The last read failed, so `contents` may be incomplete. */
  unreadable: boolean;
}

export interface OutboxStorage {
  /** Undefined until storage has first been read. */
  snapshot(): Snapshot | undefined;
  subscribe(listener: () => void): () => void;
  read(): Promise<Contents>;
  /** Reads, changes and writes as one step across tabs. Resolves to what is then on the disk. Photos that it no longer names are removed. */
  update(change: (contents: Contents) => Contents): Promise<Contents>;
  onOtherTabsChange(listener: () => void): () => void;
}

export function openStorage({
  scope,
  shelf,
  exclusive,
  tabs,
  photos,
  syncToDisk,
}: OutboxPorts): OutboxStorage {
  const key = headKey(scope);
  const listeners = new Set<() => void>();
  let snapshot: Snapshot | undefined;
  let known: Stored | undefined;

  function publish(contents: Contents, unreadable = false): void {
    if (snapshot?.contents === contents && snapshot.unreadable === unreadable)
      return;
    snapshot = {contents, unreadable};
    listeners.forEach(listener => listener());
  }

  async function load(): Promise<Stored> {
    try {
      return (known = await readStored(shelf, scope, known));
    } catch (error) {
      publish(snapshot?.contents ?? EMPTY, true);
      throw error;
    }
  }

  /** A photo left behind costs only space. */
  function dropPhotos(before: Contents, after: Contents): void {
    const inUse = new Set(photosIn(after));
    for (const ref of photosIn(before))
      if (!inUse.has(ref)) photos.dropKeptPhoto(ref).catch(() => {});
  }

  const update: OutboxStorage['update'] = change =>
    exclusive(key, async () => {
      const stored = await load();
      let changed = stored.contents;
      try {
        const next = change(stored.contents);
        if (next === stored.contents) return next;
        known = await writeStored(shelf, scope, stored, next);
        changed = next;
        tabs.announce(key);
        await syncToDisk();
        dropPhotos(stored.contents, next);
        return next;
      } finally {
        publish(changed);
      }
    });

  return {
    snapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    read: () => update(contents => contents),
    update,
    onOtherTabsChange: listener => tabs.onAnnounce(key, listener),
  };
}
