import {expect, test} from 'vitest';
import {clockAt, runCommand} from '../testing/serverProcess';
import {KEYS, providerShop, reconcileAfter} from './testing/cardShop';

test('the operator ends a payment that no key can ask about, after 7 days and not before', async () => {
  const {server, provider, owner, ...shop} = await providerShop();
  const {paymentId} = await shop.start('40');
  const giveUp = async () => {
    const clock = clockAt(new Date(server.runtime.now()).toISOString());
    const env = {...server.env, ...clock};
    return (await runCommand(['give-up', paymentId], env)).code;
  };
  provider.revoked.push(KEYS.liveSecretKey);
  await reconcileAfter(server, {days: 6});
  expect(server.logged.join()).not.toContain('give-up');
  expect(await giveUp()).toBe(1);

  await reconcileAfter(server, {days: 2});
  expect(server.logged.at(-1)).toMatch(new RegExp(`${paymentId}.*give-up`));
  expect(await owner.outcome('DELETE', '/me')).toBe('409 payments_open');
  expect(await giveUp()).toBe(0);
  expect(await shop.inView()).toEqual(['unconfirmed 40.000']);
  expect(await shop.balance()).toBe('40.000');
  expect(await owner.outcome('DELETE', '/me')).toBe('204');
});
