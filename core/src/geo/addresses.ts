import {plainTyping} from '../text/digits';
import {
  matchingPlaces,
  placeKey,
  placesCalled,
  SOUNDS_ALIKE,
  type Place,
  type PlaceMatch,
} from './places';
import type {Point} from './point';

const keysOf = (words: string): string[] => words.split('|').map(placeKey);

/** Words that come with a number or a name of their own, and name no area. */
const PARTS = keysOf(
  'block|blk|building|bldg|house|shop|floor|flat|plot|no|area|district|near|opposite|behind|' +
    'قطعة|ق|مجمع|مبنى|عمارة|بناية|منزل|بيت|محل|محلة|قسيمة|رقم|دور|منطقة|قرب|بجانب|مقابل|خلف',
);
/** Streets and governorates borrow the names of places. English puts the name first, Arabic last. */
const AFTER_A_NAME = keysOf('street|st|road|rd|avenue|ave|way|governorate');
const BEFORE_A_NAME = keysOf('شارع|ش|طريق|جادة|نهج|زقاق|محافظة|rue');
const COUNTRIES = Object.entries({
  KW: 'Kuwait|State of Kuwait|الكويت|دولة الكويت',
  BH: 'Bahrain|Kingdom of Bahrain|البحرين|مملكة البحرين',
  OM: 'Oman|Sultanate of Oman|عمان|سلطنة عمان',
  JO: 'Jordan|الأردن',
  TN: 'Tunisia|Tunisie|تونس',
  LY: 'Libya|ليبيا',
  IQ: 'Iraq|العراق',
}).map(([code, names]) => ({code, keys: keysOf(names)}));

const MOST_WORDS = 30;
const LONGEST_NAME = 4;

/** Words that stand together between an address's commas, numbers and fixed words. */
interface Phrase {
  words: string[];
  /** Where in it a street's name is, if it has one. */
  street?: 'first' | 'last';
}

function phrasesOf(address: string): Phrase[] {
  const tokens = (
    plainTyping(address).match(/\d+|[,،;؛/()\n]|[^\s\d,،;؛/()\n.:#]+/g) ?? []
  ).slice(0, MOST_WORDS);
  let phrase: Phrase = {words: []};
  const phrases = [phrase];
  tokens.forEach((token, at) => {
    const key = placeKey(token);
    const endsStreet = AFTER_A_NAME.includes(key);
    const startsStreet = BEFORE_A_NAME.includes(key);
    const isName = /[^\d,،;؛/()\n\-–]/.test(token) && !PARTS.includes(key);
    if (isName && !endsStreet && !startsStreet) {
      phrase.words.push(token);
      return;
    }
    // In "Salmiya street 5" the street has a number, and no name.
    if (endsStreet && !/^\d/.test(tokens[at + 1] ?? '')) phrase.street = 'last';
    phrase = {words: [], street: startsStreet ? 'first' : undefined};
    phrases.push(phrase);
  });
  return phrases.filter(({words}) => words.length > 0);
}

const countryCalled = (name: string): string | undefined =>
  COUNTRIES.find(({keys}) => keys.includes(placeKey(name)))?.code;

interface Mention extends PlaceMatch {
  /** The name is also a country's, or is a street's. */
  aside: boolean;
}

/** The whole names among a phrase's words, the longest first, or else what the phrase resembles. */
function mentionsIn(
  places: readonly Place[],
  {words, street}: Phrase,
  near: Point,
): Mention[] {
  const mentions: Mention[] = [];
  for (let from = 0; from < words.length; from++) {
    for (
      let to = Math.min(words.length, from + LONGEST_NAME);
      to > from;
      to--
    ) {
      const name = words.slice(from, to).join(' ');
      const called = placesCalled(places, name, near);
      if (called.length === 0) continue;
      const aside =
        countryCalled(name) !== undefined ||
        (street === 'first' && from === 0) ||
        (street === 'last' && to === words.length);
      mentions.push(...called.map(place => ({place, loose: 0, aside})));
      from = to - 1;
      break;
    }
  }
  const whole = words.join(' ');
  if (mentions.length > 0 || street || countryCalled(whole)) return mentions;
  return matchingPlaces(places, whole, near).map(match => ({
    ...match,
    aside: false,
  }));
}

/** An area says more than the city around it, and a hamlet is rarely what is meant. */
const VAGUENESS = {area: 0, town: 0, city: 0.5, hamlet: 3.5};

function matchesInAddress(
  places: readonly Place[],
  address: string,
  near: Point,
): PlaceMatch[] {
  const phrases = phrasesOf(address);
  const countries = phrases.flatMap(({words, street}) =>
    street ? [] : words.map(countryCalled),
  );
  const all = phrases.flatMap(phrase => mentionsIn(places, phrase, near));
  const meant = all.filter(({aside}) => !aside);
  const inCountry = meant.filter(({place}) =>
    countries.includes(place.country),
  );
  const order = ({place, loose}: PlaceMatch): number =>
    loose + VAGUENESS[place.kind];
  return ([inCountry, meant].find(some => some.length > 0) ?? all).sort(
    (a, b) => order(a) - order(b),
  );
}

/** The places that a name or an address may mean: the best first, and among equals the closest to `near`. */
export function searchPlaces(
  places: readonly Place[],
  query: string,
  near: Point,
): Place[] {
  const asName = matchingPlaces(places, query, near);
  const matches = asName.some(({loose}) => loose < SOUNDS_ALIKE)
    ? asName
    : [...matchesInAddress(places, query, near), ...asName];
  // Names that only sound alike are noise once a known area matches as typed.
  const isSure = matches.some(
    ({place, loose}) => loose < 2 && place.kind !== 'hamlet',
  );
  const kept = matches.filter(({loose}) => !isSure || loose < SOUNDS_ALIKE);
  return [...new Set(kept.map(({place}) => place))];
}

/** The place that an address such as "Block 2, Salmiya, Kuwait" names in full. */
export function placeNamedIn(
  places: readonly Place[],
  address: string,
  near: Point,
): Place | null {
  const matches = matchesInAddress(places, address, near);
  return matches.find(({loose}) => loose === 0)?.place ?? null;
}
