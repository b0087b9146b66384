import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {Camera, VisionCamera} from 'react-native-vision-camera';
import type {CameraDevice} from 'react-native-vision-camera';
import {askForCamera} from '@/services/device/permissions/permission';
import type {QrScannerProps, ScannerFault} from './types';
import {useFreshCodes} from './useFreshCodes';
import {useQrReader} from './useQrReader';

async function findCamera(): Promise<CameraDevice | ScannerFault> {
  const answer = await askForCamera();
  if (answer !== 'granted') return answer === 'denied' ? 'denied' : 'no_camera';
  const cameras = await VisionCamera.createDeviceFactory();
  return (
    cameras.getDefaultCamera('back') ??
    cameras.getDefaultCamera('front') ??
    'no_camera'
  );
}

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function QrScanner({
  onCode,
  onUnavailable,
  active,
  style,
}: QrScannerProps): ReactElement {
  const [device, setDevice] = useState<CameraDevice>();
  const onScreen = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const running = active && onScreen && device !== undefined;
  const reader = useQrReader(running, useFreshCodes(onCode));
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!active || device) return;
    let wanted = true;
    findCamera().then(
      found => {
        if (!wanted) return;
        if (typeof found === 'string') giveUp(found);
        else setDevice(found);
      },
      () => wanted && giveUp('no_camera'),
    );
    return () => {
      wanted = false;
    };
  }, [active, device]);

  return (
    <View style={[styles.frame, style]}>
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          {...reader}
          isActive={running}
          onError={() => onUnavailable('no_camera')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
