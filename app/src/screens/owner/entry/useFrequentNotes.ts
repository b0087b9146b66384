import {frequentNotes, type EntryType} from '@credit-book/core';
import {useState} from 'react';
import {useHistory} from '@/hooks/data/useLedger';

/** From the shop's newest entries as first read, so that no note moves from under a finger. */
export function useFrequentNotes(type: EntryType): string[] {
  const {items} = useHistory({});
  const [read, keep] = useState(items);
  if (items && !read) keep(items);
  return frequentNotes(
    (read ?? []).filter(entry => entry.type === type).map(({note}) => note),
  );
}
