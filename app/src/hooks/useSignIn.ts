import {usePreferences} from '../context/Preferences';
import {useDoor} from '../context/Session';
import {chosenServer} from '../services/preferences';
import {moveToServer} from '../services/moveToServer';

interface SignInSteps {
  server: string;
  wasRefused: boolean;
  changeServer(server: string): Promise<void>;
  sendCode(email: string): Promise<void>;
  verify(email: string, code: string): Promise<void>;
}

export function useSignIn(): SignInSteps {
  const {backend, sessions} = useDoor();
  const {preferences, prefer} = usePreferences();
  const server = chosenServer(preferences);
  return {
    server,
    wasRefused: sessions.wasRefused(),
    changeServer: next =>
      moveToServer(next, backend, () => prefer({server: next})),
    sendCode: email => backend.sendCode(server, email),
    verify: async (email, code) =>
      sessions.begin(server, await backend.verifyCode(server, email, code)),
  };
}
