import {randomUUID} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  CLOSED_SHOP,
  DELETED_CUSTOMER,
  type Account,
  type Entry,
  type ShopAccount,
  type SignInReply,
} from '@credit-book/core';
import {sql} from 'kysely';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {
  cardShop,
  KEYS,
  providerShop,
  sandboxServer,
  submitForm,
} from '../payments/testing/cardShop';
import {saveStore} from '../stores/profile';
import {Person, SHOP} from '../testing/client';
import {ON_POSTGRES, type TestServer} from '../testing/testServer';
import {beginErasure, finishErasure} from './erasure';
import {accountBatches, clearAccounts} from './owner';

const EMAIL = 'layla.made-up@example.com';
const NAME = 'ليلى Made-Up';
const PHONE = '+96555512345';

/** Every value in every table that the database itself lists. */
async function everyValue({runtime}: TestServer): Promise<Buffer[]> {
  const catalogue = ON_POSTGRES
    ? sql`(select tablename as name from pg_tables where schemaname = 'public')`
    : sql`(select name from sqlite_master where type = 'table')`;
  const tables = await runtime.db.once(db =>
    db.selectFrom(catalogue.$castTo<{name: string}>().as('t')).select('name'),
  );
  const values: Buffer[] = [];
  for (const {name} of tables) {
    const rows = await runtime.db.once(db =>
      db.selectFrom(name as 'meta').selectAll(),
    );
    for (const value of rows.flatMap<unknown>(Object.values)) {
      values.push(Buffer.isBuffer(value) ? value : Buffer.from(String(value)));
    }
  }
  return values;
}

/** Which of these can be found in a table or, on SQLite, anywhere in the book's files. */
async function traces(
  server: TestServer,
  sought: (string | Buffer)[],
): Promise<(string | Buffer)[]> {
  const places = await everyValue(server);
  if (!ON_POSTGRES) {
    const dir = server.runtime.settings.dataDir;
    for (const file of await readdir(dir)) {
      places.push(await readFile(join(dir, file)));
    }
  }
  return sought.filter(one => places.some(place => place.includes(one)));
}

/** Through the sign-in calls, so that their rows exist. */
async function layla(server: TestServer): Promise<Person> {
  await server.nobody.call('POST', '/auth/code', {email: EMAIL});
  const signedIn = await server.nobody.call<SignInReply>(
    'POST',
    '/auth/verify',
    {email: EMAIL, code: server.codes.get(EMAIL)},
  );
  const person = new Person(server.url, signedIn);
  person.user = await person.call('PATCH', '/me', {
    displayName: NAME,
    phone: PHONE,
  });
  return person;
}

function identityOf(server: TestServer, {user}: Person): string[] {
  const emailHash = server.runtime.vault.digest('email', EMAIL);
  return [EMAIL, emailHash, NAME, PHONE.slice(4), user.id, user.qrToken];
}

/** Uploads a picture like no other. Its marks are its key and a run of its stored bytes. */
async function photoBy(owner: Person) {
  const noise = {type: 'gaussian', mean: 128, sigma: 60} as const;
  const create = {width: 32, height: 32, channels: 3, noise} as const;
  const key = await owner.upload(
    await sharp({create: {...create, background: 'grey'}})
      .jpeg()
      .toBuffer(),
  );
  const stored = await owner.get<Buffer>(`/media/${key}`);
  return {key, marks: [key, stored.subarray(-40)]};
}

/** An edited entry and a deleted one, each with notes and photos. The balance rises by 30. */
async function fillLedger(owner: Person, account: Account) {
  const photos = await Promise.all([owner, owner, owner].map(photoBy));
  const notes = photos.map(() => `note ${randomUUID()}`);
  const about = (index: number) => ({
    note: notes[index],
    photoKey: photos[index]?.key,
  });
  const edited = await owner.record(account, 'charge', '20', about(0));
  await owner.call('PATCH', `/entries/${edited.entry.id}`, {
    amount: '30',
    ...about(1),
  });
  const deleted = await owner.record(account, 'charge', '5', about(2));
  await owner.call('DELETE', `/entries/${deleted.entry.id}`);
  return [...notes, ...photos.flatMap(({marks}) => marks)];
}

