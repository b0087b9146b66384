import NetInfo from '@react-native-community/netinfo';
import type {OnReconnection} from './types';

// Left on, NetInfo polls an outside host to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

export const onReconnection: OnReconnection = listener => {
  let connected = true;
  return NetInfo.addEventListener(state => {
    const wasConnected = connected;
    connected = state.isConnected !== false;
    if (connected && !wasConnected) listener();
  });
};
