import {MEDIA_LIMITS, type MediaSize} from '@credit-book/core';
import {Refusal} from '../errors';

const LONGEST_SIDE: Record<MediaSize, number> = {full: 1600, thumb: 256};

/** JPEG, PNG, GIF and WebP. No other kind of file reaches a decoder. */
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP)/s;

const notAnImage = (): never => {
  throw new Refusal('not_an_image');
};

/** One image is decoded at a time, which bounds the memory that uploads take. */
let lastInLine: Promise<unknown> = Promise.resolve();

/** Upright JPEGs without metadata, from an upload that is judged by its content. */
export async function cleanImage(
  upload: Buffer,
): Promise<Record<MediaSize, Buffer>> {
  if (!SIGNATURE.test(upload.toString('latin1', 0, 12))) notAnImage();
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  const {width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(notAnImage);
  if (width * height > MEDIA_LIMITS.pixels) throw new Refusal('too_large');

  const shrink = (source: Buffer, size: MediaSize): Promise<Buffer> =>
    // Many phones write JPEGs that draw a harmless warning.
    sharp(source, {autoOrient: true, failOn: 'error'})
      .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: '#ffffff'})
      .jpeg({quality: 82})
      .toBuffer();
  const turn = lastInLine.then(() => shrink(upload, 'full'));
  lastInLine = turn.catch(() => {});
  const full = await turn.catch(notAnImage);
  return {full, thumb: await shrink(full, 'thumb')};
}
