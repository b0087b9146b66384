const MOST = 6;
/** A longer note is about one purchase or one person. */
const LONGEST = 24;

/** The short notes that were written more than once, the commonest first. */
export function frequentNotes(notes: readonly string[]): string[] {
  const uses = new Map<string, number>();
  for (const note of notes)
    if (note && note.length <= LONGEST)
      uses.set(note, (uses.get(note) ?? 0) + 1);
  return [...uses]
    .filter(([, count]) => count > 1)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MOST)
    .map(([note]) => note);
}
