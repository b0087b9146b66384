import {backOff} from '@/utils/backOff';
import {attempt} from './attempt';
import {nextToSend} from './contents';
import type {OutboxPorts} from './ports';
import type {OutboxStorage} from './storage';

export interface Sender {
  /** Sends until the returned function is called. */
  start(): () => void;
  /** Cuts any back-off short. */
  sendNow(): void;
}

/** Sends one item at a time, from one tab at a time. Its lock is not the storage's, so saving never waits for it. */
export function createSender(
  storage: OutboxStorage,
  ports: OutboxPorts,
): Sender {
  let started = false;
  let busy = false;
  let askedAgain = false;
  let failures = 0;
  let cancelWait: (() => void) | undefined;

  function sendLater(failed: number): void {
    cancelWait ??= ports.clock.after(backOff(failed), sendNow);
  }

  async function drain(): Promise<void> {
    for (let reached = false; ; reached = true) {
      const item = nextToSend(await storage.read());
      if (!item || !started) return;
      await attempt(item, storage, ports, reached);
      failures = 0;
    }
  }

  async function sendNow(): Promise<void> {
    askedAgain = true;
    if (busy) return;
    busy = true;
    while (started && askedAgain) {
      askedAgain = false;
      cancelWait?.();
      cancelWait = undefined;
      try {
        await ports.exclusive(`${ports.scope}/sending`, drain);
      } catch {
        failures += 1;
        if (started) sendLater(failures);
      }
    }
    busy = false;
  }

  /** Shows the change at once. It also takes its turn at sending, in case that tab closes. */
  async function catchUp(): Promise<void> {
    const work = await storage.read().then(nextToSend, () => true);
    // A failed try is a change too, so answering it at once would defeat the back-off.
    if (work && started) sendLater(failures + 1);
  }

  return {
    sendNow,
    start() {
      started = true;
      const stopListening = storage.onOtherTabsChange(catchUp);
      void catchUp();
      void sendNow();
      return () => {
        started = false;
        cancelWait?.();
        cancelWait = undefined;
        stopListening();
      };
    },
  };
}
