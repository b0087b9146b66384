import {afterKey, asKeyed, type AmountKey, type Fils} from '@credit-book/core';
import {useMemo, useRef, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import {useLocalisation} from '@/context/Localisation';
import type {EntryFields} from '../useEntryForm';

export interface Keying {
  input: RefObject<TextInput | null>;
  press(key: AmountKey): void;
  clear(): void;
  /** Fills in an amount, which the next digit replaces. */
  offer(fils: Fils): void;
}

/** Writes to the form's amount without drawing anything that does not watch it. */
export function useKeying(
  {getValues, setValue, clearErrors}: EntryFields,
  offered?: string,
): Keying {
  const style = useLocalisation();
  const input = useRef<TextInput>(null);
  const filled = useRef(offered);
  return useMemo(() => {
    function write(text: string, whole = false): void {
      filled.current = whole ? text : undefined;
      setValue('amount', text, {shouldDirty: true});
      clearErrors('amount');
      // Once it is drawn, which shows the end of a long sum. A hardware keyboard can then carry on.
      void Promise.resolve().then(() => input.current?.focus());
    }
    return {
      input,
      press(key) {
        const text = getValues('amount');
        const replaces = text === filled.current && /[\d.]/.test(key);
        write(afterKey(replaces ? '' : text, key, style));
      },
      clear: () => write(''),
      offer: fils => write(asKeyed(fils, style), true),
    };
  }, [getValues, setValue, clearErrors, style]);
}
