import {
  carryChanges,
  withChange,
  type AccountChangeNote,
  type ShopAccount,
} from '@credit-book/core';
import {useIsFocused} from '@react-navigation/native';
import {
  useMutation,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useRepository} from '@/context/Session';
import {refetchShops} from '@/services/queries/shops';

/**
 * Tells the server that the account has been looked at, once its entries are on screen.
 * Returns what has changed since the look before, which stays for as long as the screen does.
 */
export function useShopNews(
  {id, revision, news, changes}: ShopAccount,
  entries: Pick<UseQueryResult, 'isSuccess' | 'refetch'>,
): AccountChangeNote[] {
  const {markSeen} = useRepository();
  const queries = useQueryClient();
  // If this fails the mark stays on the list, and the next look tries again.
  const {mutate} = useMutation({
    async mutationFn(seen: number) {
      // The entries at hand may be a saved copy, or older than this revision.
      await entries.refetch({throwOnError: true});
      await markSeen(id, seen);
    },
    onSuccess: () => refetchShops(queries),
  });
  const looking = useIsFocused() && entries.isSuccess && news.length > 0;
  useEffect(() => {
    if (looking) mutate(revision);
  }, [looking, revision, mutate]);

  const [kept, keep] = useState({latest: changes, all: changes});
  if (kept.latest !== changes)
    keep({latest: changes, all: carryChanges(kept.all, changes)});
  return useMemo(() => kept.all.reduce(withChange, []), [kept.all]);
}
