import type {ShopAccount} from '@credit-book/core';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRepository} from '../context/Session';
import {failedWith} from '../services/http/ApiError';
import {keys} from './queryKeys';

/** "Not my shop". `onLeft` runs just before the account goes from the list. */
export function useLeaveShop(
  accountId: string,
  onLeft: () => void,
): UseMutationResult<void, Error, void> {
  const {unlink} = useRepository();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unlink(accountId).catch(error => {
        // An earlier try whose answer was lost has already done it.
        if (!failedWith(error, 'not_found')) throw error;
      }),
    onSuccess() {
      onLeft();
      queries.setQueryData<ShopAccount[]>(keys.shops, shops =>
        shops?.filter(shop => shop.id !== accountId),
      );
      void queries.invalidateQueries({queryKey: keys.shops});
    },
  });
}
