import {scriptOf} from '../text/script';

const LETTERS = /[\p{L}\p{N}]+/gu;
/** Vowel signs, accents, the stretching stroke and apostrophes. */
const NOT_PART_OF_A_LETTER = /[\p{M}\u0640'’]/gu;
const ARTICLES = ['al', 'el', 'the', 'and', 'of', 'و'];

/** Arabic shop names lead with their trade, which half the street shares. */
const TRADES = new Set(
  'بقالة بقاله دكان محل محلات متجر سوق أسواق اسواق سوبر ماركت سوبرماركت تموينات برادة برادات مخبز مخابز ملحمة صيدلية مطعم مقهى كافيه مصبغة مغسلة مكتبة قرطاسية مؤسسة شركة'.split(
    ' ',
  ),
);

/**
 * What stands in for a logo: "NG" for Al Noor Grocery, and "ن" for بقالة النور.
 * Arabic gets one letter, since two would join into a word. Empty if the name has no letters.
 */
export function storeInitials(name: string): string {
  const all = name.normalize('NFC').replace(NOT_PART_OF_A_LETTER, '');
  const words: string[] = all.match(LETTERS) ?? [];
  const telling = words.filter(
    word => !ARTICLES.includes(word.toLowerCase()) && !TRADES.has(word),
  );
  const [first = '', second = ''] = (telling.length ? telling : words).map(
    word => [...word.replace(/^ال(?=..)/, '')][0],
  );
  return (
    scriptOf(first + second) === 'ar' ? first : first + second
  ).toUpperCase();
}
