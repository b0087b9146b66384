import {decodeQRBatch, type Image} from 'qr/decode.js';

// Hermes has no TextDecoder, and a customer's code is ASCII.
const textDecoder = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes);

/**
 * The text of a code in an RGBA frame, if there is one. Of the library's
 * readers only the batch one pauses as it works, which lets taps through.
 */
export async function readQr(frame: Image): Promise<string | undefined> {
  const {width, height} = frame;
  const [results] = await decodeQRBatch([frame], {
    maxSize: {width, height},
    format: 'RGBA',
    textDecoder,
  });
  return results?.find(result => typeof result === 'string');
}
