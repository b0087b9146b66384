import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {EraseSecret, ReadSecret, WriteSecret} from './types';

export const readSecret: ReadSecret = async key => {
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
};

export const eraseSecret: EraseSecret = async key => {
  await resetGenericPassword({service: key});
};
