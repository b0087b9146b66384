import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLedger} from '@/hooks/data/useLedger';
import {EntryList, type EntryListProps} from './EntryList';

interface Props extends Omit<EntryListProps, 'entries' | 'emptyText'> {
  accountId: string;
}

/** One account's entries, for either role. It scrolls by itself. */
export function LedgerList({accountId, ...list}: Props): ReactNode {
  const {t} = useTranslation();
  const entries = useLedger(accountId);
  return (
    <EntryList {...list} entries={entries} emptyText={t('book.noEntries')} />
  );
}
