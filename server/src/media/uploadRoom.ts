import {MEDIA_LIMITS} from '@credit-book/core';
import {Refusal} from '../errors';

const MB = 1024 * 1024;
const RETRY_AFTER_SECONDS = 5;

const PER_USER = {uploads: 4, bytes: 32 * MB};
const IN_ALL = 96 * MB;
/** Large uploads leave the rest to photos of the size that the app sends. */
const LARGE = {above: 2 * MB, inAll: 64 * MB};
/** A small file counts as this much, which bounds how many can wait. */
const LEAST = MB / 4;

interface Held {
  userId: string;
  bytes: number;
}

const bytesOf = (held: Held[]): number =>
  held.reduce((sum, {bytes}) => sum + bytes, 0);

/** Bounds the uploads that this process holds in memory, for each user and in all. */
export class UploadRoom {
  readonly #held = new Set<Held>();

  /** Keeps room while `work` reads and stores an upload, or refuses before any is read. */
  async hold<Result>(
    userId: string,
    declaredBytes: number | undefined,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const bytes = Math.min(
      Math.max(declaredBytes ?? Infinity, LEAST),
      MEDIA_LIMITS.bytes,
    );
    const upload = {userId, bytes};
    const all = [...this.#held, upload];
    const own = all.filter(held => held.userId === userId);
    if (
      own.length > PER_USER.uploads ||
      bytesOf(own) > PER_USER.bytes ||
      bytesOf(all) > (bytes > LARGE.above ? LARGE.inAll : IN_ALL)
    ) {
      throw new Refusal('rate_limited', {retryAfter: RETRY_AFTER_SECONDS});
    }
    this.#held.add(upload);
    try {
      return await work();
    } finally {
      this.#held.delete(upload);
    }
  }
}
