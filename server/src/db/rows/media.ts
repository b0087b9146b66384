import type {Instant} from './columns';

export interface MediaRow {
  key: string;
  uploaderId: string;
  /** When to look whether anything refers to it. Null once something does. */
  sweepAt: Instant | null;
  thumb: Buffer;
  full: Buffer;
}
