import {createStore, del, get, set} from 'idb-keyval';
import type {EraseSecret, ReadSecret, WriteSecret} from './types';

// Not localStorage: a tab that waited for a lock can still read a stale value from there.
const secrets = createStore('credit-book-secrets', 'secrets');

export const readSecret: ReadSecret = async key =>
  (await get<string>(key, secrets)) ?? null;

export const writeSecret: WriteSecret = (key, value) =>
  set(key, value, secrets);

export const eraseSecret: EraseSecret = key => del(key, secrets);
