import type {ShopAccount} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {shopsQuery} from '@/services/queries/shops';

/** The user's account at every shop, as the server last gave them. */
export function useShopAccounts(): UseQueryResult<ShopAccount[]> {
  return useQuery(shopsQuery(useRepository()));
}
