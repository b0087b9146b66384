import type {Exclusive} from './types';

export const exclusive: Exclusive = async (name, work) =>
  await navigator.locks.request(name, () => work());
