// How a name sounds, so that محمد, Mohammed and Muhammad meet while سالم and سليم stay apart.
// A word is its consonants, each with the vowels after it. Arabic writes only the long vowels,
// so a long one must be answered in the other spelling, and a short one need not be.

interface Sound {
  /** The Arabic letters that the consonant may be. A word that starts with a vowel starts with ء. */
  letters: string;
  /** The vowels that may be heard after it. */
  heard: number;
  /** The other spelling must have one of these. */
  long: number;
  /** The l of the article, which takes no vowel of its own: Ali is not the start of Almutairi. */
  bare?: boolean;
}

/** The ways in which one written word may be said. */
export type Readings = readonly (readonly Sound[])[];

const [A, I, U] = [1, 2, 4];

/** With the digits that stand for Arabic letters in chat spelling. */
// prettier-ignore
const CONSONANTS: Record<string, string> = {
  b: 'ب', p: 'ب', t: 'تط', th: 'ثذظ', j: 'ج', dj: 'ج', g: 'جقغ', h: 'حه', kh: 'خ', d: 'دض',
  dh: 'ذضظ', r: 'ر', z: 'زذظ', s: 'سصث', sh: 'ش', ch: 'شك', gh: 'غ', f: 'ف', ph: 'ف', v: 'ف',
  q: 'ق', k: 'كق', c: 'كس', l: 'ل', m: 'م', n: 'ن', w: 'و', y: 'ي',
  5: 'خ', 6: 'ط', 7: 'ح', 9: 'صق',
  ض: 'ضظ', ظ: 'ضظ', پ: 'ب', ڤ: 'ف', چ: 'جك', گ: 'قج',
};

// prettier-ignore
const VOWELS: Record<string, [heard: number, long: number]> = {
  a: [A, 0], e: [A | I, 0], i: [I, 0], o: [U, 0], u: [U, 0], 2: [A, 0], 3: [A, 0],
  y: [I, I], ee: [I, I], ei: [I, I], ai: [A | I, I], w: [U, U], oo: [U, U], ou: [U, U],
  ا: [A, A], ي: [I, I], و: [U, U], ع: [A, 0], ء: [A, 0],
};

const ARTICLE = /^(ال|[ae]l)(?=.{3})/;
const WITH_PAIRS = /[tdsckgp]h|dj|ee|[ae]i|o[ou]|./g;
/** In Fathi and Adham, the h is a letter of its own. */
const WITH_H_APART = /[sckgp]h|dj|ee|[ae]i|o[ou]|./g;

const sound = (letters: string): Sound => ({letters, heard: 0, long: 0});

function read(word: string, parts: RegExp): Sound[] {
  const sounds: Sound[] = [];
  for (const part of word.match(parts) ?? []) {
    const vowel = VOWELS[part];
    if (!vowel || (sounds.length === 0 && 'wyوي'.includes(part))) {
      sounds.push(sound(CONSONANTS[part] ?? part));
      continue;
    }
    if (sounds.length === 0) {
      sounds.push(sound('ء'));
      if (part === 'ا') continue;
    }
    const last = sounds[sounds.length - 1] as Sound;
    last.heard |= vowel[0];
    // French spelling has ou for the short vowel of Moustafa and Mouna.
    if (part !== 'ou' || sounds.length > 1) last.long |= vowel[1];
  }
  if (sounds[1] && ARTICLE.test(word)) sounds[1].bare = true;
  const last = sounds[sounds.length - 1];
  // A folded ى: مصطفي is Mustafa.
  if (last && /.{3}ي$|[دنه]ي$/.test(word)) last.heard = last.long = A | I;
  return sounds;
}

/** Of a folded word. */
export function readingsOf(folded: string): Readings {
  const word = folded
    .replace(/x/g, 'ks')
    .replace(/^ou(?=[aei])/, 'w')
    .replace(/([b-df-hj-np-tv-z])\1/g, '$1')
    .replace(/^رحمن$/, 'رحمان');
  const forms = [word, word.replace(ARTICLE, '')].flatMap(form => [
    form,
    form.replace(/(.)ه$/, '$1ا').replace(/([ae])h$/, '$1'),
  ]);
  return [...new Set(forms)].flatMap(form =>
    /[td]h/.test(form)
      ? [read(form, WITH_PAIRS), read(form, WITH_H_APART)]
      : [read(form, WITH_PAIRS)],
  );
}

function answers(one: Sound, other: Sound): boolean {
  if (one.long) return (one.long & other.heard) !== 0;
  return !one.bare || !other.heard || (one.heard & other.heard) !== 0;
}

const sameVowels = (one: Sound, other: Sound): boolean =>
  answers(one, other) && answers(other, one);

function sameConsonant(one: Sound, other: Sound): boolean {
  for (const letter of one.letters)
    if (other.letters.includes(letter)) return true;
  return false;
}

export type Likeness = 'whole' | 'start' | null;

function compare(
  word: readonly Sound[],
  typed: readonly Sound[],
  unfinished: boolean,
): Likeness {
  const end = typed.length - 1;
  if (end >= word.length) return null;
  for (let at = 0; at <= end; at++) {
    const [theirs, ours] = [word[at] as Sound, typed[at] as Sound];
    if (!sameConsonant(theirs, ours)) return null;
    if (sameVowels(theirs, ours)) continue;
    return unfinished && at === end && ours.heard === 0 ? 'start' : null;
  }
  if (typed.length === word.length) return 'whole';
  return unfinished ? 'start' : null;
}

/** Whether what was typed sounds like a word, or like its start. */
export function likeness(word: Readings, typed: Readings): Likeness {
  let best: Likeness = null;
  for (const said of word) {
    for (const reading of typed) {
      // The h that Abdullah may lose is not the start of Abdullatif.
      const found = compare(said, reading, reading === typed[0]);
      if (found === 'whole') return found;
      best ??= found;
    }
  }
  return best;
}

/** Folded words, with "Abd" and "Abu" on their own in one spelling, and no article standing alone. */
export function nameParts(words: readonly string[]): string[] {
  return words
    .flatMap(word =>
      word
        .replace(/^abd(?:[aeiou]+l?)?/, 'abd ')
        .replace(/^عبد(?:ال)?/, 'عبد ')
        .replace(/^(?:abo?u|bou)(?=.{3})|^a?b(?:u|o[ou]?)$/, 'bu ')
        .replace(/^ا?بو(?=.{3}|$)/, 'بو ')
        .replace(/^al(?=lah?$)|^ال(?=له$)/, '')
        .replace(/^(?:ibn|ابن)$/, 'بن')
        .split(' '),
    )
    .filter(part => !/^(?:[aeu]l|ال)?$/.test(part));
}
