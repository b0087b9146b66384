import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useOutbox} from '../context/Outbox';
import {useDoor, useSession} from '../context/Session';
import {dropStoreDrafts} from '../services/storeDrafts';

/** Deletes the user's data on the server, and only then on this device. */
export function useErasure(): UseMutationResult<void, Error, void> {
  const {repository, scope} = useSession();
  const {sessions} = useDoor();
  const {outbox} = useOutbox();
  return useMutation({
    async mutationFn() {
      await repository.deleteUser();
      await Promise.all([outbox.erase(), dropStoreDrafts(scope)]).finally(
        sessions.signOut,
      );
    },
  });
}
