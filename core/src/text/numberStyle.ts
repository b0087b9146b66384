import {toArabicDigits} from './digits';

export type Language = 'ar' | 'en';
export type DecimalMark = '.' | ',';

export const DIGITS = ['arabic', 'western'] as const;
export type Digits = (typeof DIGITS)[number];

export interface NumberStyle {
  digits: Digits;
  /** The device's mark. Arabic-Indic digits have one of their own. */
  decimalMark: DecimalMark;
}

const MAGHREB = ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'];

/** English always has Western digits. Arabic has the reader's choice, or else those of their region. */
export function numberStyleFor(
  language: Language,
  device: {region?: string | undefined; decimalMark: DecimalMark},
  chosen: Digits | null = null,
): NumberStyle {
  const usual = MAGHREB.includes(device.region ?? '') ? 'western' : 'arabic';
  return {
    digits: language === 'ar' ? (chosen ?? usual) : 'western',
    decimalMark: device.decimalMark,
  };
}

export function localDigits(text: string | number, style: NumberStyle): string {
  return style.digits === 'arabic'
    ? toArabicDigits(String(text))
    : String(text);
}
