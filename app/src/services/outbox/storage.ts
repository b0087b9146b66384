import {EMPTY, readContents, type Contents} from './format';
import type {OutboxPorts} from './ports';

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
  /** Reads, changes and writes as one step across tabs. Resolves to what is then stored. */
  update(change: (contents: Contents) => Contents): Promise<Contents>;
  onOtherTabsChange(listener: () => void): () => void;
}

/** The whole outbox is one value, so a write takes effect entirely or not at all. */
export function openStorage({
  scope,
  shelf,
  exclusive,
  tabs,
}: OutboxPorts): OutboxStorage {
  const key = `${scope}/outbox`;
  const listeners = new Set<() => void>();
  let snapshot: Snapshot | undefined;

  function publish(contents: Contents, unreadable = false): void {
    snapshot = {contents, unreadable};
    listeners.forEach(listener => listener());
  }

  async function load(): Promise<Contents> {
    try {
      return readContents(await shelf.read(key));
    } catch (error) {
      publish(snapshot?.contents ?? EMPTY, true);
      throw error;
    }
  }

  const update: OutboxStorage['update'] = change =>
    exclusive(key, async () => {
      const stored = await load();
      const changed = change(stored);
      if (changed !== stored) {
        await shelf.write(key, changed);
        tabs.announce(key);
      }
      publish(changed);
      return changed;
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
