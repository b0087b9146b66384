import type {Store} from '@credit-book/core';
import {expect, test} from 'vitest';
import type {Person} from '../testing/client';
import {KEYS, providerShop, reconcileAfter} from './testing/cardShop';

const faultOf = async (owner: Person) =>
  (await owner.get<Store>('/stores/me')).keyFault;

test.each([
  ['a wrong key', 'refused'],
  [KEYS.testSecretKey, 'wrong_mode'],
])(
  '%s as the live key is told to the owner as %s, until it is replaced',
  async (liveSecretKey, fault) => {
    const {owner, store, tryStart} = await providerShop();
    await owner.call('PUT', '/stores/me/payment', {liveSecretKey});
    const events = await owner.events();
    expect(await tryStart('15')).toBe('409 payments_off');
    expect(await events.next()).toEqual({storeId: store.id});
    await owner.call('PUT', '/stores/me/payment', {payMode: 'test'});
    expect(await faultOf(owner)).toBeNull();
    await owner.call('PUT', '/stores/me/payment', {payMode: 'live'});
    expect(await faultOf(owner)).toBe(fault);
    await owner.call('PUT', '/stores/me/payment', KEYS);
    expect(await faultOf(owner)).toBeNull();
  },
);

test('a module that gives no reason still reaches the owner, until a form opens', async () => {
  const {provider, owner, tryStart} = await providerShop();
  provider.before = () => Promise.reject(new Error('down'));
  expect(await tryStart('15')).toBe('502 gateway_unavailable');
  expect(await faultOf(owner)).toBe('no_form');
  provider.before = () => {};
  expect(await tryStart('15')).toBe('201');
  expect(await faultOf(owner)).toBeNull();
});

test('a payment whose key is revoked is credited through the key that replaces it', async () => {
  const {server, provider, owner, ...shop} = await providerShop();
  provider.at((await shop.start('15')).formUrl).status = 'paid';
  provider.revoked.push(KEYS.liveSecretKey);
  await reconcileAfter(server, {days: 8});
  expect(await faultOf(owner)).toBe('refused');
  expect(await shop.inView()).toEqual(['pending 15.000']);

  await owner.call('PUT', '/stores/me/payment', {
    liveSecretKey: `${KEYS.liveSecretKey}.2`,
  });
  await reconcileAfter(server, {minutes: 60});
  expect(await shop.balance()).toBe('25.000');
  expect(await faultOf(owner)).toBeNull();
});

test.each(['paid', 'open'] as const)(
  'another merchant’s %s charge of the same id is neither credited nor cancelled',
  async status => {
    const {server, provider, owner, ...shop} = await providerShop();
    const ours = provider.at((await shop.start('15')).formUrl);
    const theirs = {...ours, key: 'sk_live_other', reference: 'other', status};
    provider.checkouts.push(theirs);
    provider.revoked.push(KEYS.liveSecretKey);
    await owner.call('PUT', '/stores/me/payment', {liveSecretKey: theirs.key});
    await reconcileAfter(server, {minutes: 60});
    expect(await shop.inView()).toEqual(['pending 15.000']);
    expect(await shop.balance()).toBe('40.000');
    expect(theirs.status).toBe(status);
  },
);
