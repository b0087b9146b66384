import type {StreamListeners} from './types';

/** Two of the server's heartbeats, and some slack. */
export const SILENCE_MS = 60_000;

export interface StreamWatch {
  /** Something arrived, if only a heartbeat. */
  heard(): void;
  /** Closes the connection and tells the listener, once. */
  end(status: number | null): void;
  /** Closes the connection and tells nobody. */
  stop(): void;
}

/** A connection that a network has dropped raises no error; it only falls silent. */
export function watchStream(
  disconnect: () => void,
  listeners: Pick<StreamListeners, 'onClose'>,
): StreamWatch {
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    if (closed) return;
    closed = true;
    clearTimeout(timer);
    disconnect();
  }
  function end(status: number | null) {
    if (closed) return;
    stop();
    listeners.onClose(status);
  }
  function heard() {
    if (closed) return;
    clearTimeout(timer);
    timer = setTimeout(() => end(null), SILENCE_MS);
  }

  heard();
  return {heard, end, stop};
}
