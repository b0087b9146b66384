import type {User} from '@credit-book/core';
import type {RunningServer} from '@credit-book/server';
import type {Person, Stage} from './stage';

/** Uses a server through its HTTP API, as the app does. */
export function liveStage(
  server: RunningServer,
  setTime: Stage['setTime'],
): Stage {
  // A jump of the clock outlives an access token, so each moment has its own.
  const tokens = new Map<string, string>();

  async function tokenFor(email: string): Promise<string> {
    const token = tokens.get(email) ?? (await server.signIn(email)).accessToken;
    tokens.set(email, token);
    return token;
  }

  const callAs =
    (email: string): Person['call'] =>
    async (method, path, body) => {
      const json = body !== undefined && !(body instanceof FormData);
      const reply = await fetch(server.url + path, {
        method,
        headers: {
          authorization: `Bearer ${await tokenFor(email)}`,
          ...(json && {'content-type': 'application/json'}),
        },
        body: json ? JSON.stringify(body) : body,
      });
      const text = await reply.text();
      if (!reply.ok)
        throw new Error(`${method} ${path}: ${reply.status} ${text}`);
      return text && JSON.parse(text);
    };

  return {
    setTime(instant) {
      tokens.clear();
      setTime(instant);
    },
    async person(profile, email) {
      const call = callAs(email);
      return {email, call, user: await call<User>('PATCH', '/me', profile)};
    },
  };
}
