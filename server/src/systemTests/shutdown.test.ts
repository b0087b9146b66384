import {once} from 'node:events';
import {request, type IncomingMessage} from 'node:http';
import {expect, onTestFinished, test} from 'vitest';
import {entryFor} from '../testing/client';
import {killRounds} from '../testing/killRounds';
import {serverProcess} from '../testing/serverProcess';
import {freshBook, testServer} from '../testing/testServer';

test('SIGKILL under write load loses no acknowledged entry and doubles none', async () => {
  const {acknowledged, unanswered} = await killRounds(await freshBook(), 3);
  expect(acknowledged).toBeGreaterThanOrEqual(60);
  expect(unanswered).toBeGreaterThan(0);
}, 180_000);

test('SIGTERM ends the streams, takes no new request, saves the one under way, and exits with 0', async () => {
  const env = await freshBook();
  const server = await serverProcess(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const owner = await server.signIn('owner@example.com');
  await owner.saveStore();
  const account = await owner.addAccount();
  const events = await owner.events();
  const slow = request(`${server.url}/entries`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const ended = server.stop('SIGTERM');
  expect(await events.next()).toBeNull();
  await expect
    .poll(
      () => server.nobody.outcome('GET', '/health').catch(() => 'refused'),
      {timeout: 8000},
    )
    .toBe('refused');
  slow.end(JSON.stringify(entryFor(account, 'charge', '12.5')));
  const [reply] = (await once(slow, 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBe(201);
  expect((await ended).code).toBe(0);

  owner.url = (await testServer(env, {now: Date.now})).url;
  expect((await owner.account(account)).balance).toBe('12.500');
});
