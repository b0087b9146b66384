import {writeFile} from '@dr.pogodin/react-native-fs';
import {afterEach, expect, jest, test} from '@jest/globals';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {request} from 'react-native-permissions';
import Share from 'react-native-share';
import {backToIos, onAndroid, userAnswers} from '../testing/phone';
import {savePng, sharePng} from './pictureExport';

afterEach(backToIos);

test('saves from a file, with limited access on iOS', async () => {
  userAnswers('limited');
  expect(await savePng('iVBO\r\nRw==', 'my/qr.png')).toBe('saved');
  expect(writeFile).toHaveBeenCalledWith(
    '/caches/my_qr.png',
    'iVBORw==',
    'base64',
  );
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
    'file:///caches/my_qr.png',
    {type: 'photo'},
  );
});

test.each([
  [28, [['android.permission.WRITE_EXTERNAL_STORAGE']]],
  [29, []],
])('Android API %d asks for %j', async (apiLevel, prompts) => {
  onAndroid(apiLevel);
  expect(await savePng('iVBORw==', 'qr.png')).toBe('saved');
  expect(jest.mocked(request).mock.calls).toEqual(prompts);
});

test('tells a refusal from a failure', async () => {
  userAnswers('blocked');
  expect(await savePng('iVBORw==', 'qr.png')).toBe('denied');
  expect(CameraRoll.saveAsset).not.toHaveBeenCalled();

  jest
    .mocked(CameraRoll.saveAsset)
    .mockRejectedValueOnce(new Error('E_UNABLE_TO_SAVE'));
  expect(await savePng('iVBORw==', 'qr.png')).toBe('failed');
});

test('shares a file without a prompt, and tells a cancel from a failure', async () => {
  expect(await sharePng('iVBORw==', 'qr.png')).toBe('shared');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/qr.png',
    type: 'image/png',
    failOnCancel: false,
  });
  expect(request).not.toHaveBeenCalled();

  jest.mocked(Share.open).mockResolvedValueOnce({
    success: false,
    dismissedAction: true,
    message: 'CANCELED',
  });
  expect(await sharePng('iVBORw==', 'qr.png')).toBe('cancelled');
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('activityError'));
  expect(await sharePng('iVBORw==', 'qr.png')).toBe('failed');
});
