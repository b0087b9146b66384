import type {Caller} from '../access';
import type {Book} from '../book';
import {query} from '../db/query';
import {NO_CONTENT, type Api} from '../http/api';
import {settleStorePayments} from '../payments/reconcile';
import {lockUser} from '../users/users';
import {forgetCustomer} from './customer';
import {closeStore} from './owner';

const deleteUploads = query((db, p: {id: string}) =>
  db.deleteFrom('media').where('uploaderId', '=', p.id),
);

const deleteCodes = query((db, p: {emailHash: string}) =>
  db.deleteFrom('signInCodes').where('emailHash', '=', p.emailHash),
);

/** Their sessions go with them. */
const deleteUser = query((db, p: {id: string}) =>
  db.deleteFrom('users').where('id', '=', p.id),
);

async function eraseUser(book: Book, {userId, storeId}: Caller): Promise<void> {
  if (storeId) await settleStorePayments(book, storeId);
  await book.db.transaction(async tx => {
    const user = await lockUser(tx, userId);
    await closeStore(book, tx, userId);
    await forgetCustomer(book, tx, userId);
    await tx.run(deleteUploads, user);
    await tx.run(deleteCodes, {
      emailHash: book.vault.digest('email', user.email),
    });
    await tx.run(deleteUser, user);
    tx.shred();
    book.events.endStreams(tx, userId);
  });
}

export function erasureRoutes(api: Api, book: Book): void {
  api.delete(
    '/me',
    {schema: {summary: 'Delete the user’s data', response: NO_CONTENT}},
    async ({caller}, reply) => {
      await eraseUser(book, caller);
      return reply.code(204).send();
    },
  );
}
