import type {Account} from '@credit-book/core';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useOutbox} from '@/context/Outbox';
import {useRepository} from '@/context/Session';
import {useIsUnsentCustomer} from '@/hooks/data/useUnsent';
import {failedWith} from '@/services/http/ApiError';
import {itemsOf} from '@/services/outbox/shown';
import {dropCustomer} from '@/services/queries/customers';

/** Deletes an account that has never had an entry, and is null for any other. `onGone` runs before it leaves the list. */
export function useRemoval(
  {id, lastEntryAt, balance}: Account,
  onGone: () => void,
): UseMutationResult<void, Error, void> | null {
  const queries = useQueryClient();
  const {deleteAccount} = useRepository();
  const {outbox, items} = useOutbox();
  const unsent = useIsUnsentCustomer(id);
  const removal = useMutation({
    async mutationFn() {
      if (!(unsent && (await outbox.discard(id)))) {
        await deleteAccount(id).catch(error => {
          // An earlier try has done it, unless the customer is still on the way there.
          if (unsent || !failedWith(error, 'not_found')) throw error;
        });
      }
      onGone();
      await dropCustomer(queries, id);
    },
  });
  const used =
    Boolean(lastEntryAt) ||
    Number(balance) !== 0 ||
    itemsOf(items, id).some(item => item.kind !== 'customer');
  return used ? null : removal;
}
