import {
  mergeSaves,
  partsOf,
  type Store,
  type StoreDetails,
  type StorePart,
} from '@credit-book/core';
import {ApiError, failedWith} from './http/ApiError';
import type {Repository} from './repository';

export interface StoreEdit {
  /** The store when the edit began. */
  base: StoreDetails;
  mine: StoreDetails;
  /** The newest copy known. */
  theirs: Store;
}

export interface Clash {
  mine: StoreDetails;
  theirs: StoreDetails;
  parts: StorePart[];
}

/** Resolves to the parts in which the other device's version stays, or to null to stop. */
export type SettleClash = (clash: Clash) => Promise<StorePart[] | null>;

/** Saves on top of whatever was saved meanwhile, asking only where both changed the same part. Null if the owner stopped. */
export async function saveStoreEdit(
  repository: Pick<Repository, 'saveStore' | 'ownStore'>,
  {base, mine, theirs}: StoreEdit,
  settle: SettleClash,
): Promise<Store | null> {
  const {merged, clashes} = mergeSaves(base, mine, theirs);
  const yielded =
    clashes.length > 0
      ? await settle({mine: merged, theirs, parts: clashes})
      : [];
  if (!yielded) return null;

  const settled = {...merged, ...partsOf(theirs, yielded)};
  try {
    return await repository.saveStore({...settled, version: theirs.version});
  } catch (error) {
    if (!failedWith(error, 'stale_version')) throw error;
    const newer = await repository.ownStore();
    if (!newer) throw new ApiError('no_store', 404);
    if (newer.version === theirs.version) throw error;
    return saveStoreEdit(
      repository,
      {base: theirs, mine: settled, theirs: newer},
      settle,
    );
  }
}
