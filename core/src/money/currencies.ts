export const CURRENCIES = [
  'KWD',
  'BHD',
  'OMR',
  'JOD',
  'TND',
  'LYD',
  'IQD',
] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Where each currency is at home. */
export const HOMELANDS = {
  KWD: {country: 'KW', timeZone: 'Asia/Kuwait'},
  BHD: {country: 'BH', timeZone: 'Asia/Bahrain'},
  OMR: {country: 'OM', timeZone: 'Asia/Muscat'},
  JOD: {country: 'JO', timeZone: 'Asia/Amman'},
  TND: {country: 'TN', timeZone: 'Africa/Tunis'},
  LYD: {country: 'LY', timeZone: 'Africa/Tripoli'},
  IQD: {country: 'IQ', timeZone: 'Asia/Baghdad'},
} as const satisfies Record<Currency, {country: string; timeZone: string}>;

/** The currency of a country code or a time zone, if it is one of ours. */
export function currencyAt(place: string): Currency | undefined {
  return CURRENCIES.find(currency =>
    Object.values<string>(HOMELANDS[currency]).includes(place),
  );
}
