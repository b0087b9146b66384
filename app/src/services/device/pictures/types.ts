/** A picture on this device, which `<Image>` can show. */
export interface LocalPhoto {
  uri: string;
}
export type PhotoSource = 'camera' | 'gallery';
export type PhotoPick =
  | {status: 'picked'; photo: LocalPhoto}
  | {status: 'cancelled' | 'denied' | 'failed'};
export type PickPhoto = (source: PhotoSource) => Promise<PhotoPick>;

/** Copies a photo to lasting storage. The reference outlives restarts and upgrades. */
export type KeepPhoto = (photo: LocalPhoto) => Promise<string>;
export type OpenKeptPhoto = (ref: string) => Promise<LocalPhoto | null>;
/** Does nothing when the photo is already gone. */
export type DropKeptPhoto = (ref: string) => Promise<void>;
/** The body of an upload, with the photo in the field `file`. */
export type PhotoForm = (photo: LocalPhoto) => Promise<FormData>;

/** `base64` may hold line breaks; `fileName` ends in `.png`. */
export type SavePng = (
  base64: string,
  fileName: string,
) => Promise<'saved' | 'denied' | 'failed'>;
export type SharePng = (
  base64: string,
  fileName: string,
) => Promise<'shared' | 'cancelled' | 'failed'>;
