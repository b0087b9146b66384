import {userChange, userReply} from '@credit-book/core';
import type {Runtime} from '../runtime';
import type {Api} from '../http/api';
import {randomToken} from '../vault';
import {changeUser, readUser} from './users';

export function userRoutes(api: Api, runtime: Runtime): void {
  const response = {200: userReply};

  api.get(
    '/me',
    {
      config: {action: 'self.read'},
      schema: {summary: 'The signed-in user', response},
    },
    ({caller}) => readUser(runtime.db, caller.userId),
  );

  api.patch(
    '/me',
    {
      config: {action: 'self.change'},
      schema: {
        summary: 'Change the user’s profile',
        body: userChange,
        response,
      },
    },
    ({caller, body}) => changeUser(runtime, caller.userId, body),
  );

  api.post(
    '/me/qr-token',
    {
      config: {action: 'self.change'},
      schema: {summary: 'Replace the user’s QR code', response},
    },
    ({caller}) => changeUser(runtime, caller.userId, {qrToken: randomToken()}),
  );
}
