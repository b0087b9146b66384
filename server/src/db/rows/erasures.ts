import type {Flag} from './columns';

/** Who was last linked to an account that is now unlinked. */
export interface FormerLinkRow {
  accountId: string;
  userId: string;
}

/** A deletion: what is left to do of it, and afterwards the proof of it for the user's devices. */
export interface ErasureRow {
  /** A hash of the user's id. */
  id: string;
  /** Both are null once their rows are gone. */
  userId: string | null;
  storeId: string | null;
  /** Whether the database's files have been cleaned since. */
  scrubbed: Flag;
}
