import {useEffect, useEffectEvent, useRef} from 'react';
import type {Image} from 'react-native-nitro-image';
import type {CameraRef} from 'react-native-vision-camera';
import type {UseQrReader} from './cameraReader';
import {readQr} from './readQr';

const REST_MS = 100;
/** Enough for a code a third as wide as the view. The time to read grows with its square. */
const FRAME_EDGE = 360;

async function readSnapshot(camera: CameraRef): Promise<string | undefined> {
  const view = await camera.takeSnapshot();
  const images: Image[] = [view];
  try {
    const side = Math.min(view.width, view.height);
    const left = Math.floor((view.width - side) / 2);
    const top = Math.floor((view.height - side) / 2);
    const square = await view.cropAsync(left, top, left + side, top + side);
    images.push(square);
    const small = await square.resizeAsync(FRAME_EDGE, FRAME_EDGE);
    images.push(small);
    const {buffer, width, height} = await small.toRawPixelDataAsync();
    return await readQr({data: new Uint8Array(buffer), width, height});
  } finally {
    // Megabytes each. Only at the end, since two of them may share one bitmap.
    for (const image of images) image.dispose();
  }
}

/** Android's own reader, ML Kit, reports to Google. So this reads snapshots of the preview, one at a time. */
export const useQrReader: UseQrReader = (running, onText) => {
  const camera = useRef<CameraRef>(null);
  const see = useEffectEvent(onText);

  useEffect(() => {
    if (!running) return;
    let wanted = true;
    let timer = setTimeout(look, REST_MS);
    async function look(): Promise<void> {
      // A snapshot fails until the preview has started.
      const text =
        camera.current &&
        (await readSnapshot(camera.current).catch(() => undefined));
      if (!wanted) return;
      timer = setTimeout(look, REST_MS);
      if (text) see(text);
    }
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [running]);

  // The default, a SurfaceView, ignores rounded corners and makes the UI thread wait for each copy.
  return {ref: camera, implementationMode: 'compatible'};
};
