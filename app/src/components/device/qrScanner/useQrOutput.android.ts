import type {CameraOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the camera session at each render.
const barcodeFormats: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(onText: (text: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onText(barcode.rawValue);
    },
    // One unreadable frame is no fault; the next one follows.
    onError() {},
  });
}
