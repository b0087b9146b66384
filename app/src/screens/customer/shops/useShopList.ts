import {
  findShops,
  groupShops,
  HANDFUL,
  shopPosition,
  summariseShops,
  type ShopAccount,
  type ShopGroup,
  type ShopSort,
  type ShopsSummary,
} from '@credit-book/core';
import {useDeferredValue, useMemo, useState} from 'react';
import {useLocalisation} from '@/context/Localisation';

export interface ShopFinder {
  /** Null while the box is closed. */
  search: string | null;
  setSearch(search: string | null): void;
  sort: ShopSort;
  setSort(sort: ShopSort): void;
}

export interface ShopList {
  /** Of every shop, whatever is searched for. */
  summary: ShopsSummary;
  groups: ShopGroup[];
  /** None for a short list, which is then shown whole and by urgency. */
  finder: ShopFinder | null;
}

export function useShopList(
  accounts: readonly ShopAccount[],
  now: number,
): ShopList {
  const {language, format} = useLocalisation();
  const [search, setSearch] = useState<string | null>(null);
  const [sort, setSort] = useState<ShopSort>('due');
  const query = useDeferredValue(search ?? '');
  const long = accounts.length > HANDFUL;
  // A search goes with its box, or it would come back with it and hide the shop just added.
  if (!long && search !== null) setSearch(null);

  const shops = useMemo(
    () => accounts.map(account => shopPosition(account, now)),
    [accounts, now],
  );
  const summary = useMemo(() => summariseShops(shops), [shops]);
  const groups = useMemo(
    () =>
      groupShops(long ? findShops(shops, query) : shops, long ? sort : 'due', {
        language,
        nameOf: format.storeName,
      }),
    [shops, long, query, sort, language, format],
  );
  return {
    summary,
    groups,
    finder: long ? {search, setSearch, sort, setSort} : null,
  };
}
