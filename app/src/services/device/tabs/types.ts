/** Runs `work` once all earlier work of that name has ended. Nesting one name inside itself never ends. */
export type Exclusive = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** Tells the app's other tabs, never this one. */
export type Announce = (topic: string) => void;
export type OnAnnounce = (topic: string, listener: () => void) => () => void;
