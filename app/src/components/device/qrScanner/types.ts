import type {StyleProp, ViewStyle} from 'react-native';

export type ScannerFault = 'denied' | 'no_camera';

export interface QrScannerProps {
  /** Called once for each showing of a code, not for every frame. */
  onCode(text: string): void;
  /** Mount the scanner anew to try again. */
  onUnavailable(reason: ScannerFault): void;
  /** The camera is asked for, and runs, only while this is true. */
  active: boolean;
  style?: StyleProp<ViewStyle>;
}
