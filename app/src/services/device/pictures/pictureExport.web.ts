import {base64File} from './base64File.web';
import type {SavePng, SharePng} from './types';

export const savePng: SavePng = async (base64, fileName) => {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64.replace(/\s/g, '')}`;
  link.download = fileName;
  link.click();
  return 'saved';
};

export const sharePng: SharePng = async (base64, fileName) => {
  try {
    const files = [base64File(base64, fileName, 'image/png')];
    // Many desktop browsers have no share sheet; there the user gets the file to attach.
    if (navigator.canShare?.({files})) await navigator.share({files});
    else await savePng(base64, fileName);
    return 'shared';
  } catch (error) {
    const cancelled =
      error instanceof DOMException && error.name === 'AbortError';
    return cancelled ? 'cancelled' : 'failed';
  }
};
