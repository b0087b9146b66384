import {Linking, Platform} from 'react-native';
import type {CallPhone, OpenDirections} from './types';

const open = (url: string) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const openDirections: OpenDirections = async ({lat, lng}, label) => {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'android') {
    // The label sits in brackets, which map apps look for after decoding.
    const name = encodeURIComponent(label.replace(/[()]/g, ''));
    return open(`geo:${point}?q=${point}(${name})`);
  }
  // Someone who installed Google Maps on an iPhone most likely drives by it.
  const google = `comgooglemaps://?daddr=${point}`;
  const apple = `https://maps.apple.com/?daddr=${point}`;
  return open((await Linking.canOpenURL(google)) ? google : apple);
};

export const callPhone: CallPhone = e164 => open(`tel:${e164}`);
