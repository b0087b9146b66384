import {expect, jest, test} from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {eraseSecret, readSecret, writeSecret} from '.';

test('keeps each secret apart, and erases it from the keychain', async () => {
  await writeSecret('a', 'first');
  await writeSecret('b', 'second');
  await eraseSecret('a');
  expect([await readSecret('a'), await readSecret('b')]).toEqual([
    null,
    'second',
  ]);
  expect(await getGenericPassword({service: 'a'})).toBe(false);
});

test('binds a secret to this device, and keeps it out of plain storage', async () => {
  await writeSecret('tokens', 'refresh-me');
  expect(setGenericPassword).toHaveBeenLastCalledWith('tokens', 'refresh-me', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  const plain = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toContain('refresh-me');
});

test('does not hide a refused write or a failed read', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(writeSecret('tokens', 'x')).rejects.toThrow('refused');

  await writeSecret('tokens', 'x');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));
  await expect(readSecret('tokens')).rejects.toThrow('locked');
});
