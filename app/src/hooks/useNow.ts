import {dayIn, type Day} from '@credit-book/core';
import {useSyncExternalStore} from 'react';
import {onWake} from '@/services/connectivity';
import {serverNow} from '@/services/serverClock';

const MINUTE_MS = 60_000;

function everyMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    timer = setTimeout(tick, MINUTE_MS - (serverNow() % MINUTE_MS));
    listener();
  };
  tick();
  const stopWaking = onWake(listener);
  return () => {
    clearTimeout(timer);
    stopWaking();
  };
}

/** The server's time, to the minute. Call it once for a screen, not in each row. */
export function useNow(): number {
  return useSyncExternalStore(
    everyMinute,
    () => Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS,
  );
}

/** The date in a zone, which turns at its midnight. */
export function useToday(timeZone: string): Day {
  return useSyncExternalStore(everyMinute, () => dayIn(serverNow(), timeZone));
}
