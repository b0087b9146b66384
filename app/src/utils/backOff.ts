const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** The wait after so many failures in a row, spread so that phones do not all return at once. */
export function backOff(failures: number): number {
  return (
    Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) *
    (0.5 + Math.random() / 2)
  );
}
