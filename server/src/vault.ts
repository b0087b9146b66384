import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** 16 bytes make 22 characters. */
export function randomToken(bytes = 16): string {
  return randomBytes(bytes).toString('base64url');
}

export function sameDigest(one: string, other: string): boolean {
  const [first, second] = [Buffer.from(one), Buffer.from(other)];
  return first.length === second.length && timingSafeEqual(first, second);
}

export const SECRET_LEAST = 32;

const SUCCESSOR = /^[\w-]{43}\.after\.([\w-]*)$/;

export const randomSecret = (): string => randomToken(32);

/**
 * A real secret to replace a short one. It ends with that one, so that it alone opens
 * the book and every backup, whichever of the two they were made with.
 */
export function secretAfter(short: string): string {
  return `${randomSecret()}.after.${Buffer.from(short).toString('base64url')}`;
}

/** Everything that depends on the book's secret, which is never in the database. */
export class Vault {
  readonly #digestKey: KeyObject;
  readonly #sealKey: KeyObject;
  /** Kept in the book, to tell a wrong secret from the right one. */
  readonly check: string;
  /** Of the short secret that this one replaced, if it did. */
  readonly #former: Vault | undefined;

  constructor(secret: string) {
    const derive = (use: string): KeyObject =>
      createSecretKey(
        Buffer.from(hkdfSync('sha256', secret, 'credit-book', use, 32)),
      );
    this.#digestKey = derive('digest');
    this.#sealKey = derive('seal');
    this.check = this.digest('check', '');
    const former = SUCCESSOR.exec(secret)?.[1];
    if (former !== undefined) {
      this.#former = new Vault(Buffer.from(former, 'base64url').toString());
    }
  }

  /** The vault that a book or a backup with that check was made with, if this secret gives it. */
  matching(check: string | undefined): Vault | undefined {
    return check === this.check ? this : this.#former?.matching(check);
  }

  /** A keyed hash. One made for one purpose is no good for another. */
  digest(purpose: string, text: string): string {
    return createHmac('sha256', this.#digestKey)
      .update(`${purpose}:${text}`)
      .digest('base64url');
  }

  /** Encrypts text so that it opens only for the same `holder`, such as a store's id. */
  seal(text: string, holder: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.#sealKey, iv);
    cipher.setAAD(Buffer.from(holder));
    const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64url');
  }

  unseal(sealed: string, holder: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const iv = bytes.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(CIPHER, this.#sealKey, iv, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(holder));
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const body = decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
    return Buffer.concat([body, decipher.final()]).toString('utf8');
  }
}
