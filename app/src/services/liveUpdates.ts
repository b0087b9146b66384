import type {BookEvent} from '@credit-book/core';
import {backOff} from '../utils/backOff';
import {onWake} from './connectivity';
import type {Repository} from './repository';

export interface Follower {
  onEvent(event: BookEvent): void;
  /** Events may have been missed: the stream has just opened, or failed to. */
  onGap(): void;
}

/** Keeps a stream of changes open until the returned function is called. */
export function followBook(
  repository: Repository,
  follower: Follower,
): () => void {
  let failures = 0;
  let disconnect = (): void => {};

  function connect(): void {
    disconnect();
    let current = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const close = repository.watch({
      onEvent: follower.onEvent,
      onOpen() {
        failures = 0;
        follower.onGap();
      },
      onClose() {
        if (!current) return;
        // Fetching now either keeps screens current without the stream or makes them say that they are old.
        if (++failures > 1) follower.onGap();
        retry = setTimeout(connect, backOff(failures));
      },
    });
    disconnect = () => {
      current = false;
      clearTimeout(retry);
      close();
    };
  }

  connect();
  const stopWaking = onWake(connect);
  return () => {
    stopWaking();
    disconnect();
  };
}
