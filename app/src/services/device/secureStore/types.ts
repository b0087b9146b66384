export type ReadSecret = (key: string) => Promise<string | null>;
export type WriteSecret = (key: string, value: string) => Promise<void>;
export type EraseSecret = (key: string) => Promise<void>;
