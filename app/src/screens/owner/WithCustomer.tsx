import type {Account} from '@credit-book/core';
import type {ReactNode} from 'react';
import {Screen} from '@/components/Screen';
import {Unloaded} from '@/components/States';
import {useCustomers, useShownAccount} from '@/hooks/data/useCustomers';
import {ApiError} from '@/services/http/ApiError';

interface Props {
  accountId: string;
  children(account: Account): ReactNode;
}

/** Gives a screen its customer from the saved list, with pending entries counted. */
export function WithCustomer({accountId, children}: Props): ReactNode {
  const {data, error, isFetching, refetch} = useCustomers();
  const show = useShownAccount();
  const account = data?.find(({id}) => id === accountId);
  if (account) return children(show(account));
  const why = isFetching ? null : (error ?? new ApiError('not_found'));
  return (
    <Screen>
      <Unloaded query={{error: why, refetch}} />
    </Screen>
  );
}
