import {CODE_MINUTES} from '@credit-book/core';
import {cacheShelf} from './shelves';

// A phone may end the app while its user reads their mail. Signing in clears this shelf.

const KEY = 'awaited-code';

interface Saved {
  server: string;
  email: string;
  askedAt: number;
}

/** The address whose code may still be good on that server. */
export async function readAwaitedCode(server: string): Promise<string | null> {
  const saved = await cacheShelf.read<Saved>(KEY).catch(() => null);
  if (!saved) return null;
  const age = Math.abs(Date.now() - saved.askedAt);
  if (saved.server === server && age < CODE_MINUTES * 60_000)
    return saved.email;
  await forgetAwaitedCode();
  return null;
}

/** Unsaved, the step still holds until the app closes. */
export function saveAwaitedCode(server: string, email: string): Promise<void> {
  const saved: Saved = {server, email, askedAt: Date.now()};
  return cacheShelf.write(KEY, saved).catch(() => {});
}

export function forgetAwaitedCode(): Promise<void> {
  return cacheShelf.remove(KEY).catch(() => {});
}
