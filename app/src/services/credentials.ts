import type {Tokens} from '@credit-book/core';
import {eraseSecret, readSecret, writeSecret} from './device/secureStore';

export interface Credentials extends Tokens {
  server: string;
  userId: string;
}

const KEY = 'credentials';

export async function readCredentials(): Promise<Credentials | null> {
  return JSON.parse((await readSecret(KEY)) ?? 'null') as Credentials | null;
}

export function saveCredentials(credentials: Credentials): Promise<void> {
  return writeSecret(KEY, JSON.stringify(credentials));
}

export function eraseCredentials(): Promise<void> {
  return eraseSecret(KEY);
}
