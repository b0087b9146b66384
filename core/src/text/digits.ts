const ARABIC_INDIC = '٠١٢٣٤٥٦٧٨٩';

/** Direction marks and zero-width characters, which pasted text carries unseen. */
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Arabic-Indic and Persian digits as 0-9. */
function toWesternDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

export function toArabicDigits(text: string): string {
  return text.replace(/\d/g, digit => ARABIC_INDIC.charAt(Number(digit)));
}

/** Typed or pasted text with Western digits and nothing invisible in or around it. */
export function plainTyping(text: string): string {
  return toWesternDigits(text.normalize('NFKC')).replace(INVISIBLE, '').trim();
}
