import type {StoreDetails} from '@credit-book/core';
import {dropKeptPhoto} from './device/pictures/photoFiles';
import {exclusive} from './device/tabs/exclusive';
import {unsentShelf} from './shelves';

/** Payment keys are no section: they are never written to the device. */
export const STORE_SECTIONS = [
  'about',
  'logo',
  'location',
  'hours',
  'terms',
] as const;
export type StoreSection = (typeof STORE_SECTIONS)[number];

export const SETUP_STEPS = ['setupShop', 'setupPlace', 'setupTerms'] as const;

const DRAFT_NAMES = [...STORE_SECTIONS, ...SETUP_STEPS] as const;
export type DraftName = (typeof DRAFT_NAMES)[number];

export interface Draft {
  /** What the form was opened on. */
  base: unknown;
  /** As typed. `photo` names a kept photo, which lasts as long as the draft. */
  values: {photo?: string | null};
  /** Its saves that may have been stored, each with what the form showed then. */
  tries?: {change: StoreDetails; shown: string}[];
}
export type Drafts = Partial<Record<DraftName, Draft | null>>;

const keyOf = (scope: string, name: DraftName): string =>
  `${scope}/store-draft/${name}`;

export async function readStoreDrafts(scope: string): Promise<Drafts> {
  const drafts = DRAFT_NAMES.map(async name => [
    name,
    await unsentShelf.read(keyOf(scope, name)),
  ]);
  return Object.fromEntries(await Promise.all(drafts));
}

/** Null drops it. */
export function writeStoreDraft(
  scope: string,
  name: DraftName,
  draft: Draft | null,
): Promise<void> {
  const key = keyOf(scope, name);
  return exclusive(key, async () => {
    const photo = (await unsentShelf.read<Draft>(key))?.values.photo;
    await (draft ? unsentShelf.write(key, draft) : unsentShelf.remove(key));
    if (photo && photo !== draft?.values.photo) await dropKeptPhoto(photo);
  });
}

export async function dropStoreDrafts(scope: string): Promise<void> {
  await Promise.all(
    DRAFT_NAMES.map(name => writeStoreDraft(scope, name, null)),
  );
}
