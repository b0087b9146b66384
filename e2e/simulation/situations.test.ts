import {expect, test} from 'vitest';
import {counter, offline, online} from './counter';
import {NOT_A_PHOTO, PHOTO} from './shop';

test('three queued, the first reply lost, then a 401: each is posted once, in order', async () => {
  const {server, conditions, served, save, rest, ledger} = await counter();
  conditions.fault = offline;
  const ids = [
    await save('charge', '1'),
    await save('charge', '2'),
    await save('payment', '3'),
  ];
  conditions.fault = ({method}) => {
    if (!method) return undefined;
    if (served.length === 0) return 'reply lost';
    if (served.length === 1) server.clock.advance({minutes: 61});
  };
  await rest();
  expect(served).toEqual([
    '/entries 201',
    '/entries 401',
    '/auth/refresh 200',
    '/entries 200',
    '/entries 201',
    '/entries 201',
  ]);
  expect((await ledger()).map(({id}) => id)).toEqual(ids);
});

test('an entry whose reply was lost is counted once, and can be neither changed nor discarded', async () => {
  const {scheduler, conditions, tab, account, save, finish} = await counter();
  conditions.fault = ({url}) => (url === '/entries' ? 'reply lost' : undefined);
  const id = await save('charge', '30');
  await scheduler.runUntil(() => tab.items[0].tries === 2);
  await finish(tab.refetch());
  expect(tab.shown(account.id).balance).toBe('30.000');
  expect(await finish(tab.outbox.amend(id, {amount: '5'}))).toBe(false);
  expect(await finish(tab.outbox.discard(id))).toBe(false);
  expect(tab.items).toMatchObject([
    {lastError: 'network', payload: {amount: '30'}},
  ]);
});

test('a parked charge holds back no payment, and counts only once it is confirmed', async () => {
  const {tab, account, save, rest, finish, ledger} = await counter();
  const id = await save('charge', '500');
  await save('payment', '10');
  await rest();
  expect(tab.items).toMatchObject([{state: 'parked', lastError: 'over_limit'}]);
  expect(tab.shown(account.id).balance).toBe('-10.000');
  await finish(tab.outbox.amend(id, {overLimitConfirmed: true}));
  expect(tab.shown(account.id).balance).toBe('490.000');
  await rest();
  expect((await ledger()).find(entry => entry.id === id).overLimit).toBe(true);
});

test('a fixed entry waits for one in doubt, whose amount its reply might hold', async () => {
  const {scheduler, conditions, tab, account, save, rest, finish} =
    await counter();
  const parked = await save('charge', '500');
  await rest();
  conditions.fault = ({data}) =>
    data?.type === 'payment' ? 'reply lost' : undefined;
  await save('payment', '10');
  await scheduler.runUntil(() => tab.items[1].tries === 1);
  await finish(tab.outbox.amend(parked, {overLimitConfirmed: true}));
  await scheduler.runUntil(() => tab.items.at(-1).tries === 4);
  expect(tab.shown(account.id).balance).toBe('490.000');
});

test('cash taken offline on the due day and sent three days later costs no score', async () => {
  const {server, shop, conditions, account, tab, save, rest} = await counter();
  await shop.owner.record(account, 'charge', '50');
  server.clock.set('2027-03-10T15:00:00+03:00');
  conditions.fault = offline;
  await save('payment', '50');
  server.clock.set('2027-03-13T15:00:00+03:00');
  await server.runDailyJob();
  conditions.fault = online;
  await rest();
  expect(tab.shown(account.id)).toMatchObject({
    balance: '0.000',
    pastDue: '0.000',
    score: 100,
  });
});

test('a failed upload leaves the entry pending, and one swept too early is sent again', async () => {
  const {
    server,
    scheduler,
    conditions,
    served,
    device,
    tab,
    save,
    rest,
    ledger,
  } = await counter();
  conditions.fault = () => 503;
  await save('charge', '1', {photo: PHOTO});
  await scheduler.runUntil(() => tab.items[0].tries === 3);
  expect(tab.items[0].state).toBe('queued');

  conditions.fault = ({url}) => (url === '/entries' ? 'dropped' : undefined);
  await scheduler.runUntil(() => tab.items[0].state === 'in_doubt');
  server.clock.advance({days: 20});
  await server.runDailyJob();
  conditions.fault = online;
  await rest();
  expect(served.slice(-3)).toEqual([
    '/entries 409',
    '/media 201',
    '/entries 201',
  ]);
  expect((await ledger())[0].photoKey).not.toBeNull();
  expect(device.photos.size).toBe(0);
});

test('a photo that is unreadable or gone parks its entry, which can go without it', async () => {
  const {conditions, device, tab, save, rest, finish, ledger} = await counter();
  conditions.fault = offline;
  await save('charge', '1', {photo: PHOTO});
  device.photos.clear();
  await save('charge', '2', {photo: NOT_A_PHOTO});
  conditions.fault = online;
  await rest();
  expect(tab.items.map(item => item.lastError)).toEqual([
    'photo_missing',
    'not_an_image',
  ]);
  for (const {id} of tab.items)
    await finish(tab.outbox.amend(id, {photo: null}));
  await rest();
  expect((await ledger()).map(entry => entry.amount)).toEqual([
    '1.000',
    '2.000',
  ]);
  expect(device.photos.size).toBe(0);
});

