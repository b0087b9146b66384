/** What a form has done to something since it opened on it. */
export interface Edit<Value> {
  base: Value;
  /** What its earlier saves sent. Any of them may be what is stored now. */
  tries: readonly Value[];
  /** What it shows at this save. */
  mine: Value;
}

export function sameValue(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** The same edit, of one piece of the thing. */
export function editOf<Value, Piece>(
  {base, tries, mine}: Edit<Value>,
  piece: (value: Value) => Piece,
): Edit<Piece> {
  return {base: piece(base), tries: tries.map(piece), mine: piece(mine)};
}

/** A value that was sent and then typed back counts, since the first may have been stored. */
export function isEdited({base, tries, mine}: Edit<unknown>): boolean {
  return [mine, ...tries].some(value => !sameValue(value, base));
}

/** What a save must send. Leaving the rest out keeps another device's changes to it. */
export function editedFields<Values extends object>(
  edit: Edit<Values>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(edit.mine).filter(([name]) =>
      isEdited(editOf(edit, values => values[name as keyof Values])),
    ),
  ) as Partial<Values>;
}

/** Whether what is stored now was put there by someone else, over something that I edited too. */
export function clashesWith<Value>(edit: Edit<Value>, theirs: Value): boolean {
  return (
    isEdited(edit) &&
    ![edit.base, edit.mine, ...edit.tries].some(own => sameValue(own, theirs))
  );
}
