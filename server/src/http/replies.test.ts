import {accountChangeNote, pageOf, type ErrorBody} from '@credit-book/core';
import {expect, test} from 'vitest';
import * as z from 'zod';
import {Refusal} from '../errors';
import {readSettings} from '../settings';
import {createApp} from './app';

async function replyOf(schema: z.ZodType | undefined, handler: () => unknown) {
  const app = createApp(readSettings({}), false);
  app.get('/', {schema: schema ? {response: {200: schema}} : {}}, handler);
  return (await app.inject('/')).json();
}

test('a field that the schema does not name never leaves, at any depth', async () => {
  const row = z.object({
    note: z.string().nullable(),
    fault: z.enum(['refused']).nullable(),
    area: z.object({ar: z.string()}).nullable(),
    change: accountChangeNote,
  });
  const change = {kind: 'limit', revision: 2, from: '1.000', to: '2.000'};
  const full = {
    note: 'خبز "2"\n\\',
    fault: 'refused',
    area: {ar: 'حولي'},
    change,
  };
  const blank = {note: null, fault: null, area: null, change};
  const secret = 'for the owner';

  expect(
    await replyOf(pageOf(row), () => ({
      items: [
        {...full, secret, area: {...full.area, secret}},
        {...blank, change: {...change, secret}},
      ],
      nextCursor: null,
      secret,
    })),
  ).toEqual({items: [full, blank], nextCursor: null});
});

test('nor does one in an error', async () => {
  const link = {displayName: 'A', accountId: 'id', accountName: 'B'};
  const details = {link: {...link, email: 'a@example.com'}, row: {}};
  const body: ErrorBody = await replyOf(undefined, () => {
    throw new Refusal('confirm_link', details);
  });
  expect(body).toEqual({
    error: {code: 'confirm_link', message: expect.any(String), link},
  });
});

test.each([
  ['has no schema', undefined],
  ['lacks a field of its schema', z.object({balance: z.string()})],
])('a reply that %s is a failure', async (_name, schema) => {
  expect(await replyOf(schema, () => ({secret: 1}))).toEqual({
    error: {code: 'internal', message: expect.any(String)},
  });
});
