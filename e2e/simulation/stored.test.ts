import {readFileSync} from 'node:fs';
import {toFils} from '@credit-book/core';
import {expect, test} from 'vitest';
import {counter, offline} from './counter';
import {PHOTO} from './shop';

const fixture = name => readFileSync(new URL(name, import.meta.url), 'utf8');

test('an outbox stored in format 1 is shown and sent', async () => {
  const {shop, device, tab, finish, rest} = await counter();
  tab.crash();
  const account = await shop.owner.addAccount({
    id: '6f0d3c1e-52b7-4c0a-9a51-0c7d1f2e3a4b',
  });
  await shop.owner.record(account, 'charge', '40');
  device.shelf.set(
    `${device.credentials.userId}/outbox`,
    fixture('format-1.json'),
  );
  device.photos.set('receipt.jpeg', PHOTO);
  const upgraded = device.open([await shop.owner.account(account)]);
  await finish(upgraded.outbox.tidy());
  expect(upgraded.shown(account.id).balance).toBe('32.500');
  await rest();
  expect(toFils((await shop.owner.account(account)).balance)).toBe(32_500);
  expect(upgraded.items).toMatchObject([
    {state: 'parked', payload: {amount: '500.000'}},
  ]);
});

test('an outbox of a later format is never written over', async () => {
  const {device, tab, save} = await counter();
  const later = JSON.stringify({format: 3, entries: ['unsent']});
  device.shelf.set(`${device.credentials.userId}/outbox`, later);
  await expect(save('charge', '1', {photo: PHOTO})).rejects.toThrow();
  expect([...device.shelf.values()]).toEqual([later]);
  expect(device.photos.size).toBe(0);
  expect(tab.outbox.snapshot().unreadable).toBe(true);
});

test('an outbox stored in format 2 is shown and sent', async () => {
  const {shop, device, tab, finish, rest} = await counter();
  tab.crash();
  const known = {id: '6f0d3c1e-52b7-4c0a-9a51-0c7d1f2e3a4b'};
  const added = {id: '0b9f6a52-7c3d-4e1f-8a20-000000000002'};
  await shop.owner.addAccount({...known, name: 'Known'});
  await shop.owner.call('POST', '/entries', {
    id: '0b9f6a52-7c3d-4e1f-8a20-000000000000',
    ...{accountId: known.id, type: 'charge', amount: '40'},
  });
  for (const [key, value] of Object.entries(
    JSON.parse(fixture('format-2.json')),
  ))
    device.shelf.set(
      `${device.credentials.userId}/${key}`,
      JSON.stringify(value),
    );
  device.photos.set('receipt.jpeg', PHOTO);
  const later = device.open([await shop.owner.account(known)]);
  await finish(later.outbox.tidy());
  const balances = ['-10.000', '16.500'];
  expect([known, added].map(({id}) => later.shown(id).balance)).toEqual(
    balances,
  );
  await rest();
  expect(later.items).toEqual([]);
  for (const [index, account] of [known, added].entries())
    expect((await shop.owner.account(account)).balance).toBe(balances[index]);
});

test('no stored value grows with the queue, and a power cut loses no saved entry', async () => {
  const {conditions, device, account, save, finish} = await counter();
  conditions.fault = offline;
  for (let saved = 0; saved < 1000; saved++) await save('payment', '1');
  const sizes = [...device.shelf.values()].map(text => text.length);
  expect(Math.max(...sizes)).toBeLessThan(600);
  device.cutPower();
  const tab = device.open([account]);
  await finish(tab.outbox.tidy());
  expect(tab.shown(account.id).balance).toBe('-1000.000');
});

test('an entry left in doubt by format 1 is not counted twice in the day’s totals', async () => {
  const {shop, conditions, device, tab, account, finish} = await counter();
  tab.crash();
  conditions.fault = offline;
  const {givenToday: _g, collectedToday: _c, ...figures} = account;
  const {id, ...payload} = shop.input(account, 'charge', '7');
  const item = {id, payload, kind: 'entry', state: 'in_doubt', tries: 1};
  device.shelf.set(
    `${device.credentials.userId}/outbox`,
    JSON.stringify({
      format: 1,
      items: [{...item, lastError: 'network'}],
      bases: {[account.id]: {figures, notedAt: 0}},
    }),
  );
  await shop.owner.record(account, 'charge', '7', {id});
  const upgraded = device.open([await shop.owner.account(account)]);
  await finish(upgraded.outbox.tidy());
  const {balance, givenToday} = upgraded.shown(account.id);
  expect([balance, givenToday]).toEqual(['7.000', undefined]);
});
