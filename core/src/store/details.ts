import type {Store} from '../api/stores';
import {scriptOf} from '../text/script';

/** What an owner edits, by the parts that two saves can disagree on. */
const PARTS = {
  name: ['name'],
  altName: ['altName'],
  category: ['category'],
  phone: ['phone'],
  logo: ['logoKey'],
  pin: ['lat', 'lng', 'area'],
  address: ['addressText'],
  timeZone: ['timeZone'],
  hours: ['hours'],
  // An amount means nothing without its currency.
  limit: ['currency', 'defaultCreditLimit'],
  dueDay: ['defaultDueDay'],
  listed: ['listed'],
} as const satisfies Record<string, readonly (keyof Store)[]>;

export type StorePart = keyof typeof PARTS;
export type StoreDetails = Pick<Store, (typeof PARTS)[StorePart][number]>;

export const ALL_PARTS = Object.keys(PARTS) as StorePart[];

export function partsOf(
  store: StoreDetails,
  parts: readonly StorePart[],
): Partial<StoreDetails> {
  return Object.fromEntries(
    parts.flatMap(part => PARTS[part].map(field => [field, store[field]])),
  );
}

export function detailsOf(store: StoreDetails): StoreDetails {
  return partsOf(store, ALL_PARTS) as StoreDetails;
}

/** A second name in the first one's script serves no reader. */
export function hasBothNames({
  name,
  altName,
}: Pick<StoreDetails, 'name' | 'altName'>): boolean {
  return altName !== null && scriptOf(altName) !== scriptOf(name);
}

const WANTED = ['hours', 'address', 'logo', 'altName'] as const;
export type MissingPart = (typeof WANTED)[number];

/** What customers would look for on the card and not find, the most useful first. */
export function missingParts(store: StoreDetails): MissingPart[] {
  return WANTED.filter(part =>
    part === 'altName' ? !hasBothNames(store) : !store[PARTS[part][0]],
  );
}
