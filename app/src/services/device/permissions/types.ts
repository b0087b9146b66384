/** Null where the app cannot open its own permission settings. */
export type OpenAppSettings = (() => Promise<void>) | null;
