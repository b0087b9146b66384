/** Resolves to false when the device has no app for the job. */
export type OpenDirections = (
  to: {lat: number; lng: number},
  label: string,
) => Promise<boolean>;
/** Resolves to false when the device has no app for the job. */
export type CallPhone = (e164: string) => Promise<boolean>;
