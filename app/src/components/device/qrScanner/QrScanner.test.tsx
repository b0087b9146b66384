import {afterEach, expect, jest, test} from '@jest/globals';
import {act, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {request} from 'react-native-permissions';
import {Camera, VisionCamera} from 'react-native-vision-camera';
import {backToIos, userAnswers} from '@/services/device/testing/phone';
import {QrScanner} from './QrScanner';

const listeners = {onCode: jest.fn(), onUnavailable: jest.fn()};
const camera = () => screen.UNSAFE_getByType(Camera).props;
const see = (value: string) =>
  camera().outputs[0].onObjectsScanned([{type: 'qr', value, cornerPoints: []}]);

async function show(active = true) {
  render(<QrScanner active={active} {...listeners} />);
  await act(async () => {});
}

afterEach(() => {
  backToIos();
  jest.useRealTimers();
});

test('asks for nothing until it is active', async () => {
  await show(false);
  expect(request).not.toHaveBeenCalled();
});

test('reports a code once while it stays in view', async () => {
  await show();
  jest.useFakeTimers();
  for (let frame = 0; frame < 50; frame++) {
    see('first');
    jest.advanceTimersByTime(100);
  }
  see('second');
  jest.advanceTimersByTime(3000);
  see('second');
  expect(listeners.onCode.mock.calls).toEqual([
    ['first'],
    ['second'],
    ['second'],
  ]);
});

test('stops the camera, and drops late frames, when paused', async () => {
  await show();
  expect(camera()).toMatchObject({isActive: true, device: {position: 'back'}});
  screen.rerender(<QrScanner active={false} {...listeners} />);
  see('late');
  expect(camera().isActive).toBe(false);
  expect(listeners.onCode).not.toHaveBeenCalled();
});

test('stops the camera in the background', async () => {
  await show();
  const {currentState} = AppState;
  AppState.currentState = 'background';
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls[0]?.[1]('background'),
  );
  expect(camera().isActive).toBe(false);
  AppState.currentState = currentState;
});

test('says when the camera is refused', async () => {
  userAnswers('blocked');
  await show();
  expect(listeners.onUnavailable.mock.calls).toEqual([['denied']]);
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('says when there is no camera', async () => {
  jest
    .mocked(VisionCamera.createDeviceFactory)
    .mockResolvedValueOnce({getDefaultCamera: () => undefined} as never);
  await show();
  expect(listeners.onUnavailable.mock.calls).toEqual([['no_camera']]);
});
