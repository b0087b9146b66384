import type {Backend} from './backend';
import {dropKeptPhoto} from './device/pictures/photoFiles';
import {exclusive} from './device/tabs/exclusive';
import {readContents} from './outbox/format';
import {unsentShelf} from './shelves';
import {dropStoreDrafts} from './storeDrafts';

// Unsent work outlives a sign-out, but not its user.

const SCOPED_KEY = /^(([^@]+)@(.+))\/(?:outbox|store-draft\/\w+)$/;

/** Removes one user's outbox and drafts, with their photos. */
export async function dropUnsent(scope: string): Promise<void> {
  const key = `${scope}/outbox`;
  await exclusive(key, async () => {
    // Photos first, since only the outbox names them.
    for (const {payload} of readContents(await unsentShelf.read(key)).items) {
      if (payload.photo) await dropKeptPhoto(payload.photo.ref).catch(() => {});
    }
    await unsentShelf.remove(key);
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
