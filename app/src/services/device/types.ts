// What each device module promises. A phone file and its `.web` twin both take their types from here.

export type ReadSecret = (key: string) => Promise<string | null>;
export type WriteSecret = (key: string, value: string) => Promise<void>;
export type EraseSecret = (key: string) => Promise<void>;

export interface DeviceLocale {
  language: string;
  region: string | undefined;
  decimalMark: '.' | ',';
  timeZone: string;
}
export type ReadDeviceLocale = () => DeviceLocale;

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

export type PositionResult =
  | {status: 'found'; lat: number; lng: number; /** Metres. */ accuracy: number}
  | {status: 'denied' | 'timeout' | 'unavailable'};
export type CurrentPosition = () => Promise<PositionResult>;

/** Null where the app cannot open its own permission settings. */
export type OpenAppSettings = (() => Promise<void>) | null;

/** Resolves to false when the device has no app for the job. */
export type OpenDirections = (
  to: {lat: number; lng: number},
  label: string,
) => Promise<boolean>;
/** Resolves to false when the device has no app for the job. */
export type CallPhone = (e164: string) => Promise<boolean>;

/** `base64` may hold line breaks; `fileName` ends in `.png`. */
export type SavePng = (
  base64: string,
  fileName: string,
) => Promise<'saved' | 'denied' | 'failed'>;
export type SharePng = (
  base64: string,
  fileName: string,
) => Promise<'shared' | 'cancelled' | 'failed'>;

/** Empty when there is no text, or reading is refused. */
export type ReadClipboard = () => Promise<string>;

export interface StreamListeners {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, unless the caller closed first. `status` is the HTTP status of a refusal, else null. */
  onClose(status: number | null): void;
}
/** Opens one connection and never reconnects. Returns the function that closes it. */
export type OpenEventStream = (
  url: string,
  accessToken: string,
  listeners: StreamListeners,
) => () => void;

/** Runs `work` once all earlier work of that name has ended. Nesting one name inside itself never ends. */
export type Exclusive = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** Tells the app's other tabs, never this one. */
export type Announce = (topic: string) => void;
export type OnAnnounce = (topic: string, listener: () => void) => () => void;

export type IdentifyForCrashes = (userId: string | null) => void;
export type ReportCrash = (error: Error) => void;

/** Starts guarding the page, and returns what stops it. */
export type PageGuard = () => () => void;
