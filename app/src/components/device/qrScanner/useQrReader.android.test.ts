import {afterEach, expect, jest, test} from '@jest/globals';
import {renderHook, waitFor} from '@testing-library/react-native';
import {cameraFrame, TOKEN} from './testing/cameraFrame';
import {useQrReader} from './useQrReader.android';

const onText = jest.fn();
const patiently = {timeout: 20_000};

/** Stands in for vision-camera's preview and nitro-image. */
async function openCamera() {
  const {data} = await cameraFrame();
  const held = new Set();
  const crop = jest.fn((left, top, right, bottom) =>
    image(right - left, bottom - top),
  );
  async function image(width, height) {
    const made = {
      width,
      height,
      cropAsync: crop,
      resizeAsync: image,
      toRawPixelDataAsync: async () => ({buffer: data.buffer, width, height}),
      dispose: () => held.delete(made),
    };
    held.add(made);
    return made;
  }
  const takeSnapshot = jest.fn(() => image(900, 1001));
  const hook = renderHook(running => useQrReader(running, onText), {
    initialProps: true,
  });
  hook.result.current.ref.current = {takeSnapshot};
  return {hook, takeSnapshot, crop, held, image};
}

afterEach(() => {
  jest.useRealTimers();
  onText.mockClear();
});

test('reads the middle of the preview once it has started, and frees each picture', async () => {
  const {takeSnapshot, crop, held} = await openCamera();
  takeSnapshot.mockRejectedValueOnce(new Error("PreviewView isn't ready yet!"));
  let heldAtCode;
  onText.mockImplementationOnce(() => (heldAtCode = held.size));
  await waitFor(() => expect(onText).toHaveBeenCalledWith(TOKEN), patiently);
  expect(crop).toHaveBeenCalledWith(0, 50, 900, 950);
  expect(heldAtCode).toBe(0);
});

test('takes one snapshot at a time, and drops one that outlasts a pause', async () => {
  const {hook, takeSnapshot, held, image} = await openCamera();
  hook.rerender(false);
  jest.useFakeTimers();
  let deliver;
  takeSnapshot.mockReturnValueOnce(new Promise(resolve => (deliver = resolve)));
  hook.rerender(true);
  await jest.advanceTimersByTimeAsync(5000);
  hook.rerender(false);
  deliver(image(900, 900));
  await jest.advanceTimersByTimeAsync(5000);
  expect(takeSnapshot).toHaveBeenCalledTimes(1);
  expect(held.size).toBe(0);
  expect(onText).not.toHaveBeenCalled();
});
