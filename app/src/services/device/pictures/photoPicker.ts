import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {
  ImagePickerResponse,
  OptionsCommon,
} from 'react-native-image-picker';
import {askForCamera} from '../permissions/permission';
import {PHOTO_EDGE, PHOTO_QUALITY} from './photoSize';
import type {PhotoPick, PickPhoto} from './types';

// A quality under 1 makes the picker re-encode HEIC, which the server cannot read, as JPEG.
const options: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_EDGE,
  maxHeight: PHOTO_EDGE,
  quality: PHOTO_QUALITY,
  assetRepresentationMode: 'compatible',
};

function toPick(response: ImagePickerResponse): PhotoPick {
  if (response.didCancel) return {status: 'cancelled'};
  if (response.errorCode === 'permission') return {status: 'denied'};
  const uri = response.assets?.[0]?.uri;
  return uri ? {status: 'picked', photo: {uri}} : {status: 'failed'};
}

export const pickPhoto: PickPhoto = async source => {
  try {
    // The system's picker hands over one photo and needs no permission.
    if (source === 'gallery') return toPick(await launchImageLibrary(options));
    const answer = await askForCamera();
    if (answer === 'granted') return toPick(await launchCamera(options));
    return {status: answer === 'denied' ? 'denied' : 'failed'};
  } catch {
    return {status: 'failed'};
  }
};
