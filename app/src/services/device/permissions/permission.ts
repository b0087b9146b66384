import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {Permission} from 'react-native-permissions';

export type PermissionAnswer = 'granted' | 'denied' | 'unavailable';

/** The system shows its prompt only while the user has not answered it. */
export async function askPermission(
  permission: Permission,
): Promise<PermissionAnswer> {
  const status = await request(permission);
  if (status === 'granted' || status === 'limited') return 'granted';
  return status === 'unavailable' ? 'unavailable' : 'denied';
}

export function askForCamera(): Promise<PermissionAnswer> {
  return askPermission(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
}
