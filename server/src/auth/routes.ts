import {
  codeRequest,
  refreshRequest,
  signInReply,
  signOutRequest,
  tokensReply,
  verifyRequest,
} from '@credit-book/core';
import {callerReader} from '../access';
import type {Book} from '../book';
import {NO_CONTENT, type Api} from '../http/api';
import {networkOf} from '../http/protection';
import {sendCode, verifyCode, type CodePost} from './codes';
import {endSession, endSessionOf, refreshSession} from './sessions';

export function authRoutes(api: Api, book: Book, post: CodePost): void {
  const config = {public: true};
  const readCaller = callerReader(book);

  api.post(
    '/auth/code',
    {
      config,
      schema: {
        summary: 'Send a one-time code',
        body: codeRequest,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await sendCode(book, post, request.body.email, networkOf(request));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in with a code',
        body: verifyRequest,
        response: {200: signInReply},
      },
    },
    ({body}) => verifyCode(book, body.email, body.code),
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Get new tokens',
        body: refreshRequest,
        response: {200: tokensReply},
      },
    },
    ({body}) => refreshSession(book, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    {
      config,
      schema: {
        summary:
          'Sign this device out, by its refresh token or else its access token',
        body: signOutRequest,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const {refreshToken} = request.body;
      if (refreshToken) await endSessionOf(book, refreshToken);
      else await endSession(book, await readCaller(request));
      return reply.code(204).send();
    },
  );
}
