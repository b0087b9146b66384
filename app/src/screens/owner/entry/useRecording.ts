import type {Account, EntryType} from '@credit-book/core';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useOutbox} from '@/context/Outbox';
import {useOwnStore} from '@/context/OwnStore';
import type {EntryValues} from './useEntryForm';
import {useEntryTime, type DayQuestion} from './useEntryTime';
import {useOverLimitQuestion} from './useOverLimitQuestion';

interface Recording {
  /** False if the owner backed out of a question. */
  save(values: EntryValues): Promise<boolean>;
  dayQuestion: DayQuestion | undefined;
}

/** Puts one new entry in the outbox, under the same id however often it is tried. */
export function useRecording(account: Account, type: EntryType): Recording {
  const {outbox} = useOutbox();
  const time = useEntryTime(useOwnStore().timeZone);
  const limit = useOverLimitQuestion(account);
  const [id] = useState(() => uuid());
  return {
    dayQuestion: time.question,
    async save({amount, note, photo}) {
      const overLimitConfirmed = await limit.settle(type, amount);
      if (overLimitConfirmed === null) return false;
      const occurredAt = await time.occurredAt();
      if (!occurredAt) return false;
      await outbox.save({
        id,
        accountId: account.id,
        type,
        amount,
        note,
        photo: photo ?? null,
        occurredAt,
        overLimitConfirmed,
      });
      return true;
    },
  };
}
