// Rows read the same from both databases: only text, numbers, bytes and null.

/** Milliseconds since 1970. */
export type Instant = number;
export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);
