import {ApiError, failedWith} from '../http/ApiError';
import {findItem, withChange, withPosting} from './contents';
import type {OutboxItem} from './format';
import type {OutboxPorts} from './ports';
import type {OutboxStorage} from './storage';

/** Whether the server has said for certain that it does not hold the entry. A 401 says nothing of it. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.retryable && error.status !== 401;
}

function withPhotoKey(
  {payload}: OutboxItem,
  key: string | null,
): Pick<OutboxItem, 'payload'> {
  return {
    payload: {...payload, photo: payload.photo && {...payload.photo, key}},
  };
}

/** The server sweeps uploads that wait too long. Only a second refusal in a row parks the item. */
function uploadAgain(item: OutboxItem): Partial<OutboxItem> {
  const state = item.lastError === 'photo_missing' ? 'parked' : 'queued';
  return {...withPhotoKey(item, null), state};
}

/**
 * Tries once to send an item, and stores how that went. Rejects if the queue
 * should wait: the item is then still first in line.
 */
export async function attempt(
  {id, payload: {photo}}: OutboxItem,
  storage: OutboxStorage,
  {photos, repository, cache, clock}: OutboxPorts,
): Promise<void> {
  /** The owner may replace the photo, or discard the item, while it is being uploaded. */
  const change = async (
    changeOf: (item: OutboxItem) => Partial<OutboxItem>,
  ): Promise<OutboxItem | undefined> => {
    const isSame = (item?: OutboxItem): boolean =>
      item !== undefined && item.payload.photo?.ref === photo?.ref;
    const stored = await storage.update(contents =>
      isSame(findItem(contents, id))
        ? withChange(contents, id, changeOf)
        : contents,
    );
    const item = findItem(stored, id);
    return isSame(item) ? item : undefined;
  };

  async function upload(ref: string): Promise<string> {
    const kept = await photos.openKeptPhoto(ref);
    if (!kept) throw new ApiError('photo_missing', 409);
    return repository.uploadPicture(await photos.photoForm(kept));
  }

  try {
    const photoKey = photo && (photo.key ?? (await upload(photo.ref)));
    const claimed = await change(item => ({
      ...withPhotoKey(item, photoKey),
      state: 'in_doubt',
    }));
    if (!claimed) return;
    const {photo: _photo, ...entry} = claimed.payload;
    const posting = await repository.postEntry({...entry, id, photoKey});
    cache.takeIn(posting);
    await storage.update(contents =>
      withPosting(contents, posting, clock.now()),
    );
  } catch (error) {
    const refused = isRefusal(error);
    await change(item => ({
      state: refused ? 'parked' : item.state,
      tries: item.tries + 1,
      lastError: error instanceof ApiError ? error.code : 'internal',
      ...(failedWith(error, 'photo_missing') && uploadAgain(item)),
    }));
    if (refused) return;
    throw error;
  }
  if (photo) await photos.dropKeptPhoto(photo.ref).catch(() => {});
}
