import {foldText} from '../text/search';

interface Named {
  name: string;
  phone: string | null;
}

export type Resemblance = 'both' | 'phone' | 'name';

/** What two customers have in common. Two without a phone do not share one. */
export function resemblance(one: Named, other: Named): Resemblance | null {
  const name = foldText(one.name) === foldText(other.name);
  if (one.phone === null || one.phone !== other.phone)
    return name ? 'name' : null;
  return name ? 'both' : 'phone';
}

/** The customers that a new one is most likely to be. */
export function closestTo<Known extends Named>(
  wanted: Named,
  book: readonly Known[],
): {known: Known[]; shares: Resemblance} | null {
  const alike = book.map(known => resemblance(wanted, known));
  for (const shares of ['both', 'phone', 'name'] as const) {
    const known = book.filter((_, at) => alike[at] === shares);
    if (known.length > 0) return {known, shares};
  }
  return null;
}
