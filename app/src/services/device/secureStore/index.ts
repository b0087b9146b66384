import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {EraseSecret, ReadSecret, WriteSecret} from './types';

// iOS keeps keychain items after an uninstall. This mark goes with the app,
// so a new install never resumes the session of the one before it.
const markOf = (key: string) => `secret-written:${key}`;

export const readSecret: ReadSecret = async key => {
  if ((await AsyncStorage.getItem(markOf(key))) === null) return null;
  const item = await getGenericPassword({service: key});
  return item ? item.password : null;
};

export const writeSecret: WriteSecret = async (key, value) => {
  const stored = await setGenericPassword(key, value, {
    service: key,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) throw new Error('The keychain refused a write');
  await AsyncStorage.setItem(markOf(key), 'yes');
};

export const eraseSecret: EraseSecret = async key => {
  await AsyncStorage.removeItem(markOf(key));
  await resetGenericPassword({service: key});
};
