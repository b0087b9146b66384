import type {BookEvent} from '@credit-book/core';
import {AppState} from 'react-native';
import {backOff} from '@/utils/backOff';
import {onWake} from './connectivity';
import type {Repository} from './repository';

export interface Follower {
  onEvent(event: BookEvent): void;
  /** Events may have been missed, so whatever is on screen should be fetched again. */
  onGap(): void;
}

/** A stream that ends sooner counts as a failure, or one that opens and drops would never back off. */
const STEADY_MS = 10_000;

/** Keeps a stream of changes open, while the app is in view, until the returned function is called. */
export function followBook(
  repository: Pick<Repository, 'watch'>,
  follower: Follower,
): () => void {
  let failures = 0;
  let disconnect = (): void => {};

  function connect(): void {
    disconnect();
    let current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const close = repository.watch({
      onEvent: follower.onEvent,
      onOpen() {
        timer = setTimeout(() => (failures = 0), STEADY_MS);
        follower.onGap();
      },
      onClose() {
        if (!current) return;
        clearTimeout(timer);
        // Fetching now either keeps screens current without the stream or makes them say that they are old.
        if (++failures > 1) follower.onGap();
        timer = setTimeout(connect, backOff(failures));
      },
    });
    disconnect = () => {
      current = false;
      clearTimeout(timer);
      close();
    };
  }

  connect();
  const stopWaking = onWake(() => {
    if (AppState.currentState === 'background') return;
    failures = 0;
    // A proxy may hold the stream back, so this does not wait for it to open.
    follower.onGap();
    connect();
  });
  // A browser allows six connections to a server, and a hidden tab should not keep one.
  const sleeping = AppState.addEventListener('change', state => {
    if (state === 'background') disconnect();
  });
  return () => {
    stopWaking();
    sleeping.remove();
    disconnect();
  };
}
