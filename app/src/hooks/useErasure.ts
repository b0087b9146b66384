import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useOutbox} from '../context/Outbox';
import {useDoor, useSession} from '../context/Session';
import {failedWith} from '../services/http/ApiError';
import type {Repository} from '../services/repository';
import {dropStoreDrafts} from '../services/storeDrafts';

/** Asks twice if a reply is lost: a server that has deleted the user no longer knows them. */
async function deleteOnServer({deleteUser}: Repository): Promise<void> {
  try {
    await deleteUser();
  } catch (error) {
    if (!failedWith(error, 'network')) throw error;
    await deleteUser().catch(second => {
      if (!failedWith(second, 'unauthorized')) throw second;
    });
  }
}

/** Deletes the user's data on the server, and only then on this device. */
export function useErasure(): UseMutationResult<void, Error, void> {
  const {repository, scope} = useSession();
  const {sessions} = useDoor();
  const {outbox} = useOutbox();
  return useMutation({
    async mutationFn() {
      await deleteOnServer(repository);
      await Promise.all([outbox.erase(), dropStoreDrafts(scope)]).finally(
        sessions.signOut,
      );
    },
  });
}
