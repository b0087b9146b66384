import type {User, UserChange} from '@credit-book/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRepository, useSession} from '@/context/Session';
import {keepUser, userQuery} from '@/services/queries/user';

/** `settled` is false for the moment it takes to open the saved copy. */
export function useUserState(): {user: User; settled: boolean} {
  const {repository, firstUser} = useSession();
  const {data, isFetched} = useQuery(userQuery(repository));
  return {user: data ?? firstUser, settled: data !== undefined || isFetched};
}

export function useUser(): User {
  return useUserState().user;
}

function useUserMutation<Input>(
  change: (input: Input) => Promise<User>,
): UseMutationResult<User, Error, Input> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: user => keepUser(queries, user),
  });
}

export function useUserChange(): UseMutationResult<User, Error, UserChange> {
  return useUserMutation(useRepository().changeUser);
}

export function useQrReset(): UseMutationResult<User, Error, void> {
  return useUserMutation<void>(useRepository().resetQrToken);
}
