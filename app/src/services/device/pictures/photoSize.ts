/** Enough to read a receipt, and small enough to send over a weak connection. */
export const PHOTO_EDGE = 1600;
export const PHOTO_QUALITY = 0.8;
