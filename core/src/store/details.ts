import type {Store} from '../api/stores';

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
  currency: ['currency'],
  limit: ['defaultCreditLimit'],
  dueDay: ['defaultDueDay'],
  listed: ['listed'],
} as const satisfies Record<string, readonly (keyof Store)[]>;

export type StorePart = keyof typeof PARTS;
export type StoreDetails = Pick<Store, (typeof PARTS)[StorePart][number]>;

const ALL_PARTS = Object.keys(PARTS) as StorePart[];

/** Between two pins these are asked too, or one side's zone could end up with the other's pin. */
const FOLLOW_THE_PIN: StorePart[] = ['address', 'timeZone', 'currency'];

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

function changedParts(before: StoreDetails, after: StoreDetails): StorePart[] {
  const text = (store: StoreDetails, part: StorePart): string =>
    JSON.stringify(partsOf(store, [part]));
  return ALL_PARTS.filter(part => text(before, part) !== text(after, part));
}

export interface Merge {
  /** Both sides' changes, with mine where they clash. */
  merged: StoreDetails;
  /** What both changed, and differently. */
  clashes: StorePart[];
}

/** Joins my edit of `base` with what was saved elsewhere in the meantime. */
export function mergeSaves(
  base: StoreDetails,
  mine: StoreDetails,
  theirs: StoreDetails,
): Merge {
  const byMe = changedParts(base, mine);
  const byThem = changedParts(base, theirs);
  const differing = changedParts(mine, theirs);
  const byBoth = differing.filter(
    part => byMe.includes(part) && byThem.includes(part),
  );
  const clashes = differing.filter(
    part =>
      byBoth.includes(part) ||
      (byBoth.includes('pin') && FOLLOW_THE_PIN.includes(part)),
  );
  return {
    merged: {...detailsOf(theirs), ...partsOf(mine, [...byMe, ...clashes])},
    clashes,
  };
}

const WANTED = ['hours', 'address', 'logo', 'altName'] as const;
export type MissingPart = (typeof WANTED)[number];

/** What customers would look for on the card and not find, the most useful first. */
export function missingParts(store: StoreDetails): MissingPart[] {
  return WANTED.filter(part => !store[PARTS[part][0]]);
}
