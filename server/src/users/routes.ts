import {userChange, userReply} from '@credit-book/core';
import type {Book} from '../book';
import type {Api} from '../http/api';
import {randomToken} from '../vault';
import {changeUser, readUser} from './users';

export function userRoutes(api: Api, book: Book): void {
  const response = {200: userReply};

  api.get(
    '/me',
    {schema: {summary: 'The signed-in user', response}},
    ({caller}) => readUser(book.db, caller.userId),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the user’s profile',
        body: userChange,
        response,
      },
    },
    ({caller, body}) => changeUser(book, caller.userId, body),
  );

  api.post(
    '/me/qr-token',
    {schema: {summary: 'Replace the user’s QR code', response}},
    ({caller}) => changeUser(book, caller.userId, {qrToken: randomToken()}),
  );
}
