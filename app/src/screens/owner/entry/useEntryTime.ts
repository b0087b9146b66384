import {
  DAY_MS,
  dayIn,
  daysBetween,
  wallClock,
  type Day,
} from '@credit-book/core';
import {useState} from 'react';
import {clockWentBack, lastContact, serverNow} from '@/services/serverClock';

const NOON = 720;

export interface DayQuestion {
  /** The store's date at the last contact with the server. */
  earliest: Day;
  answer(day: Day | null): void;
}

/** The last contact itself on its own day, and noon on a later one. */
function instantOn(day: Day, timeZone: string): number {
  const contact = wallClock(lastContact(), timeZone);
  const days = daysBetween(contact.day, day);
  return days === 0
    ? lastContact()
    : lastContact() + days * DAY_MS + (NOON - contact.minutes) * 60_000;
}

/** When an entry is being saved. If the device's clock cannot tell, `question` is put to the owner, who may cancel. */
export function useEntryTime(timeZone: string): {
  occurredAt(): Promise<string | null>;
  question: DayQuestion | undefined;
} {
  const [question, setQuestion] = useState<DayQuestion>();
  return {
    question,
    async occurredAt() {
      if (!clockWentBack()) return new Date(serverNow()).toISOString();
      const day = await new Promise<Day | null>(answer =>
        setQuestion({earliest: dayIn(lastContact(), timeZone), answer}),
      );
      setQuestion(undefined);
      return day && new Date(instantOn(day, timeZone)).toISOString();
    },
  };
}
