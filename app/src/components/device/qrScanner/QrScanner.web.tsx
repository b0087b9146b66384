import {useEffect, useEffectEvent, useRef} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {QrScannerProps, ScannerFault} from './types';
import {useFreshCodes} from './useFreshCodes';

const FRAME_INTERVAL_MS = 150;
const FRAME_EDGE = 800;

/** Shows the camera in `video` and reads codes from it until `signal` aborts. */
async function scan(
  video: HTMLVideoElement,
  onText: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const {readQr} = await import('./readQr');
  if (signal.aborted) return;
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment'},
  });
  const release = () => stream.getTracks().forEach(track => track.stop());
  // At once, so that a scanner opened next does not share this stream.
  signal.addEventListener('abort', release);
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    const canvas = document.createElement('canvas');
    const pen = canvas.getContext('2d', {willReadFrequently: true})!;
    while (!signal.aborted) {
      if (!stream.active) throw new Error('The camera went away');
      if (video.readyState >= video.HAVE_CURRENT_DATA) {
        const scale = Math.min(
          1,
          FRAME_EDGE / Math.max(video.videoWidth, video.videoHeight),
        );
        canvas.width = video.videoWidth * scale;
        canvas.height = video.videoHeight * scale;
        pen.drawImage(video, 0, 0, canvas.width, canvas.height);
        const text = await readQr(
          pen.getImageData(0, 0, canvas.width, canvas.height),
        );
        if (text && !signal.aborted) onText(text);
      }
      await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    release();
  }
}

const faultOf = (error: unknown): ScannerFault =>
  error instanceof DOMException && error.name === 'NotAllowedError'
    ? 'denied'
    : 'no_camera';

export function QrScanner({
  onCode,
  onUnavailable,
  active,
  style,
}: QrScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const see = useEffectEvent(useFreshCodes(onCode));
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!active || !video.current) return;
    const scanning = new AbortController();
    scan(video.current, text => see(text), scanning.signal).catch(error => {
      if (!scanning.signal.aborted) giveUp(faultOf(error));
    });
    return () => scanning.abort();
  }, [active]);

  return (
    <View style={[styles.frame, style]}>
      <video
        ref={video}
        style={preview}
        autoPlay
        muted
        playsInline
        aria-hidden
      />
    </View>
  );
}

const preview: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
