import {randomInt} from 'node:crypto';

/**
 * Names one state of an account. It is random, so a sum of stamps tells two sets of accounts
 * apart, and a restored book does not repeat the ones that it lost, as it does revisions.
 */
export const newStamp = (): number => randomInt(1, 2 ** 31);
