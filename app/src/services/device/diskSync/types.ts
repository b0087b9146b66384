/** Resolves once what has been written to that AsyncStorage database would outlast a power cut. */
export type SyncShelf = (name: string) => Promise<void>;
