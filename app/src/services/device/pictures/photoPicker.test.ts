import {afterEach, expect, jest, test} from '@jest/globals';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {backToIos, onAndroid, userAnswers} from '../testing/phone';
import {pickPhoto} from './photoPicker';

afterEach(backToIos);

test('the gallery needs no permission, and is asked for a downsized JPEG', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({assets: [{uri: 'file:///tmp/a.jpg'}]});
  expect(await pickPhoto('gallery')).toEqual({
    status: 'picked',
    photo: {uri: 'file:///tmp/a.jpg'},
  });
  expect(request).not.toHaveBeenCalled();
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    }),
  );
});

test("the camera is asked for by the platform's own name", async () => {
  await pickPhoto('camera');
  onAndroid();
  await pickPhoto('camera');
  expect(jest.mocked(request).mock.calls).toEqual([
    ['ios.permission.CAMERA'],
    ['android.permission.CAMERA'],
  ]);
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'failed'],
] as const)('a camera that is %s stays shut: %s', async (answer, status) => {
  userAnswers(answer);
  expect(await pickPhoto('camera')).toEqual({status});
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'failed'],
  [{errorCode: 'others'}, 'failed'],
  [{}, 'failed'],
] as const)('the reply %j is %s', async (reply, status) => {
  jest.mocked(launchCamera).mockResolvedValueOnce(reply);
  expect(await pickPhoto('camera')).toEqual({status});
});