test('saving does not wait for a request, and a stopped outbox sends no more', async () => {
  const {scheduler, served, device, tab, save, rest} = await counter();
  let release;
  void tab.exclusive(
    `${device.credentials.userId}/sending`,
    () => new Promise(resolve => (release = resolve)),
  );
  await save('charge', '1');
  await scheduler.runUntil(() => Boolean(release));
  await save('charge', '2');
  tab.stop();
  release();
  await rest();
  expect(tab.items).toHaveLength(2);
  expect(served).toEqual([]);
});

test('no name is stored, and the figures of sent entries are dropped in time', async () => {
  const {device, tab, account, save, rest, finish} = await counter();
  await save('charge', '1');
  await rest();
  expect([...device.shelf.values()].join()).not.toContain(account.name);
  device.now += 2 * 3_600_000;
  await finish(tab.outbox.tidy());
  expect(tab.outbox.snapshot().contents).toMatchObject({items: []});
  expect(device.shelf.size).toBe(1);
  expect(tab.shown(account.id).balance).toBe('1.000');
});

test('an entry saved with no server in reach can still be changed', async () => {
  const {scheduler, conditions, tab, save, finish} = await counter();
  conditions.fault = offline;
  const id = await save('charge', '3');
  await scheduler.runUntil(() => tab.items[0].tries === 3);
  expect(await finish(tab.outbox.amend(id, {amount: '5'}))).toBe(true);
});

test('an edit shows at once under an entry whose photo cannot be uploaded', async () => {
  const {scheduler, conditions, tab, account, save, rest, finish} =
    await counter();
  const id = await save('charge', '80');
  await rest();
  conditions.fault = ({url}) => (url === '/media' ? 503 : undefined);
  await save('charge', '5', {photo: PHOTO});
  await finish(tab.edit(id, {amount: '8'}));
  await scheduler.runUntil(() => tab.items[0].tries === 5);
  expect(tab.shown(account.id).balance).toBe('13.000');
});

test('an entry saved after the clock went back is listed after the earlier ones', async () => {
  const {server, conditions, save, rest, ledger} = await counter();
  conditions.fault = offline;
  await save('charge', '1', {occurredAt: '2027-03-01T11:00:00.000Z'});
  await save('charge', '2', {occurredAt: '2027-03-01T10:00:00.000Z'});
  server.clock.advance({days: 1});
  conditions.fault = online;
  await rest();
  expect((await ledger()).map(({amount}) => amount)).toEqual([
    '1.000',
    '2.000',
  ]);
});

/** A charge of 60 is parked over the limit, and its first request lands once there is room. */
async function strayLanded() {
  const at = await counter();
  const {conditions, shop, account, device, tab} = at;
  await shop.owner.record(account, 'charge', '50');
  conditions.fault = ({url}) =>
    url === '/entries' && device.lateRequests.length === 0 ? 'late' : undefined;
  const id = await at.save('charge', '60');
  await at.rest();
  expect(tab.items).toMatchObject([{state: 'parked', stray: true}]);
  await shop.owner.record(account, 'payment', '50');
  await device.deliverLateRequests();
  conditions.fault = online;
  await at.finish(tab.refetch());
  return {...at, id};
}

test('a parked entry whose first request lands late is counted once after Fix', async () => {
  const {id, conditions, tab, account, finish, rest} = await strayLanded();
  conditions.fault = offline;
  await finish(tab.outbox.amend(id, {overLimitConfirmed: true}));
  expect(tab.shown(account.id).balance).toBe('60.000');
  conditions.fault = online;
  await rest();
  expect([tab.items, tab.shown(account.id).balance]).toEqual([[], '60.000']);
});

test.each([
  ['changed', (outbox, id) => outbox.amend(id, {amount: '6'}), '6.000'],
  ['discarded', (outbox, id) => outbox.discard(id), '0.000'],
])('such an entry can still be %s', async (_how, act, balance) => {
  const {id, shop, tab, account, finish, rest} = await strayLanded();
  await finish(act(tab.outbox, id));
  await rest();
  expect(tab.items).toEqual([]);
  expect((await shop.owner.account(account)).balance).toBe(balance);
});

test('a discarded entry stays out, though its first request lands after the deletion', async () => {
  const {conditions, shop, account, device, tab, save, finish, rest} =
    await counter();
  await shop.owner.record(account, 'charge', '50');
  conditions.fault = ({url}) =>
    url === '/entries' && device.lateRequests.length === 0 ? 'late' : undefined;
  const id = await save('charge', '60');
  await rest();
  await finish(tab.outbox.discard(id));
  await rest();
  expect(tab.items).toEqual([]);
  await shop.owner.record(account, 'payment', '50');
  await device.deliverLateRequests();
  expect((await shop.owner.account(account)).balance).toBe('0.000');
});
