import EventSource from 'react-native-sse';
import {watchStream} from './streamWatch';
import type {OpenEventStream} from './types';

/** XMLHttpRequest keeps all the text it has received, so a long stream is ended for the caller to reopen. */
export const MAX_STREAM_CHARS = 256 * 1024;

/** The library reports neither heartbeats nor a clean end, so this shows its request. */
class ObservedSource extends EventSource {
  onRequest?: (request: XMLHttpRequest) => void;

  override open(): void {
    super.open();
    this.onRequest?.((this as unknown as {_xhr: XMLHttpRequest})._xhr);
  }
}

export const openEventStream: OpenEventStream = (
  url,
  accessToken,
  listeners,
) => {
  const source = new ObservedSource(url, {
    headers: {Authorization: `Bearer ${accessToken}`},
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
    lineEndingCharacter: '\n',
  });
  const watch = watchStream(() => {
    source.removeAllEventListeners();
    source.close();
  }, listeners);

  source.onRequest = request => {
    request.addEventListener('progress', () => {
      if (request.responseText.length > MAX_STREAM_CHARS) watch.end(null);
      else watch.heard();
    });
    request.addEventListener('loadend', () => watch.end(null));
  };
  source.addEventListener('open', () => listeners.onOpen());
  source.addEventListener('message', ({data}) =>
    listeners.onMessage(data ?? ''),
  );
  source.addEventListener('error', event =>
    watch.end(
      event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : null,
    ),
  );
  return watch.stop;
};
