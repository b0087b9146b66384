import {NEWS_KINDS, type NewsKind, type ShopAccount} from '@credit-book/core';
import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useRepository} from '../context/Session';
import {keys} from './queryKeys';

/**
 * Tells the server that the account is being looked at. Returns what has changed
 * since the look before, which stays for as long as the screen does.
 */
export function useShopNews({id, revision, news}: ShopAccount): NewsKind[] {
  const {markSeen} = useRepository();
  const queries = useQueryClient();
  // If this fails the mark stays on the list, and the next look tries again.
  const {mutate} = useMutation({
    mutationFn: (seen: number) => markSeen(id, seen),
    onSuccess: () => queries.invalidateQueries({queryKey: keys.shops}),
  });
  const looking = useIsFocused() && news.length > 0;
  useEffect(() => {
    if (looking) mutate(revision);
  }, [looking, revision, mutate]);

  const [shown, setShown] = useState(news);
  const all = NEWS_KINDS.filter(
    kind => shown.includes(kind) || news.includes(kind),
  );
  if (all.length > shown.length) setShown(all);
  return all;
}
