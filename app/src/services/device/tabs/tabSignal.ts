import type {Announce, OnAnnounce} from './types';

// A phone runs one copy of the app, so there is nobody to tell.
export const announce: Announce = () => {};

export const onAnnounce: OnAnnounce = () => () => {};
