import {
  aboveZero,
  noteField,
  typedAmount,
  type Amount,
} from '@credit-book/core';
import * as z from 'zod';
import {useReader} from '../context/Reader';
import type {LocalPhoto} from '../services/device/types';
import {useCheckedForm, type CheckedForm} from './useCheckedForm';

export interface EntryValues {
  amount: Amount;
  note: string;
  /** Undefined if untouched, null if removed. */
  photo?: LocalPhoto | null;
}

export type EntryFields = CheckedForm<EntryValues, EntryValues>;

export function useEntryForm(from?: EntryValues): EntryFields {
  const {format, decimalMark} = useReader();
  return useCheckedForm(
    z.object({
      amount: aboveZero(typedAmount(decimalMark)),
      note: noteField,
      photo: z.custom<LocalPhoto | null>().optional(),
    }),
    {amount: from ? format.amount(from.amount) : '', note: from?.note ?? ''},
  );
}
