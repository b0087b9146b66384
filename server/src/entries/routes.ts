import {
  correctionReply,
  deletedQuery,
  entryChange,
  entryDetailReply,
  entryReply,
  entryRequest,
  historyEntryReply,
  historyQuery,
  ledgerQuery,
  pageOf,
  postingReply,
  replaceRequest,
  reverseRequest,
  unconfirmedEntry,
} from '@credit-book/core';
import type {Runtime} from '../runtime';
import {idParams as params, type Api} from '../http/api';
import {deleteEntry, editEntry} from './change';
import {replaceEntry, reverseEntry} from './correct';
import {forestallEntry} from './forestall';
import {listHistory, listLedger, readEntry} from './lists';
import {entryPoster} from './post';

export function entryRoutes(api: Api, runtime: Runtime): void {
  const post = entryPoster(runtime);
  const response = {200: postingReply};
  const corrected = {200: correctionReply, 201: correctionReply};

  api.post(
    '/entries',
    {
      config: {action: 'entry.record'},
      schema: {
        summary: 'Record an entry, once for each id',
        body: entryRequest,
        response: {...response, 201: postingReply},
      },
    },
    async ({caller, body}, reply) => {
      const {entry, account, created} = await post({
        ...body,
        createdBy: caller.userId,
      });
      reply.code(created ? 201 : 200);
      return {entry, account};
    },
  );

  api.get(
    '/entries/:id',
    {
      config: {action: 'entry.read'},
      schema: {
        summary: 'One entry with its earlier values',
        params,
        querystring: deletedQuery,
        response: {200: entryDetailReply},
      },
    },
    ({caller, params: {id}, query}) => readEntry(runtime, caller, id, query),
  );

  api.patch(
    '/entries/:id',
    {
      config: {action: 'entry.change'},
      schema: {
        summary: 'Edit an entry within 24 hours',
        params,
        body: entryChange,
        response,
      },
    },
    ({caller, params: {id}, body}) => editEntry(runtime, caller, id, body),
  );

  api.delete(
    '/entries/:id',
    {
      config: {action: 'entry.change'},
      schema: {
        summary: 'Delete an entry within 24 hours',
        params,
        querystring: unconfirmedEntry.partial(),
        response,
      },
    },
    async ({caller, params: {id}, query: {accountId, type, kind, amount}}) => {
      if (accountId && type && amount)
        await forestallEntry(runtime, caller, id, {
          accountId,
          type,
          kind,
          amount,
        });
      return deleteEntry(runtime, caller, id);
    },
  );

  api.post(
    '/entries/:id/replace',
    {
      config: {action: 'entry.change'},
      schema: {
        summary:
          'Delete an entry within 24 hours, and record another in its place',
        params,
        body: replaceRequest,
        response: corrected,
      },
    },
    async ({caller, params: {id}, body}, reply) => {
      const {created, ...correction} = await replaceEntry(
        runtime,
        caller,
        id,
        body,
      );
      reply.code(created ? 201 : 200);
      return correction;
    },
  );

  api.post(
    '/entries/:id/reverse',
    {
      config: {action: 'entry.reverse'},
      schema: {
        summary: 'Reverse an entry, with or without another in its place',
        params,
        body: reverseRequest,
        response: corrected,
      },
    },
    async ({caller, params: {id}, body}, reply) => {
      const {created, ...correction} = await reverseEntry(
        runtime,
        caller,
        id,
        body,
      );
      reply.code(created ? 201 : 200);
      return correction;
    },
  );

  api.get(
    '/accounts/:id/entries',
    {
      config: {action: 'account.read'},
      schema: {
        summary: 'A ledger, newest first',
        params,
        querystring: ledgerQuery,
        response: {200: pageOf(entryReply)},
      },
    },
    ({caller, params: {id}, query}) => listLedger(runtime, caller, id, query),
  );

  api.get(
    '/history',
    {
      config: {action: 'store.readHistory'},
      schema: {
        summary: 'All the store’s entries, newest first',
        querystring: historyQuery,
        response: {200: pageOf(historyEntryReply)},
      },
    },
    ({caller, query}) => listHistory(runtime, caller, query),
  );
}
