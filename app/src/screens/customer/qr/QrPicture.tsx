import {useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

export interface QrHandle {
  /** The picture as base64. */
  png(): Promise<string>;
}

interface Props {
  token: string;
  size: number;
  ref: Ref<QrHandle>;
}

/** Black on white with a wide margin in either theme, as scanners expect. */
export default function QrPicture({token, size, ref}: Props): ReactNode {
  const svg = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    png: () => new Promise(resolve => svg.current?.toDataURL(resolve)),
  }));
  return (
    <QRCode
      value={token}
      size={size}
      quietZone={size / 6}
      getRef={(drawn: Svg) => (svg.current = drawn)}
    />
  );
}
