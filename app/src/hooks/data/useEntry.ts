import type {Entry, EntryChange, EntryDetail} from '@credit-book/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {useRepository} from '@/context/Session';
import {photoForm} from '@/services/device/pictures/photoFiles';
import type {LocalPhoto} from '@/services/device/pictures/types';
import {entryQuery, keepEdit} from '@/services/queries/entries';

const EDITABLE = ['amount', 'note', 'photoKey'] as const;

export function useEntry(entry: Entry): UseQueryResult<EntryDetail> {
  return useQuery(entryQuery(useRepository(), entry));
}

/** For opening an entry from a list: drops the copy of an earlier visit if the list's is newer and differs. */
export function useListedEntry(): (listed: Entry, fetchedAt?: number) => void {
  const queries = useQueryClient();
  const repository = useRepository();
  return useCallback(
    (listed, fetchedAt = 0) => {
      const {queryKey} = entryQuery(repository, listed);
      const held = queries.getQueryState<EntryDetail>(queryKey);
      if (
        held?.data &&
        held.dataUpdatedAt < fetchedAt &&
        EDITABLE.some(field => held.data?.[field] !== listed[field])
      )
        queries.removeQueries({queryKey, type: 'inactive'});
    },
    [queries, repository],
  );
}

/** A photo left out stays as it is. */
type Correction = Omit<EntryChange, 'photoKey'> & {photo?: LocalPhoto | null};

export function useEntryChange({
  id,
}: Entry): (change: Correction) => Promise<void> {
  const queries = useQueryClient();
  const {changeEntry, uploadPicture} = useRepository();
  // A second upload would make a repeated save look like another edit.
  const uploaded = useRef<{uri: string; key: string}>(null);

  async function keyOf(photo: LocalPhoto): Promise<string> {
    if (uploaded.current?.uri !== photo.uri)
      uploaded.current = {
        uri: photo.uri,
        key: await uploadPicture(await photoForm(photo)),
      };
    return uploaded.current.key;
  }

  return async ({photo, ...change}) => {
    const photoKey = photo && (await keyOf(photo));
    keepEdit(queries, await changeEntry(id, {...change, photoKey}));
  };
}
