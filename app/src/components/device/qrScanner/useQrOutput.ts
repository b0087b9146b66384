import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';
import type {CameraOutput, ScannedObjectType} from 'react-native-vision-camera';

// A new array would rebuild the camera session at each render.
const types: ScannedObjectType[] = ['qr'];

/** iOS reads codes by itself. Android has its own file. */
export function useQrOutput(onText: (text: string) => void): CameraOutput {
  return useObjectOutput({
    types,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onText(text);
    },
  });
}
