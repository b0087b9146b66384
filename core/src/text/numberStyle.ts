import {toArabicDigits} from './digits';

export type Language = 'ar' | 'en';
export type DecimalMark = '.' | ',';

export interface NumberStyle {
  digits: 'arabic' | 'western';
  /** The device's mark. Arabic-Indic digits have one of their own. */
  decimalMark: DecimalMark;
}

const MAGHREB = ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'];

export function numberStyleFor(
  language: Language,
  device: {region?: string | undefined; decimalMark: DecimalMark},
): NumberStyle {
  const arabic = language === 'ar' && !MAGHREB.includes(device.region ?? '');
  return {
    digits: arabic ? 'arabic' : 'western',
    decimalMark: device.decimalMark,
  };
}

export function localDigits(text: string | number, style: NumberStyle): string {
  return style.digits === 'arabic'
    ? toArabicDigits(String(text))
    : String(text);
}
