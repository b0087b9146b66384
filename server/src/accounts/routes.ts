import {
  accountChange,
  accountReply,
  accountRequest,
  accountsQuery,
  linkRequest,
  pageOf,
  seenRequest,
  shopAccountReply,
} from '@credit-book/core';
import {permit} from '../access/permit';
import type {Runtime} from '../runtime';
import {idParams as params, NO_CONTENT, type Api} from '../http/api';
import {
  addAccount,
  changeAccount,
  deleteAccount,
  listAccounts,
} from './accounts';
import {readStoreAccount, viewFor} from './storeAccount';
import {linkAccount, unlinkAccount} from './linking';
import {listShops, markSeen} from './shopList';

export function accountRoutes(api: Api, runtime: Runtime): void {
  const response = {200: accountReply};
  const newOrKnown = {200: accountReply, 201: accountReply};

  api.get(
    '/accounts',
    {
      config: {action: 'account.list'},
      schema: {
        summary: 'The store’s customers, oldest first',
        querystring: accountsQuery,
        response: {200: pageOf(accountReply)},
      },
    },
    ({caller, query}) => listAccounts(runtime, caller, query),
  );

  api.post(
    '/accounts',
    {
      config: {action: 'account.add'},
      schema: {
        summary: 'Add a customer by hand',
        body: accountRequest,
        response: newOrKnown,
      },
    },
    async ({caller, body}, reply) => {
      const {account, created} = await addAccount(runtime, caller, body);
      reply.code(created ? 201 : 200);
      return account;
    },
  );

  api.post(
    '/accounts/link',
    {
      config: {action: 'account.scan'},
      schema: {
        summary: 'Add or link a customer by their QR code',
        body: linkRequest,
        response: newOrKnown,
      },
    },
    async ({caller, body}, reply) => {
      const {account, created} = await linkAccount(runtime, caller, body);
      reply.code(created ? 201 : 200);
      return account;
    },
  );

  api.get(
    '/accounts/:id',
    {
      config: {action: 'account.read'},
      schema: {summary: 'One account', params, response},
    },
    async ({caller, params: {id}}) =>
      viewFor(
        runtime,
        caller,
        permit(caller, await readStoreAccount(runtime.db, id)),
      ),
  );

  api.patch(
    '/accounts/:id',
    {
      config: {action: 'account.change'},
      schema: {
        summary: 'Change, archive or restore a customer',
        params,
        body: accountChange,
        response,
      },
    },
    ({caller, params: {id}, body}) => changeAccount(runtime, caller, id, body),
  );

  api.delete(
    '/accounts/:id',
    {
      config: {action: 'account.delete'},
      schema: {
        summary: 'Delete a customer who has never had an entry',
        params,
        response: NO_CONTENT,
      },
    },
    async ({caller, params: {id}}, reply) => {
      await deleteAccount(runtime, caller, id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/accounts/:id/link',
    {
      config: {action: 'account.unlink'},
      schema: {
        summary: 'Unlink the customer; the shop keeps its ledger',
        params,
        response,
      },
    },
    ({caller, params: {id}}) => unlinkAccount(runtime, caller, id),
  );

  api.post(
    '/accounts/:id/seen',
    {
      config: {action: 'account.markSeen'},
      schema: {
        summary: 'Clear the customer’s news of an account',
        params,
        body: seenRequest,
        response: NO_CONTENT,
      },
    },
    async ({caller, params: {id}, body}, reply) => {
      await markSeen(runtime, caller, id, body.revision);
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/accounts',
    {
      config: {action: 'self.read'},
      schema: {
        summary: 'Every shop where the user holds credit',
        response: {200: pageOf(shopAccountReply)},
      },
    },
    ({caller}) => listShops(runtime, caller),
  );
}
