import * as z from 'zod';
import {CURRENCIES} from '../money/currencies';
import {ENTRY_TYPES} from '../standing/standing';
import {isTimeZone} from '../time/zones';
import {
  aboveZero,
  addressField,
  amountField,
  dayField,
  dueDayField,
  emailField,
  idField,
  latField,
  line,
  lngField,
  mediaKeyField,
  nameField,
  noteField,
  orBlank,
  ownPhoneField,
  secretKeyField,
  signInCodeField,
} from './fields';
import {
  ACCOUNT_STATUSES,
  CATEGORIES,
  LOCALES,
  NEARBY_KM,
  PAGE,
  PAY_MODES,
  ROLES,
} from './vocabulary';

// In a change, a field left out stays as it is and null clears it.

/** Read with `phoneField` once the store's country is known. */
const localPhone = line(40);
const entryAmount = aboveZero(amountField);
const token = z.string().min(1, 'required').max(2000, 'too_long');

export const codeRequest = z.object({email: emailField});
export const verifyRequest = z.object({
  email: emailField,
  code: signInCodeField,
});
export const refreshRequest = z.object({refreshToken: token});
export const signOutRequest = refreshRequest.partial();

export const userChange = z.object({
  /** Blank only for a user who has not given one yet. */
  displayName: z.literal('').or(nameField).optional(),
  phone: orBlank(ownPhoneField).nullish(),
  roles: z.array(z.enum(ROLES)).max(ROLES.length).optional(),
  locale: z.enum(LOCALES).optional(),
});
export type UserChange = z.input<typeof userChange>;

export const storeRequest = z.object({
  name: nameField,
  /** The name in the other language. */
  altName: orBlank(nameField).nullish(),
  category: z.enum(CATEGORIES),
  phone: localPhone,
  addressText: addressField,
  lat: latField,
  lng: lngField,
  /** The area nearest the pin, from the bundled list. */
  area: z.object({ar: nameField, en: nameField}).nullish(),
  /** In OpenStreetMap's opening_hours syntax; empty if not given. */
  hours: line(2000).optional(),
  logoKey: mediaKeyField.nullish(),
  currency: z.enum(CURRENCIES).optional(),
  timeZone: line(64).refine(isTimeZone, 'invalid').optional(),
  defaultCreditLimit: amountField.optional(),
  defaultDueDay: dueDayField.optional(),
  listed: z.boolean().optional(),
  /** The version that this edit started from; 0 for a store thought to be new. */
  version: z.int().min(0).optional(),
});
export type StoreRequest = z.input<typeof storeRequest>;

export const paymentSettingsChange = z.object({
  testSecretKey: secretKeyField.nullish(),
  liveSecretKey: secretKeyField.nullish(),
  payMode: z.enum(PAY_MODES).optional(),
});
export type PaymentSettingsChange = z.input<typeof paymentSettingsChange>;

export const accountRequest = z.object({
  id: idField.optional(),
  name: nameField,
  phone: localPhone.nullish(),
  creditLimit: amountField,
  dueDay: dueDayField,
});
export type AccountRequest = z.input<typeof accountRequest>;

export const accountChange = accountRequest
  .omit({id: true})
  .extend({status: z.enum(ACCOUNT_STATUSES)})
  .partial();
export type AccountChange = z.input<typeof accountChange>;

/**
 * After `confirm_link`, send again with that `accountId` and `confirm: true` for
 * "yes, it is them", or with `confirm: false` and no account for "someone else".
 */
export const linkRequest = z.object({
  /** Whatever was scanned. */
  qrToken: z.string().min(1, 'required'),
  accountId: idField.optional(),
  confirm: z.boolean().optional(),
});
export type LinkRequest = z.input<typeof linkRequest>;

/** Clears an account's `news`, unless it has changed again since that revision. */
export const seenRequest = z.object({revision: z.int32().min(0)});

export const entryRequest = z.object({
  id: idField,
  accountId: idField,
  type: z.enum(ENTRY_TYPES),
  amount: entryAmount,
  note: noteField.nullish(),
  photoKey: mediaKeyField.nullish(),
  occurredAt: z.iso.datetime({offset: true}).optional(),
  overLimitConfirmed: z.boolean().optional(),
});
export type EntryRequest = z.input<typeof entryRequest>;

export const entryChange = entryRequest
  .pick({amount: true, note: true, photoKey: true, overLimitConfirmed: true})
  .partial();
export type EntryChange = z.input<typeof entryChange>;

export const paymentRequest = z.object({
  accountId: idField,
  amount: entryAmount,
});
export type PaymentRequest = z.input<typeof paymentRequest>;

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE.most).default(PAGE.usual),
});

export const accountsQuery = pageQuery.extend({
  status: z.enum(ACCOUNT_STATUSES).default('active'),
});

export const historyFilter = z.object({
  type: z.enum(ENTRY_TYPES).optional(),
  from: dayField.optional(),
  to: dayField.optional(),
});
export type HistoryFilter = z.input<typeof historyFilter>;
export const historyQuery = pageQuery.extend(historyFilter.shape);

const queryNumber = z.string().trim().min(1, 'required').transform(Number);

export const nearbyQuery = pageQuery.extend({
  lat: queryNumber.pipe(latField),
  lng: queryNumber.pipe(lngField),
  km: z.coerce.number().positive().max(50).default(NEARBY_KM),
});

export const mediaQuery = z.object({
  size: z.enum(['full', 'thumb']).default('full'),
});
export type MediaSize = z.output<typeof mediaQuery>['size'];
