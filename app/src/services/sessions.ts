import type {SignInReply, User} from '@credit-book/core';
import type {Backend} from './backend';
import {
  eraseCredentials,
  readCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import {identifyForCrashes} from './device/crashReports';
import {announce, onAnnounce} from './device/tabSignal';
import {openReadCache, type ReadCache} from './readCache';
import type {Repository} from './repository';
import {cacheShelf} from './shelves';

/** One user on one server. Nothing in it is ever handed to the next user. */
export interface Session {
  /** Names this user and server in storage keys. */
  scope: string;
  userId: string;
  /** The user as at sign-in, until a newer copy is loaded. */
  firstUser: User;
  repository: Repository;
  cache: ReadCache;
}

export interface Sessions {
  /** Undefined until the device's storage has been read. */
  current(): Session | null | undefined;
  /** Whether the server, and not the user, ended the last session. */
  wasRefused(): boolean;
  subscribe(listener: () => void): () => void;
  begin(server: string, reply: SignInReply): Promise<void>;
  signOut(): Promise<void>;
}

const TOPIC = 'session';
const USER_KEY = 'signed-in-user';

const scopeOf = ({userId, server}: Credentials): string =>
  `${userId}@${server}`;

/** Keeps who is signed in, the same in every browser tab. */
export function keepSessions(backend: Backend): Sessions {
  let session: Session | null | undefined;
  let refused = false;
  const listeners = new Set<() => void>();

  function show(next: Session | null): void {
    session?.cache.stopSaving();
    session?.cache.queries.clear();
    session = next;
    identifyForCrashes(next?.userId ?? null);
    listeners.forEach(listener => listener());
  }

  function open(credentials: Credentials, firstUser: User): Session {
    const scope = scopeOf(credentials);
    const opened: Session = {
      scope,
      userId: credentials.userId,
      firstUser,
      cache: openReadCache(scope),
      repository: backend.open(
        credentials,
        () => session === opened && void end(true),
      ),
    };
    return opened;
  }

  async function restore(): Promise<void> {
    const [credentials, user] = await Promise.all([
      readCredentials(),
      cacheShelf.read<User>(USER_KEY),
    ]);
    // iOS keeps the keychain after an uninstall; without the saved user it is a new install.
    if (!credentials || user?.id !== credentials.userId) show(null);
    else if (session?.scope !== scopeOf(credentials))
      show(open(credentials, user));
  }

  async function end(byServer: boolean): Promise<void> {
    refused = byServer;
    // The screens stay up while storage is wiped, and still need what is in memory.
    session?.cache.stopSaving();
    await Promise.all([eraseCredentials(), cacheShelf.clear()]);
    show(null);
    announce(TOPIC);
  }

  return {
    current: () => session,
    wasRefused: () => refused,

    subscribe(listener) {
      listeners.add(listener);
      if (session === undefined) restore().catch(() => show(null));
      const stopListening = onAnnounce(TOPIC, () => void restore());
      return () => {
        listeners.delete(listener);
        stopListening();
      };
    },

    async begin(server, {user, ...tokens}) {
      refused = false;
      const credentials = {...tokens, server, userId: user.id};
      await cacheShelf.clear();
      await Promise.all([
        saveCredentials(credentials),
        cacheShelf.write(USER_KEY, user),
      ]);
      show(open(credentials, user));
      announce(TOPIC);
    },

    async signOut() {
      const credentials = await readCredentials();
      await end(false);
      // Offline the server cannot be told, but the device no longer holds the tokens.
      if (credentials) await backend.signOut(credentials).catch(() => {});
    },
  };
}
