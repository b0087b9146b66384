import {chooseFile} from '../chooseFile.web';
import {PHOTO_EDGE, PHOTO_QUALITY} from './photoSize';
import type {PickPhoto} from './types';

/** An upright, downsized JPEG as a data URL. Rejects a file that is no picture. */
async function toJpeg(file: File): Promise<string> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_EDGE / Math.max(picture.width, picture.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(picture.width * scale));
  canvas.height = Math.max(1, Math.round(picture.height * scale));
  const pen = canvas.getContext('2d')!;
  // JPEG would turn the clear parts of a logo black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY);
}

export const pickPhoto: PickPhoto = async source => {
  const file = await chooseFile({
    // Without HEIC in this list, Safari converts it.
    accept: 'image/jpeg,image/png,image/webp',
    ...(source === 'camera' && {capture: 'environment'}),
  });
  if (!file) return {status: 'cancelled'};
  try {
    return {status: 'picked', photo: {uri: await toJpeg(file)}};
  } catch {
    return {status: 'failed'};
  }
};
