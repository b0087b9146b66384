import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useOutbox} from '@/context/Outbox';
import {useAccountChange} from '@/hooks/data/useCustomers';
import type {OutboxItem} from '@/services/outbox/format';
import type {Amendment} from '@/services/outbox/outbox';

export type Fix = 'confirm' | 'restore' | 'withoutPhoto' | 'retry';

const AMENDMENTS: Record<Fix, Amendment> = {
  confirm: {overLimitConfirmed: true},
  withoutPhoto: {photo: null},
  restore: {},
  retry: {},
};

/** The one tap that answers what the server said against an item. */
export function fixFor({state, lastError}: OutboxItem): Fix | undefined {
  if (state !== 'parked') return undefined;
  switch (lastError) {
    case 'over_limit':
      return 'confirm';
    case 'account_archived':
      return 'restore';
    case 'photo_missing':
    case 'not_an_image':
    case 'too_large':
      return 'withoutPhoto';
    default:
      return 'retry';
  }
}

/** Its result is false if the item had left meanwhile. */
export function useFix({
  id,
  payload,
}: OutboxItem): UseMutationResult<boolean, Error, Fix | 'discard'> {
  const {outbox} = useOutbox();
  const change = useAccountChange();
  return useMutation({
    async mutationFn(fix) {
      if (fix === 'discard') return outbox.discard(id);
      if (fix === 'restore')
        await change.mutateAsync({id: payload.accountId, status: 'active'});
      return outbox.amend(id, AMENDMENTS[fix]);
    },
  });
}
