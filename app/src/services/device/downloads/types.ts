export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  signal?: AbortSignal;
}

/** Nothing says whether the app that it was `shared` with has kept it. */
export type Handover = 'downloaded' | 'shared' | 'cancelled';

/**
 * Fetches a whole file, then gives it to the share sheet or the browser's downloads.
 * Resolves to the HTTP status if it was refused, and to null if it did not come.
 */
export type Download = (file: RemoteFile) => Promise<Handover | number | null>;

/** Removes the app's own copies. */
export type DropDownloads = () => Promise<void>;
