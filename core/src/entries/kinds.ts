import type {EntryType} from '../standing/standing';

/** What the shop records by itself. A reversal is made from the entry that it reverses. */
export const RECORDED_KINDS = [
  'purchase',
  'payment',
  'opening',
  'return',
  'discount',
  'write_off',
  'refund',
] as const;
export type RecordedKind = (typeof RECORDED_KINDS)[number];

export const ENTRY_KINDS = [...RECORDED_KINDS, 'reversal'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** How a shop says that it was paid. `card` is for the gateway alone. */
export const MANUAL_METHODS = ['cash', 'bank'] as const;
export const PAYMENT_METHODS = [...MANUAL_METHODS, 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface KindRules {
  /** Its direction, or null if it may have either. */
  type: EntryType | null;
  /** Over the available credit it needs confirming, and is marked. */
  asksAboutLimit: boolean;
  /** Money came in, so it has a method. */
  collects: boolean;
  /** It is at most the balance, and counts in the account's `writtenOff`. */
  writesOff: boolean;
}

// prettier-ignore
export const KINDS: Record<EntryKind, KindRules> = {
  purchase:  {type: 'charge',  asksAboutLimit: true,  collects: false, writesOff: false},
  payment:   {type: 'payment', asksAboutLimit: false, collects: true,  writesOff: false},
  opening:   {type: null,      asksAboutLimit: false, collects: false, writesOff: false},
  return:    {type: 'payment', asksAboutLimit: false, collects: false, writesOff: false},
  discount:  {type: 'payment', asksAboutLimit: false, collects: false, writesOff: false},
  write_off: {type: 'payment', asksAboutLimit: false, collects: false, writesOff: true},
  refund:    {type: 'charge',  asksAboutLimit: false, collects: false, writesOff: false},
  reversal:  {type: null,      asksAboutLimit: false, collects: false, writesOff: false},
};

export const DEFAULT_KIND = {
  charge: 'purchase',
  payment: 'payment',
} as const satisfies Record<EntryType, RecordedKind>;

export const OPPOSITE: Record<EntryType, EntryType> = {
  charge: 'payment',
  payment: 'charge',
};

/** An entry, a request for one, or a copy that a device saved before entries had kinds. */
export interface Kinded {
  type: EntryType;
  kind?: EntryKind | null;
}

export function kindOf({type, kind}: Kinded): EntryKind {
  return kind ?? DEFAULT_KIND[type];
}

export function rulesOf(entry: Kinded): KindRules {
  return KINDS[kindOf(entry)];
}

/** Null unless money was collected. */
export function methodOf(
  entry: Kinded & {method?: PaymentMethod | null; source?: string},
): PaymentMethod | null {
  if (!rulesOf(entry).collects) return null;
  return entry.source === 'card' ? 'card' : (entry.method ?? 'cash');
}

/** What can be recorded in one direction, its default first. */
export function kindsFor(type: EntryType): RecordedKind[] {
  return RECORDED_KINDS.filter(kind => KINDS[kind].type !== OPPOSITE[type]);
}
