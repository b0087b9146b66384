import type {Tokens} from '@credit-book/core';
import {
  readCredentials,
  saveCredentials,
  type Credentials,
} from '../credentials';
import {exclusive} from '../device/tabs/exclusive';
import {ApiError, failedWith} from './ApiError';
import type {Send} from './transport';

export interface Authorised {
  send: Send;
  accessToken(): string;
}

/**
 * Sends as one user and never as another. A 401 refreshes once, however many
 * requests or browser tabs meet it. Only the server's refusal calls `onEnded`.
 */
export function authorised(
  transport: Send,
  signedIn: Credentials,
  onEnded: () => void,
): Authorised {
  let held = signedIn;
  let renewal: Promise<void> | null = null;
  /** The last credentials that were refreshed here, rather than taken from another tab. */
  let refreshed: Credentials | undefined;

  async function stored(): Promise<Credentials> {
    const credentials = await readCredentials();
    if (
      credentials?.userId === held.userId &&
      credentials.server === held.server
    ) {
      return credentials;
    }
    throw new ApiError('unauthorized', 401);
  }

  async function renew(): Promise<void> {
    const latest = await stored();
    if (latest.accessToken !== held.accessToken) {
      held = latest;
      return;
    }
    const tokens = await transport<Tokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: {refreshToken: latest.refreshToken},
    });
    // Read again, so that a sign-out during the request is not undone.
    held = refreshed = {...(await stored()), ...tokens};
    await saveCredentials(held);
  }

  const send: Send = async <Reply>(
    request: Parameters<Send>[0],
  ): Promise<Reply> => {
    const attempt = (): Promise<Reply> =>
      transport({
        ...request,
        headers: {
          ...request.headers,
          Authorization: `Bearer ${held.accessToken}`,
        },
      });
    const earlier = refreshed;
    try {
      for (;;) {
        const used = held;
        // Another tab's token may have expired too, so only one refreshed since this request began is final.
        const isFinal = used === refreshed && used !== earlier;
        try {
          return await attempt();
        } catch (error) {
          if (isFinal || !failedWith(error, 'unauthorized')) throw error;
        }
        if (held === used) {
          await (renewal ??= exclusive('refresh', renew).finally(
            () => (renewal = null),
          ));
        }
      }
    } catch (error) {
      if (failedWith(error, 'unauthorized')) onEnded();
      throw error;
    }
  };

  return {send, accessToken: () => held.accessToken};
}
