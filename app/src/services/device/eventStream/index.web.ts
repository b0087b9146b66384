import {createParser} from 'eventsource-parser';
import {watchStream} from './streamWatch';
import type {OpenEventStream} from './types';

// The browser's own EventSource cannot send a header.
export const openEventStream: OpenEventStream = (
  url,
  accessToken,
  listeners,
) => {
  const connection = new AbortController();
  const watch = watchStream(() => connection.abort(), listeners);
  const parser = createParser({
    onEvent({event = 'message', data}) {
      if (event === 'message' && !connection.signal.aborted)
        listeners.onMessage(data);
    },
  });

  async function readToEnd(): Promise<number | null> {
    const response = await fetch(url, {
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${accessToken}`,
      },
      cache: 'no-store',
      signal: connection.signal,
    });
    if (!response.ok || !response.body) return response.status;
    listeners.onOpen();
    const reader = response.body
      .pipeThrough(new TextDecoderStream())
      .getReader();
    for (;;) {
      const {done, value} = await reader.read();
      if (done) return null;
      watch.heard();
      parser.feed(value);
    }
  }

  readToEnd().then(watch.end, () => watch.end(null));
  return watch.stop;
};
