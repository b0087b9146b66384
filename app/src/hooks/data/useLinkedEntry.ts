import type {Entry} from '@credit-book/core';
import {useQuery} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {entryQuery} from '@/services/queries/entries';
import {useLedger} from './useLedger';

interface Linked {
  entry: Entry | undefined;
  failed: boolean;
  retry(): void;
}

/** An entry known by its id, from the server or else from the saved ledger. */
export function useLinkedEntry(
  link: Pick<Entry, 'id' | 'accountId'>,
  isPosted: boolean,
): Linked {
  const query = useQuery({
    ...entryQuery(useRepository(), link),
    enabled: isPosted,
  });
  const {items} = useLedger(link.accountId);
  return {
    entry: query.data ?? items?.find(({id}) => id === link.id),
    failed: query.isError,
    retry: () => void query.refetch(),
  };
}
