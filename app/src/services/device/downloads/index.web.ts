import type {Download, DropDownloads} from './types';

/** The browser reads the file after the click has returned. */
const KEPT_MS = 60_000;

export const download: Download = async ({
  url,
  headers,
  name,
  mimeType,
  signal,
}) => {
  let file: Blob;
  try {
    const reply = await fetch(url, {headers, signal});
    if (reply.status !== 200) return reply.status;
    // A Wi-Fi portal answers 200 with its own page.
    if (!reply.headers.get('content-type')?.startsWith(mimeType)) return null;
    file = await reply.blob();
  } catch {
    return signal?.aborted ? 'cancelled' : null;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
  return 'downloaded';
};

export const dropDownloads: DropDownloads = async () => {};
