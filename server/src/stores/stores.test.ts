import {
  publicStoreReply,
  storeReply,
  type PublicStore,
  type Store,
} from '@credit-book/core';
import {describe, expect, test} from 'vitest';
import {SHOP} from '../testing/client';
import {picture} from '../testing/images';
import {testServer} from '../testing/testServer';
import {readSecrets} from './stores';

describe('the profile', () => {
  test.each([
    [{}, {currency: 'KWD', timeZone: 'Asia/Kuwait', phone: '+96550000001'}],
    [
      {lat: 26.2235, lng: 50.5876, phone: '٣٦٠٠ ١٢٣٤'},
      {currency: 'BHD', timeZone: 'Asia/Bahrain', phone: '+97336001234'},
    ],
    [
      {lat: 23.588, lng: 58.3829, phone: '9212 3456'},
      {currency: 'OMR', timeZone: 'Asia/Muscat', phone: '+96892123456'},
    ],
    [{currency: 'JOD' as const}, {currency: 'JOD', phone: '+96550000001'}],
    [
      {lat: 30.0444, lng: 31.2357, phone: '+201001234567'},
      {currency: 'KWD', timeZone: 'Africa/Cairo'},
    ],
  ])('the pin proposes what is left out: %o', async (change, expected) => {
    const owner = await (await testServer()).person();
    expect(await owner.outcome('GET', '/stores/me')).toBe('404 no_store');
    const store = await owner.saveStore(change);
    expect(store).toMatchObject({
      ...expected,
      listed: true,
      version: 1,
      payMode: 'none',
    });
    expect(storeReply.parse(await owner.get('/stores/me'))).toEqual(store);
    expect(await owner.get('/me')).toMatchObject({roles: ['owner']});
  });

  test('the pin is kept exactly, a field left out stays, and null clears', async () => {
    const owner = await (await testServer()).person();
    const pin = {lat: 29.337512345678912, lng: 48.07561234567891};
    const extras = {
      altName: 'بقالة الزاوية',
      area: {ar: 'السالمية', en: 'Salmiya'},
      hours: 'Sa-Th 08:00-23:00',
      logoKey: await owner.upload(await picture()),
    };
    await owner.saveStore({...extras, listed: false, defaultCreditLimit: '0'});
    await owner.saveStore(pin);
    expect(await owner.get('/stores/me')).toMatchObject({
      ...pin,
      ...extras,
      listed: false,
      defaultCreditLimit: '0.000',
    });
    const cleared = {altName: null, area: null, logoKey: null};
    expect(await owner.saveStore(cleared)).toMatchObject(cleared);
  });

  test('of racing saves from one version, one wins', async () => {
    const owner = await (await testServer()).person();
    for (const version of [0, 1]) {
      const outcomes = await Promise.all(
        [1, 2, 3].map(() =>
          owner.outcome('PUT', '/stores/me', {...SHOP, version}),
        ),
      );
      expect(outcomes.sort()).toEqual([
        '200',
        '409 stale_version',
        '409 stale_version',
      ]);
    }
  });

  test('the currency is fixed by the first entry', async () => {
    const {owner, account} = await (await testServer()).shop();
    expect(await owner.saveStore({currency: 'BHD'})).toMatchObject({
      currencyLocked: false,
    });
    await owner.record(account, 'charge', '1');
    expect(
      await owner.outcome('PUT', '/stores/me', {...SHOP, currency: 'KWD'}),
    ).toBe('409 currency_locked');
    expect(await owner.saveStore()).toMatchObject({
      currency: 'BHD',
      currencyLocked: true,
    });
  });

  test('a change of currency converts customers’ limits only when asked', async () => {
    const owner = await (await testServer()).person();
    await owner.saveStore({defaultCreditLimit: '50'});
    const {id} = await owner.addAccount({creditLimit: '125'});
    const limitAfter = async change => {
      expect(await owner.saveStore(change)).toMatchObject({
        defaultCreditLimit: '50.000',
      });
      return (await owner.account({id})).creditLimit;
    };
    expect(await limitAfter({currency: 'IQD', convertLimits: true})).toBe(
      '500000.000',
    );
    expect(await limitAfter({currency: 'KWD', convertLimits: true})).toBe(
      '125.000',
    );
    expect(await limitAfter({currency: 'JOD'})).toBe('125.000');
  });

  test('bad input names its field and saves nothing', async () => {
    const owner = await (await testServer()).person();
    const fieldsFor = async (change: object) =>
      (await owner.send('PUT', '/stores/me', {...SHOP, ...change})).error
        ?.fields;
    expect(await fieldsFor({phone: '12'})).toEqual({phone: 'invalid_phone'});
    expect(
      await fieldsFor({
        lat: 91,
        lng: undefined,
        category: 'bank',
        timeZone: 'Mars/Olympus',
      }),
    ).toEqual({
      lat: 'invalid',
      lng: 'required',
      category: 'invalid',
      timeZone: 'invalid',
    });
    expect(
      await owner.outcome('PUT', '/stores/me', {...SHOP, logoKey: 'gone.jpg'}),
    ).toBe('409 photo_missing');
    expect(await owner.outcome('GET', '/stores/me')).toBe('404 no_store');
  });
});

