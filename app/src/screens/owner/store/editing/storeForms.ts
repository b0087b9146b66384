import {
  addressField,
  CURRENCIES,
  hasBothNames,
  hoursAreSound,
  phoneField,
  storeRequest,
  tidyHours,
  typedAmount,
  typedDueDay,
  writeHours,
  nameField,
  orBlank,
  type CountryCode,
  type Currency,
  type DecimalMark,
  type Hours,
  type PickedSpot,
  type StoreDetails,
} from '@credit-book/core';
import * as z from 'zod';

// Core's field rules, put together as the store's forms.

export type Pin = Pick<StoreDetails, 'lat' | 'lng' | 'area'>;

type About = Pick<StoreDetails, 'name' | 'altName' | 'category' | 'phone'>;
type Terms = Pick<
  StoreDetails,
  'currency' | 'defaultCreditLimit' | 'defaultDueDay' | 'listed'
>;

export interface TermsTyped {
  /** Null where the pin proposes none. */
  currency: Currency | null;
  defaultCreditLimit: string;
  defaultDueDay: string;
  listed: boolean;
}

export const SAME_SCRIPT = 'same_script';

export const shopForm = storeRequest.pick({name: true, category: true});

/** Two names that are stored already pass as they are, so that they hold up no other change. */
export const aboutForm = (
  country: CountryCode,
  stored: About,
): z.ZodType<About, About & {altName: string}> =>
  shopForm
    .extend({altName: orBlank(nameField), phone: phoneField(country)})
    .refine(
      about =>
        about.altName === null ||
        hasBothNames(about) ||
        (about.name === stored.name && about.altName === stored.altName),
      {path: ['altName'], message: SAME_SCRIPT},
    );

/** The phone is read last, for the country that the pin turned out to be in. */
export const placeForm = z
  .object({
    spot: z.custom<PickedSpot | null>(),
    addressText: addressField,
    phone: z.string(),
  })
  .transform(({spot, addressText, phone: typed}, context) => {
    const phone = phoneField(
      (spot?.country ?? undefined) as CountryCode | undefined,
    ).safeParse(typed);
    if (spot && phone.success) return {spot, addressText, phone: phone.data};
    context.addIssue({
      code: 'custom',
      path: [spot ? 'phone' : 'spot'],
      message: spot ? phone.error?.issues[0]?.message : 'required',
    });
    return z.NEVER;
  });

type Location = Pick<
  StoreDetails,
  'addressText' | 'timeZone' | 'currency' | 'defaultCreditLimit'
> & {pin: Pin};

export const locationForm = (
  decimalMark: DecimalMark,
): z.ZodType<Location, Location> =>
  z.object({
    pin: z.custom<Pin>(),
    addressText: addressField,
    timeZone: z.string(),
    currency: z.enum(CURRENCIES),
    defaultCreditLimit: typedAmount(decimalMark),
  });

export const termsForm = (
  decimalMark: DecimalMark,
): z.ZodType<Terms, TermsTyped> =>
  z.object({
    currency: z.custom<Currency | null>().pipe(z.enum(CURRENCIES, 'required')),
    defaultCreditLimit: typedAmount(decimalMark),
    defaultDueDay: typedDueDay,
    listed: z.boolean(),
  });

/** Text stands for no hours, or for hours that we cannot read, which are kept as they are. */
export const hoursForm = z.object({
  hours: z
    .custom<Hours | string>()
    .refine(hours => typeof hours === 'string' || hoursAreSound(hours))
    .transform(hours =>
      typeof hours === 'string' ? hours : writeHours(tidyHours(hours)),
    ),
});

export const logoForm = z.object({
  logoKey: z.string().nullable(),
  photo: z.string().nullable(),
});
