import {isScannedCode, useObjectOutput} from 'react-native-vision-camera';
import type {ScannedObjectType} from 'react-native-vision-camera';
import type {UseQrReader} from './cameraReader';

// A new array would rebuild the camera session at each render.
const types: ScannedObjectType[] = ['qr'];

/** iOS reads codes by itself. Android has its own file. */
export const useQrReader: UseQrReader = (running, onText) => {
  const output = useObjectOutput({
    types,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      // Frames already on their way still arrive after a pause.
      if (text && running) onText(text);
    },
  });
  return {outputs: [output]};
};
