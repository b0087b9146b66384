/* eslint-disable @react-native/no-deep-imports -- React Native's own FormData is under test */
import * as files from '@dr.pogodin/react-native-fs';
import {expect, jest, test} from '@jest/globals';
import DiskSync from '../diskSync/NativeDiskSync';
import {dropKeptPhoto, keepPhoto, openKeptPhoto, photoForm} from './photoFiles';

jest.mock('../diskSync/NativeDiskSync', () => ({
  __esModule: true,
  default: {syncFile: require('@jest/globals').jest.fn(async () => {})},
}));

const receipt = {uri: 'file:///tmp/my%20cache/receipt.jpg'};

test('a kept photo is a copy, until it is dropped', async () => {
  const ref = await keepPhoto(receipt);
  expect(files.copyFile).toHaveBeenLastCalledWith(
    '/tmp/my cache/receipt.jpg',
    `/documents/photos/${ref}`,
  );
  expect(await openKeptPhoto(ref)).toEqual({
    uri: `file:///documents/photos/${ref}`,
  });

  await dropKeptPhoto(ref);
  await dropKeptPhoto(ref);
  expect(await openKeptPhoto(ref)).toBeNull();
});

test('a kept photo is synced to the disk', async () => {
  const ref = await keepPhoto(receipt);
  expect(DiskSync?.syncFile).toHaveBeenLastCalledWith(
    `/documents/photos/${ref}`,
  );
});

test('one photo kept twice is two copies', async () => {
  const [first, second] = [await keepPhoto(receipt), await keepPhoto(receipt)];
  await dropKeptPhoto(first);
  expect(await openKeptPhoto(second)).not.toBeNull();
});

test("a reference outlives a move of the app's folder", async () => {
  const ref = await keepPhoto(receipt);
  const moved = jest.replaceProperty(
    files,
    'DocumentDirectoryPath',
    '/upgraded',
  );
  await files.copyFile('', `/upgraded/photos/${ref}`);
  expect(await openKeptPhoto(ref)).toEqual({
    uri: `file:///upgraded/photos/${ref}`,
  });
  moved.restore();
});

test('a failed copy is not hidden', async () => {
  jest.mocked(files.copyFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(keepPhoto(receipt)).rejects.toThrow('ENOSPC');
});

test.each([
  ['file:///a.jpg', 'image/jpeg'],
  ['file:///a.PNG', 'image/png'],
])('%s is uploaded as the file part %s', async (uri, type) => {
  const PhoneFormData =
    require('react-native/Libraries/Network/FormData').default;
  const nodeFormData = globalThis.FormData;
  globalThis.FormData = PhoneFormData;
  const form: typeof PhoneFormData = await photoForm({uri});
  globalThis.FormData = nodeFormData;
  expect(form.getParts()).toMatchObject([
    {
      uri,
      fieldName: 'file',
      headers: {
        'content-type': type,
        'content-disposition': expect.stringContaining('filename='),
      },
    },
  ]);
});
