import type {CameraViewProps} from 'react-native-vision-camera';

/** Reads codes while the camera runs, and gives the props that the camera needs for it. */
export type UseQrReader = (
  running: boolean,
  onText: (text: string) => void,
) => Pick<CameraViewProps, 'ref' | 'outputs' | 'implementationMode'>;
