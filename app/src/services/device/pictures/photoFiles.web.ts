import {createStore, del, get, promisifyRequest} from 'idb-keyval';
import {v4 as uuid} from 'uuid';
import {base64File} from './base64File.web';
import type {
  DropKeptPhoto,
  KeepPhoto,
  LocalPhoto,
  OpenKeptPhoto,
  PhotoForm,
} from './types';

// In a browser a photo's `uri` is a JPEG data URL, so it holds the photo itself.
const photos = createStore('credit-book-photos', 'photos');

export const keepPhoto: KeepPhoto = async ({uri}) => {
  const ref = uuid();
  // Only a strict transaction waits for the disk.
  const database = await photos('readonly', store => store.transaction.db);
  const strict = database.transaction('photos', 'readwrite', {
    durability: 'strict',
  });
  strict.objectStore('photos').put({uri}, ref);
  await promisifyRequest(strict);
  return ref;
};

export const openKeptPhoto: OpenKeptPhoto = async ref =>
  (await get<LocalPhoto>(ref, photos)) ?? null;

export const dropKeptPhoto: DropKeptPhoto = ref => del(ref, photos);

export const photoForm: PhotoForm = async ({uri}) => {
  const base64 = uri.slice(uri.indexOf(',') + 1);
  const form = new FormData();
  form.append('file', base64File(base64, 'photo.jpeg', 'image/jpeg'));
  return form;
};
