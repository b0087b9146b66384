import Fastify from 'fastify';
import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';
import {guardRoutes} from './guard';

test.each([{}, {action: 'report.unknown'}])(
  'a route declared with %j keeps the server from starting',
  async config => {
    const app = Fastify();
    guardRoutes(app, (await testServer()).runtime);
    app.register(async plugin => plugin.get('/report', {config}, () => 'text'));
    await expect(app.ready()).rejects.toThrow(
      'GET /report declares no action.',
    );
  },
);

test('the table refuses a route’s action before its handler runs', async () => {
  const server = await testServer();
  const {owner, customer} = await server.shop();
  const app = Fastify();
  guardRoutes(app, server.runtime);
  app.setErrorHandler((error: {code: string}) => error.code);
  app.get('/report', {config: {action: 'store.readHistory'}}, () => 'text');

  const answers = [];
  for (const token of [owner.accessToken, customer.accessToken, 'none']) {
    const headers = {authorization: `Bearer ${token}`};
    answers.push((await app.inject({url: '/report', headers})).body);
  }
  expect(answers).toEqual(['text', 'no_store', 'unauthorized']);
});
