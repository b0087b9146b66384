import type {Store, StoreDetails, StorePart} from '@credit-book/core';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {useRepository} from '../../context/Session';
import {saveStoreEdit, type Clash} from '../../services/saveStoreEdit';
import {keys} from '../queryKeys';
import {useOwnStore} from '../useOwnStore';

/** Puts a reply's store on every screen, ahead of any older copy still on its way. */
export function useShowStore(): (store: Store) => Promise<void> {
  const queries = useQueryClient();
  return async store => {
    await queries.cancelQueries({queryKey: keys.store});
    queries.setQueryData(keys.store, store);
  };
}

export interface OpenClash extends Clash {
  answer(yielded: StorePart[] | null): void;
}

interface StoreSave {
  /** False if the owner backed out of a clash. */
  save(base: StoreDetails, change: Partial<StoreDetails>): Promise<boolean>;
  /** Set while a save waits for the owner to choose between two versions. */
  clash: OpenClash | undefined;
}

export function useStoreSave(): StoreSave {
  const repository = useRepository();
  const theirs = useOwnStore();
  const show = useShowStore();
  const [clash, setClash] = useState<OpenClash>();
  return {
    clash,
    async save(base, change) {
      const edit = {base, mine: {...base, ...change}, theirs};
      const saved = await saveStoreEdit(repository, edit, found =>
        new Promise<StorePart[] | null>(answer =>
          setClash({...found, answer}),
        ).finally(() => setClash(undefined)),
      );
      if (saved) await show(saved);
      return saved !== null;
    },
  };
}

/** "Show in Nearby" is saved at once. A yes or no has no second version to clash with. */
export function useListing(): UseMutationResult<boolean, Error, boolean> {
  const store = useOwnStore();
  const {save} = useStoreSave();
  return useMutation({mutationFn: (listed: boolean) => save(store, {listed})});
}
