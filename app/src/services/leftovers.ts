import type {Backend} from './backend';
import {dropKeptPhoto} from './device/pictures/photoFiles';
import {exclusive} from './device/tabs/exclusive';
import {photosIn} from './outbox/contents';
import {headKey, readStored, removeStored} from './outbox/records';
import {unsentShelf} from './shelves';
import {dropStoreDrafts} from './storeDrafts';

// Unsent work outlives a sign-out, but not its user.

const SCOPED_KEY = /^(([^@]+)@(.+))\/(?:outbox|store-draft\/\w+)$/;

/** Removes one user's outbox and drafts, with their photos. */
export async function dropUnsent(scope: string): Promise<void> {
  await exclusive(headKey(scope), async () => {
    // Photos first, since only the outbox names them.
    const {contents} = await readStored(unsentShelf, scope);
    for (const ref of photosIn(contents))
      await dropKeptPhoto(ref).catch(() => {});
    await removeStored(unsentShelf, scope);
  });
  await dropStoreDrafts(scope);
}

/** Asks about each signed-out user whose work is here, and drops it only on their server's word. */
export async function dropUnsentOfErased(
  backend: Pick<Backend, 'wasErased'>,
  signedInScope: string | undefined,
): Promise<void> {
  const asked = new Set([signedInScope]);
  for (const key of await unsentShelf.keys()) {
    const [, scope, userId, server] = SCOPED_KEY.exec(key) ?? [];
    if (!scope || !userId || !server || asked.has(scope)) continue;
    asked.add(scope);
    if (await backend.wasErased(server, userId).catch(() => false)) {
      await dropUnsent(scope);
    }
  }
}
