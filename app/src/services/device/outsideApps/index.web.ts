import type {CallPhone, OpenDirections} from './types';

// On a phone this link opens the map app when it is installed.
export const openDirections: OpenDirections = async ({lat, lng}) => {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  window.open(
    `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    '_blank',
    'noopener,noreferrer',
  );
  return true;
};

export const callPhone: CallPhone = async e164 => {
  window.open(`tel:${e164}`, '_self');
  return true;
};
