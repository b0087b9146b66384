import {
  aboveZero,
  noteField,
  typedAmount,
  type Amount,
} from '@credit-book/core';
import * as z from 'zod';
import {useLocalisation} from '@/context/Localisation';
import {useCheckedForm, type CheckedForm} from '@/hooks/forms/useCheckedForm';
import type {LocalPhoto} from '@/services/device/pictures/types';

export interface EntryValues {
  amount: Amount;
  note: string;
  /** Undefined if untouched, null if removed. */
  photo?: LocalPhoto | null;
}

export type EntryFields = CheckedForm<EntryValues, EntryValues>;

export function useEntryForm(from?: EntryValues): EntryFields {
  const {format, decimalMark} = useLocalisation();
  return useCheckedForm(
    z.object({
      amount: aboveZero(typedAmount(decimalMark)),
      note: noteField,
      photo: z.custom<LocalPhoto | null>().optional(),
    }),
    {amount: from ? format.amount(from.amount) : '', note: from?.note ?? ''},
  );
}
