import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore, type ReactNode} from 'react';
import type {Backend} from '@/services/backend';
import type {Repository} from '@/services/repository';
import {keepSessions, type Session, type Sessions} from '@/services/sessions';
import {requiredContext} from './requiredContext';

const [DoorContext, useDoor] = requiredContext<{
  backend: Backend;
  sessions: Sessions;
}>('SessionProvider');
const [SessionContext, useSession] =
  requiredContext<Session>('A signed-in user');
export {useDoor, useSession};

export function useRepository(): Repository {
  return useSession().repository;
}

interface Props {
  backend: Backend;
  signedOut: ReactNode;
  children: ReactNode;
}

/** Mounts its children afresh for each user, with that user's own cache. */
export function SessionProvider({
  backend,
  signedOut,
  children,
}: Props): ReactNode {
  const door = useMemo(
    () => ({backend, sessions: keepSessions(backend)}),
    [backend],
  );
  const session = useSyncExternalStore(
    door.sessions.subscribe,
    door.sessions.current,
  );
  if (session === undefined) return null;
  return (
    <DoorContext value={door}>
      {session ? (
        <SessionContext key={session.scope} value={session}>
          <QueryClientProvider client={session.cache.queries}>
            {children}
          </QueryClientProvider>
        </SessionContext>
      ) : (
        signedOut
      )}
    </DoorContext>
  );
}