describe('payment keys', () => {
  const path = '/stores/me/payment';

  test('are write-only, and sealed for their own store', async () => {
    const server = await testServer();
    const {owner, store} = await server.shop();
    const saved = await owner.call<Store>('PUT', path, {
      testSecretKey: 'sk_test_abc',
      payMode: 'test',
    });
    expect(saved).toMatchObject({
      hasTestKeys: true,
      hasLiveKeys: false,
      payMode: 'test',
      version: store.version,
    });

    const {db, vault} = server.runtime;
    const sealed = (await readSecrets(db, store.id)).testSecretKey!;
    expect(JSON.stringify([saved, sealed])).not.toContain('sk_test_abc');
    expect(vault.unseal(sealed, store.id)).toBe('sk_test_abc');
    expect(() => vault.unseal(sealed, owner.user.id)).toThrow();
  });

  test('a mode needs its key, and removing that key turns payments off', async () => {
    const {owner} = await (await testServer()).shop();
    expect(
      await owner.outcome('PUT', path, {
        liveSecretKey: 'sk_live',
        payMode: 'test',
      }),
    ).toBe('409 keys_missing');
    await owner.call('PUT', path, {testSecretKey: 'sk_test', payMode: 'test'});
    expect(await owner.call('PUT', path, {testSecretKey: null})).toMatchObject({
      payMode: 'none',
      hasTestKeys: false,
      hasLiveKeys: false,
    });
  });

  test('Live needs a gateway, and is off for customers while there is none', async () => {
    const server = await testServer({PAYMENT_GATEWAY: 'sandbox'});
    const {owner, customer} = await server.shop();
    const live = {liveSecretKey: 'sk_live', payMode: 'live'};
    expect(await owner.call('PUT', path, live)).toMatchObject({
      payMode: 'live',
      liveAvailable: true,
    });
    await server.close();

    owner.url = customer.url = (
      await server.another({PAYMENT_GATEWAY: ''})
    ).url;
    expect(await owner.outcome('PUT', path, live)).toBe('409 live_unavailable');
    expect(await customer.list('/me/accounts')).toMatchObject([
      {store: {payMode: 'none'}},
    ]);
  });
});

test('Nearby lists public fields, nearest first, in a radius padded for a rounded position', async () => {
  const server = await testServer();
  const places: [name: string, northKm: number, eastKm: number][] = [
    ['edge', 0, 10.7],
    ['near', 1, 0],
    ['twin', 0, -5],
    ['twin', 0, -5],
    ['corner', 9, 9],
    ['far', -11, 0],
    ['unlisted', 0, 0],
  ];
  for (const [name, north, east] of places) {
    await (
      await server.person()
    ).saveStore({
      name,
      lat: 29.3 + north / 111.2,
      lng: 47.9 + east / 96.97,
      listed: name !== 'unlisted',
    });
  }

  const customer = await server.person();
  const around = (more: string) =>
    customer.list<PublicStore>(`/stores/nearby?lat=29.30&lng=47.90&${more}`);
  const stores = await around('km=10&limit=2');
  expect(stores.map(({name}) => name)).toEqual([
    'near',
    'twin',
    'twin',
    'edge',
  ]);
  expect(stores.map(store => publicStoreReply.parse(store))).toEqual(stores);
  expect(await around('km=1')).toHaveLength(1);
  expect(await customer.list('/stores/nearby?lat=90&lng=-180')).toEqual([]);
  expect(
    (await customer.send('GET', '/stores/nearby?lat=abc')).error?.fields,
  ).toEqual({lat: 'invalid', lng: 'required'});
});
