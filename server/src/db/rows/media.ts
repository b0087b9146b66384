import type {Instant} from './columns';

export interface MediaRow {
  key: string;
  uploaderId: string;
  /** When to look whether anything refers to it. Null once something does. */
  sweepAt: Instant | null;
  thumb: Buffer;
  full: Buffer;
}

/** The store that a picture belongs to. An upload by someone without a store has no such row. */
export interface StorePictureRow {
  key: string;
  storeId: string;
}
