import type {PageGuard} from './types';

// These guard against a browser's habits, which a phone does not have.
export const askBeforeUnload: PageGuard = () => () => {};

export const dropStrayTaps: PageGuard = () => () => {};
