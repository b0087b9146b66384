import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// Left on, NetInfo polls an outside host to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls back when the connection returns or the app comes to the foreground. */
export function onWake(listener: () => void): () => void {
  let connected = true;
  const stopNetInfo = NetInfo.addEventListener(state => {
    const wasConnected = connected;
    connected = state.isConnected !== false;
    if (connected && !wasConnected) listener();
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}