async function payByCard(customer: Person, {id}: Account): Promise<void> {
  const payment = await customer.call<{paymentId: string; formUrl: string}>(
    'POST',
    '/payments',
    {accountId: id, amount: '10'},
  );
  await submitForm(payment, 'captured');
  await customer.get(`/payments/${payment.paymentId}`);
}

function linkTo(owner: Person, {id}: Account, {user}: Person) {
  return owner.call('POST', '/accounts/link', {
    qrToken: user.qrToken,
    accountId: id,
    confirm: true,
  });
}

async function figuresOf(reader: Person, account: Account) {
  const {balance, pastDue, score, creditLimit} = await reader.account(account);
  const entries = await reader.list<Entry>(`/accounts/${account.id}/entries`);
  const lines = entries.map(({type, amount, day}) => [type, amount, day]);
  return {balance, pastDue, score, creditLimit, lines};
}

describe('a customer who deletes their data', () => {
  test('leaves amounts and dates, and no trace of themselves', async () => {
    const server = await sandboxServer();
    const {owner, store, account: neighbour} = await cardShop(server);
    const customer = await layla(server);
    const account = await owner.link(customer);
    const theirs = [
      ...identityOf(server, customer),
      ...(await fillLedger(owner, account)),
    ];
    const neighbours = await fillLedger(owner, neighbour);
    await payByCard(customer, account);
    const late = await photoBy(owner);
    server.clock.set('2027-03-14T12:00:00+03:00');
    const before = await figuresOf(owner, account);
    expect(before).toMatchObject({balance: '20.000', score: 92});
    expect(await traces(server, theirs)).toEqual(theirs);
    const [ownStream, shopStream] = [
      await customer.events(),
      await owner.events(),
    ];

    expect(await customer.outcome('DELETE', '/me')).toBe('204');
    expect(await traces(server, theirs)).toEqual([]);
    expect(await traces(server, neighbours)).toEqual(neighbours);
    expect(await figuresOf(owner, account)).toEqual(before);
    expect(await owner.account(account)).toMatchObject({
      name: DELETED_CUSTOMER,
      customerDeleted: true,
      customerUserId: null,
      phone: null,
    });
    expect(await ownStream.next()).toBeNull();
    expect(await shopStream.next()).toEqual({
      storeId: store.id,
      accountId: account.id,
    });

    // What the shop saved offline before the deletion arrives after it.
    await owner.record(account, 'charge', '1', {
      note: NAME,
      photoKey: late.key,
    });
    expect(await traces(server, [NAME, ...late.marks])).toEqual([]);
    expect((await owner.account(account)).balance).toBe('21.000');
  });

  test('is signed out everywhere, and starts afresh with the same address', async () => {
    const server = await sandboxServer();
    const {owner} = await server.shop();
    const customer = await layla(server);
    const otherPhone = new Person(server.url, await server.signIn(EMAIL));
    await owner.link(customer);
    await customer.call('DELETE', '/me');

    for (const device of [customer, otherPhone]) {
      expect(await device.outcome('GET', '/me')).toBe('401 unauthorized');
    }
    const {qrToken} = customer.user;
    expect(await owner.outcome('POST', '/accounts/link', {qrToken})).toBe(
      '404 code_not_recognised',
    );
    const again = await layla(server);
    expect(again.user.id).not.toBe(customer.user.id);
    expect(await again.list('/me/accounts')).toEqual([]);
  });

  test('also goes from accounts since unlinked', async () => {
    const server = await sandboxServer();
    const customer = await layla(server);
    async function leaveShop() {
      const {owner} = await cardShop(server);
      customer.user = await customer.get('/me');
      const account = await owner.link(customer);
      const marks = await fillLedger(owner, account);
      await payByCard(customer, account);
      await customer.call('DELETE', `/accounts/${account.id}/link`);
      return {owner, account, marks, now: () => owner.account(account)};
    }
    const [left, renamed, passedOn] = [
      await leaveShop(),
      await leaveShop(),
      await leaveShop(),
    ];
    await renamed.owner.call('PATCH', `/accounts/${renamed.account.id}`, {
      name: 'Flat 4',
      phone: null,
    });
    await passedOn.owner.call('POST', '/accounts/link', {
      qrToken: (await server.person({displayName: 'Another'})).user.qrToken,
      accountId: passedOn.account.id,
      confirm: true,
    });

    await customer.call('DELETE', '/me');
    expect(
      await traces(server, [...identityOf(server, customer), ...left.marks]),
    ).toEqual([]);
    const rest = {phone: null, balance: '20.000'};
    expect([
      await left.now(),
      await renamed.now(),
      await passedOn.now(),
    ]).toMatchObject([
      {...rest, name: DELETED_CUSTOMER, customerDeleted: true},
      {...rest, name: 'Flat 4', customerDeleted: false},
      {...rest, name: 'Another', customerDeleted: false},
    ]);
    expect(await traces(server, passedOn.marks)).toEqual(passedOn.marks);
  });

  test.each([
    ['phone', {name: 'Flat 4', phone: PHONE.slice(4)}, true],
    ['name', {name: ' ليلي  made-up'}, true],
    ['neither', {name: 'Flat 4', phone: '55500000'}, false],
  ])(
    'goes from a ledger typed by hand and unlinked since, by what it carries: %s',
    async (_, typed, theirs) => {
      const server = await sandboxServer();
      const {owner} = await server.shop();
      const customer = await layla(server);
      const account = await owner.addAccount(typed);
      const marks = await fillLedger(owner, account);
      await linkTo(owner, account, customer);
      await customer.call('DELETE', `/accounts/${account.id}/link`);

      await customer.call('DELETE', '/me');
      expect(
        await traces(server, [...identityOf(server, customer), ...marks]),
      ).toEqual(theirs ? [] : marks);
      expect(await owner.account(account)).toMatchObject(
        theirs
          ? {name: DELETED_CUSTOMER, phone: null}
          : {name: account.name, phone: account.phone},
      );
    },
  );

  test('scanned by mistake, takes only their name and phone from the right person’s ledger', async () => {
    const server = await sandboxServer();
    const {owner} = await server.shop();
    const wrong = await layla(server);
    const right = await server.person({displayName: 'Right'});
    const account = await owner.link(wrong);
    await owner.call('DELETE', `/accounts/${account.id}/link`);
    await linkTo(owner, account, right);
    const marks = await fillLedger(owner, account);
    await right.call('DELETE', `/accounts/${account.id}/link`);

    await wrong.call('DELETE', '/me');
    expect(
      await traces(server, [...identityOf(server, wrong), ...marks]),
    ).toEqual(marks);
    expect(await owner.account(account)).toMatchObject({
      name: '—',
      phone: null,
      customerDeleted: false,
    });
  });

  test('can be asked about by a device that missed the reply', async () => {
    const server = await sandboxServer();
    const customer = await layla(server);
    const ask = (id: string) => server.nobody.get(`/erasures/${id}`);
    expect(await ask(customer.user.id)).toEqual({erased: false});
    await customer.call('DELETE', '/me');
    await server.runDailyJob();
    expect(await ask(customer.user.id)).toEqual({erased: true});
    expect(await ask(randomUUID())).toEqual({erased: false});
  });

  test('still has an open payment credited to the shop', async () => {
    const server = await sandboxServer();
    const {customer, ...shop} = await cardShop(server);
    const payment = await shop.start('15');
    await customer.call('DELETE', '/me');
    await submitForm(payment, 'captured');
    server.clock.advance({minutes: 1});
    await server.runReconciliation();
    expect(await shop.balance()).toBe('25.000');
    expect(await traces(server, [customer.user.id])).toEqual([]);
  });

  test('leaves nothing behind in what races with the deletion', async () => {
    const server = await sandboxServer();
    const {owner} = await cardShop(server);
    const newShop = (await server.shop()).owner;
    const customer = await layla(server);
    const account = await owner.link(customer);
    await owner.record(account, 'charge', '30');
    const payment = await customer.call<{formUrl: string}>(
      'POST',
      '/payments',
      {accountId: account.id, amount: '10'},
    );
    await submitForm(payment, 'captured');
    server.clock.advance({minutes: 1});

    const {qrToken} = customer.user;
    await Promise.all([
      owner.record(account, 'charge', '1', {note: NAME}),
      newShop.send('POST', '/accounts/link', {qrToken}),
      customer.call('DELETE', '/me'),
      server.runReconciliation(),
      owner.record(account, 'charge', '1', {note: NAME}),
    ]);
    expect(await traces(server, identityOf(server, customer))).toEqual([]);
    expect((await owner.account(account)).balance).toBe('22.000');
  });
});

