/** Orders numbers, days, instants and folded text from low to high, the same in every locale. */
export function ascending<Value extends string | number | bigint>(
  a: Value,
  b: Value,
): number {
  return Number(a > b) - Number(a < b);
}
