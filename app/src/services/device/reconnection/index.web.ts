import type {OnReconnection} from './types';

// In Chromium, NetInfo ignores this event and waits for one that may not come.
export const onReconnection: OnReconnection = listener => {
  const call = (): void => listener();
  window.addEventListener('online', call);
  return () => window.removeEventListener('online', call);
};
