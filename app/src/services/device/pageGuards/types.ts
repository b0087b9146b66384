/** Starts guarding the page, and returns what stops it. */
export type PageGuard = () => () => void;
