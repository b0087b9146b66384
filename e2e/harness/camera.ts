import {renameSync, writeFileSync} from 'node:fs';
import QRCode from 'qrcode';
import sharp from 'sharp';

/** Puts a QR code before Chromium's fake camera, which reads the file when a page next opens it. */
export async function holdUpQr(videoFile, text) {
  const frame = await sharp(await QRCode.toBuffer(text, {width: 360}))
    .extend({top: 60, bottom: 60, left: 140, right: 140, background: '#999'})
    .jpeg()
    .toBuffer();
  // Chromium may still have the old file mapped, and fails if that is cut short.
  writeFileSync(`${videoFile}.next`, frame);
  renameSync(`${videoFile}.next`, videoFile);
}
