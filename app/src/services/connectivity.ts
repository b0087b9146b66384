import {AppState} from 'react-native';
import {onReconnection} from './device/reconnection';

/** Calls back when the connection returns or the app comes to the foreground. */
export function onWake(listener: () => void): () => void {
  const stopWatching = onReconnection(listener);
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => {
    stopWatching();
    foreground.remove();
  };
}
