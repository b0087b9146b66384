export interface ListFile {
  name: string;
  /** Null where the device does not say. */
  bytes: number | null;
  /** What a form takes in order to upload it. */
  part: Blob;
}

/** Resolves to null if the user chose nothing. */
export type PickListFile = () => Promise<ListFile | null>;
