import {cropSide, settleCrop, type Crop} from '@credit-book/core';

/** Cuts a square out of an upright image that we have already cleaned, with white where it falls short. */
export async function cutSquare(image: Buffer, asked: Crop): Promise<Buffer> {
  const {default: sharp} = await import('sharp');
  const size = await sharp(image).metadata();
  const crop = settleCrop(size, asked);
  const side = Math.max(1, Math.round(cropSide(size, crop.zoom)));
  const width = Math.min(side, size.width);
  const height = Math.min(side, size.height);
  const start = (middle: number, whole: number, kept: number): number =>
    Math.max(0, Math.min(whole - kept, Math.round(middle * whole - kept / 2)));
  return sharp(image)
    .extract({
      left: start(crop.x, size.width, width),
      top: start(crop.y, size.height, height),
      width,
      height,
    })
    .resize(side, side, {fit: 'contain', background: '#ffffff'})
    .png({compressionLevel: 1})
    .toBuffer();
}
