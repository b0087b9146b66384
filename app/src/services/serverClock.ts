import {deviceShelf} from './shelves';

const KEY = 'clock';
const SAVE_EVERY_MS = 60_000;

/** The server's lead over this device, and the device's time at their last contact. */
let known = {lead: 0, contactAt: 0};
let savedAt = 0;

export async function restoreServerClock(): Promise<void> {
  known = (await deviceShelf.read<typeof known>(KEY)) ?? known;
}

/**
 * Takes in a reply's Date header. It is rounded down to the second and was written
 * at some point during the request, so the lead moves only as far as that proves it wrong.
 */
export function noteServerTime(dateHeader: string, sentAt: number): void {
  const date = Date.parse(dateHeader);
  if (Number.isNaN(date)) return;
  const now = Date.now();
  const lead = Math.min(Math.max(known.lead, date - now), date + 999 - sentAt);
  const worthSaving =
    Math.abs(lead - known.lead) > 1000 ||
    Math.abs(now - savedAt) > SAVE_EVERY_MS;
  known = {lead, contactAt: now};
  if (!worthSaving) return;
  savedAt = now;
  deviceShelf.write(KEY, known).catch(() => (savedAt = 0));
}

/** Now, in ms since 1970, corrected for a wrong device clock. */
export function serverNow(): number {
  return Date.now() + known.lead;
}

/** The server's time at the last contact. */
export function lastContact(): number {
  return known.contactAt + known.lead;
}

/** Whether the device's clock reads earlier than that contact, so that `serverNow` is wrong. */
export function clockWentBack(): boolean {
  return Date.now() < known.contactAt - 2000;
}