describe('an owner who deletes their data', () => {
  test('loses the store; linked customers keep a frozen ledger of amounts; other shops keep their balances', async () => {
    const server = await sandboxServer();
    const owner = await layla(server);
    const logo = await photoBy(owner);
    const profile = {
      name: 'Layla’s Bakery',
      altName: 'مخبز الياسمين',
      phone: '+96555554321',
      addressText: 'Street 17, house 9',
      hours: 'Sa-Th 06:15-21:45',
    };
    const store = await owner.saveStore({...profile, logoKey: logo.key});
    await owner.call('PUT', '/stores/me/payment', {...KEYS, payMode: 'live'});
    const [secrets] = await server.runtime.db.once(db =>
      db.selectFrom('storeSecrets').selectAll(),
    );
    const byHand = await owner.addAccount({name: 'Abu Made-Up'});
    const {owner: otherShop, customer} = await server.shop();
    const account = await owner.link(customer);
    const ownDebt = await otherShop.link(owner);
    const theirs = [
      ...identityOf(server, owner),
      ...Object.values(profile),
      ...logo.marks,
      ...(await photoBy(owner)).marks,
      secrets!.liveSecretKey!,
      byHand.name,
      byHand.id,
      ...(await fillLedger(owner, byHand)),
      ...(await fillLedger(owner, account)),
      ...(await fillLedger(otherShop, ownDebt)),
    ];
    await payByCard(customer, account);
    server.clock.set('2027-04-03T12:00:00+03:00');
    const before = await figuresOf(customer, account);
    const owedBefore = await figuresOf(otherShop, ownDebt);
    expect(await traces(server, theirs)).toEqual(theirs);
    const stream = await customer.events();

    await owner.call('DELETE', '/me');
    expect(await traces(server, theirs)).toEqual([]);
    expect(await figuresOf(otherShop, ownDebt)).toEqual(owedBefore);
    expect(await stream.next()).toMatchObject({storeId: store.id});
    server.clock.advance({days: 40});
    await server.runDailyJob();
    expect(await figuresOf(customer, account)).toEqual(before);
    expect(await customer.list<ShopAccount>('/me/accounts')).toContainEqual(
      expect.objectContaining({
        id: account.id,
        store: expect.objectContaining({
          name: CLOSED_SHOP,
          closed: true,
          payMode: 'none',
          lat: 0,
        }),
      }),
    );
    const pay = {accountId: account.id, amount: '5'};
    expect(await customer.outcome('POST', '/payments', pay)).toBe(
      '409 payments_off',
    );
    const nearby = await customer.list<{id: string}>(
      `/stores/nearby?lat=${store.lat}&lng=${store.lng}`,
    );
    expect(nearby.map(({id}) => id)).toEqual([ownDebt.storeId]);

    await customer.call('DELETE', '/me');
    expect(await traces(server, [account.id])).toEqual([]);
  });

  test('is out at once, and a deletion cut short is finished at the next start', async () => {
    const server = await sandboxServer();
    const {runtime} = server;
    const owner = await layla(server);
    const store = await owner.saveStore();
    const customer = await server.person({displayName: 'Customer'});
    const account = await owner.link(customer);
    const byHand = await owner.addAccount({name: 'Abu Made-Up'});
    const marks = [
      byHand.name,
      ...(await fillLedger(owner, account)),
      ...(await fillLedger(owner, byHand)),
    ];
    await runtime.db.transaction(async tx => {
      const [row] = await tx.once(db =>
        db.selectFrom('accounts').selectAll().where('id', '=', byHand.id),
      );
      await tx.insertAll(
        'accounts',
        Array.from({length: 200}, () => ({
          ...row!,
          id: randomUUID(),
          status: 'archived' as const,
        })),
      );
    });
    const before = await figuresOf(customer, account);

    const userId = owner.user.id;
    await beginErasure(runtime, {userId, storeId: store.id, sessionId: ''});
    const batches = accountBatches(runtime.db, store.id);
    const {value: first} = await batches.next();
    await runtime.db.transaction(tx =>
      clearAccounts(runtime, tx, first, userId),
    );
    expect((await batches.next()).done).toBe(false);
    expect(await owner.outcome('GET', '/me')).toBe('401 unauthorized');
    expect(await customer.list('/me/accounts')).toMatchObject([
      {store: {closed: true, name: CLOSED_SHOP}},
    ]);
    await server.close();

    const restarted = await server.another();
    await restarted.runDailyJob();
    expect(
      await traces(restarted, [...identityOf(restarted, owner), ...marks]),
    ).toEqual([]);
    customer.url = restarted.url;
    expect(await figuresOf(customer, account)).toEqual(before);
  });

  test('can be finished by several processes at once', async () => {
    const server = await sandboxServer();
    const owner = await layla(server);
    for (let n = 0; n < 12; n++) await photoBy(owner);
    const caller = {userId: owner.user.id, storeId: null, sessionId: ''};
    const erasure = await beginErasure(server.runtime, caller);
    const {signal} = new AbortController();
    await Promise.all(
      [1, 2, 3].map(() => finishErasure(server.runtime, erasure, signal)),
    );
    expect(server.logged.join()).not.toContain('A deletion is left');
    expect(await traces(server, identityOf(server, owner))).toEqual([]);
  });

  test('gets no store from a save that was under way', async () => {
    const server = await sandboxServer();
    const owner = await layla(server);
    const logo = await photoBy(owner);
    const caller = {userId: owner.user.id, storeId: null, sessionId: ''};
    await beginErasure(server.runtime, caller);
    await expect(
      saveStore(server.runtime, caller, {...SHOP, logoKey: logo.key}),
    ).rejects.toMatchObject({code: 'unauthorized'});
    await server.runDailyJob();
    expect(
      await traces(server, [...identityOf(server, owner), ...logo.marks]),
    ).toEqual([]);
  });

  test('with no linked customer, leaves no store at all', async () => {
    const server = await sandboxServer();
    const {owner, customer, store, account} = await cardShop(server);
    await payByCard(customer, account);
    await customer.call('DELETE', '/me');
    await owner.call('DELETE', '/me');
    expect(await traces(server, [store.id, account.id])).toEqual([]);
  });

  test('waits for a customer who is paying, and that payment counts', async () => {
    const server = await sandboxServer();
    const {owner, customer, account, start} = await cardShop(server);
    const payment = await start('15');
    expect(await owner.outcome('DELETE', '/me')).toBe('409 payments_open');
    expect(await owner.get('/stores/me')).toMatchObject({hasLiveKeys: true});

    await submitForm(payment, 'captured');
    expect(await owner.outcome('DELETE', '/me')).toBe('204');
    expect((await customer.account(account)).balance).toBe('25.000');
  });

  test('closes a form that has run out, but waits for money that the bank may still take', async () => {
    const {server, provider, owner, start} = await providerShop();
    const checkout = provider.at((await start('15')).formUrl);
    server.clock.advance({minutes: 31});
    checkout.status = 'authorising';
    expect(await owner.outcome('DELETE', '/me')).toBe('409 payments_open');
    checkout.status = 'open';
    expect(await owner.outcome('DELETE', '/me')).toBe('204');
    expect(checkout.status).toBe('void');
  });
});

test.skipIf(ON_POSTGRES)(
  'a deletion during a backup leaves SQLite’s log at the first write after it',
  async () => {
    const server = await sandboxServer();
    const {owner, account} = await server.shop();
    const customer = await layla(server);
    await server.runtime.db.snapshot(async snapshot => {
      await snapshot.once(db => db.selectFrom('users').selectAll());
      await customer.call('DELETE', '/me');
      expect(await traces(server, [EMAIL])).toEqual([EMAIL]);
    });
    await owner.record(account, 'charge', '1');
    expect(await traces(server, [EMAIL])).toEqual([]);
  },
);

test.runIf(ON_POSTGRES)('a deletion is followed by a vacuum', async () => {
  const server = await sandboxServer();
  await (await layla(server)).call('DELETE', '/me');
  await server.runDailyJob();
  const vacuumed = sql`(select relname as name from pg_stat_user_tables where last_vacuum is not null)`;
  const tables = await server.runtime.db.once(db =>
    db.selectFrom(vacuumed.$castTo<{name: string}>().as('t')).select('name'),
  );
  expect(tables.map(({name}) => name)).toEqual(
    expect.arrayContaining(['users', 'accounts', 'entries', 'media']),
  );
});
