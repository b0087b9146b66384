import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {PERMISSIONS} from 'react-native-permissions';
import Share from 'react-native-share';
import {askPermission} from '../permissions/permission';
import type {PermissionAnswer} from '../permissions/permission';
import type {SavePng, SharePng} from './types';

const ANDROID_10 = 29;

async function askForGallery(): Promise<PermissionAnswer> {
  if (Platform.OS === 'ios') {
    // Add-only access is too little: camera-roll reads the picture back, and
    // reports a failure when it may not. Limited access is enough.
    return askPermission(PERMISSIONS.IOS.PHOTO_LIBRARY);
  }
  return Number(Platform.Version) >= ANDROID_10
    ? 'granted'
    : askPermission(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
}

/** The file stays in the cache: the app that receives a share may read it later. */
async function cachedFile(base64: string, fileName: string): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName.replace(/[^\w.-]/g, '_')}`;
  // react-native-svg breaks its base64 into lines.
  await writeFile(path, base64.replace(/\s/g, ''), 'base64');
  return `file://${encodeURI(path)}`;
}

export const savePng: SavePng = async (base64, fileName) => {
  try {
    const answer = await askForGallery();
    if (answer !== 'granted') return answer === 'denied' ? 'denied' : 'failed';
    await CameraRoll.saveAsset(await cachedFile(base64, fileName), {
      type: 'photo',
    });
    return 'saved';
  } catch {
    return 'failed';
  }
};

export const sharePng: SharePng = async (base64, fileName) => {
  try {
    const {success} = await Share.open({
      url: await cachedFile(base64, fileName),
      type: 'image/png',
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  } catch {
    return 'failed';
  }
};
