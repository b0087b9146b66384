import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import {reportCrash} from '../crashReports';
import DiskSync from '../diskSync/NativeDiskSync';
import type {
  DropKeptPhoto,
  KeepPhoto,
  LocalPhoto,
  OpenKeptPhoto,
  PhotoForm,
} from './types';

// A reference is a bare file name, since iOS moves the app's folders at each upgrade.
const folder = () => `${DocumentDirectoryPath}/photos`;
const pathOf = (ref: string) => `${folder()}/${ref}`;

// The picker leaves a PNG as it is, and makes JPEG of the rest.
const formatOf = (photo: LocalPhoto) =>
  /\.png$/i.test(photo.uri) ? 'png' : 'jpeg';

export const keepPhoto: KeepPhoto = async photo => {
  const ref = `${uuid()}.${formatOf(photo)}`;
  await mkdir(folder());
  await copyFile(decodeURI(photo.uri.replace(/^file:\/\//, '')), pathOf(ref));
  await DiskSync?.syncFile(pathOf(ref)).catch(reportCrash);
  return ref;
};

export const openKeptPhoto: OpenKeptPhoto = async ref =>
  (await exists(pathOf(ref)))
    ? {uri: `file://${encodeURI(pathOf(ref))}`}
    : null;

export const dropKeptPhoto: DropKeptPhoto = async ref => {
  if (await exists(pathOf(ref))) await unlink(pathOf(ref));
};

export const photoForm: PhotoForm = async photo => {
  const format = formatOf(photo);
  const part = {
    uri: photo.uri,
    name: `photo.${format}`,
    type: `image/${format}`,
  };
  const form = new FormData();
  // React Native streams the file that such an object names; the DOM's types do not know it.
  form.append('file', part as unknown as Blob);
  return form;
};
