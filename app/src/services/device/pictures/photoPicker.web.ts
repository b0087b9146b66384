import {PHOTO_EDGE, PHOTO_QUALITY} from './photoSize';
import type {PhotoSource, PickPhoto} from './types';

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  // Without HEIC in this list, Safari converts it.
  input.accept = 'image/jpeg,image/png,image/webp';
  if (source === 'camera') input.setAttribute('capture', 'environment');
  input.hidden = true;
  // Safari fires no event on an input outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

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
  const file = await chooseFile(source);
  if (!file) return {status: 'cancelled'};
  try {
    return {status: 'picked', photo: {uri: await toJpeg(file)}};
  } catch {
    return {status: 'failed'};
  }
};
