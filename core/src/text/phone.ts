import {parsePhoneNumberFromString, type CountryCode} from 'libphonenumber-js';
import type {Parsed} from '../parsed';
import {plainTyping} from './digits';

export type {CountryCode};

/** The digits of a phone number, after `+` if it names its country; null if it is no number. */
export function tidyPhone(text: string): string | null {
  const tidy = plainTyping(text)
    .replace(/[\s\-‐–.()/]/g, '')
    .replace(/^00/, '+');
  return /^\+?\d{6,15}$/.test(tidy) ? tidy : null;
}

/** A number in E.164. `country` is assumed for one typed without its code. */
export function parsePhone(
  text: string,
  country?: CountryCode,
): Parsed<string, 'invalid_phone'> {
  const phone = parsePhoneNumberFromString(tidyPhone(text) ?? '', country);
  return phone?.isValid()
    ? {ok: true, value: phone.number}
    : {ok: false, reason: 'invalid_phone'};
}

/** In groups, isolated so that they keep their order inside Arabic text. */
export function formatPhone(phone: string): string {
  const grouped = parsePhoneNumberFromString(phone)?.formatInternational();
  return `\u2066${grouped ?? phone}\u2069`;
}
