import {afterEach, expect, jest, test} from '@jest/globals';
import {madeUpAccount, madeUpEntry} from '@/testing/madeUp';
import {customersKey, dropCustomer} from './queries/customers';
import {keepPosting, ledgerKey} from './queries/entries';
import {withFirstPage} from './queries/entryPages';
import {keepLedgersSaved} from './queries/ledgerCopies';
import {openReadCache} from './readCache';
import {cacheShelf} from './shelves';

const opened = [];
const stops = [];
function launch() {
  opened.push(openReadCache('me'));
  return opened.at(-1);
}
afterEach(async () => {
  stops.splice(0).forEach(stop => stop());
  opened.splice(0).forEach(cache => cache.queries.clear());
  jest.useRealTimers();
  await cacheShelf.clear();
});

/** What a screen would get at a launch with no connection. */
const offline = queryKey =>
  launch().queries.fetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: Infinity,
  });
const stored = async () =>
  Object.values(await cacheShelf.readMany(await cacheShelf.keys())).map(value =>
    JSON.stringify(value),
  );
const customers = count =>
  Array.from({length: count}, (_, n) =>
    madeUpAccount({id: `c${n}`, revision: 5, stamp: 100 + n}),
  );
const pageOf = (items, stamp?) =>
  withFirstPage(undefined, {items, nextCursor: null}, stamp);

test('no value grows with the customers, and one change writes one of them', async () => {
  const cache = launch();
  const list = customers(1200);
  await cache.save(customersKey, list);
  expect(Math.max(...(await stored()).map(text => text.length))).toBeLessThan(
    1000,
  );

  const writes = jest.spyOn(cacheShelf, 'writeMany');
  const account = {...list[7], revision: 6};
  await keepPosting(cache.queries, {account, entry: madeUpEntry({})});
  await dropCustomer(cache.queries, 'c8');
  expect(
    writes.mock.calls.map(([values]) => Object.keys(values).length),
  ).toEqual([2, 1]);
  writes.mockRestore();

  const read = await offline(customersKey);
  expect(read).toHaveLength(1199);
  expect(read).toContainEqual(account);
});

test('a list of entries that has grown too long is saved in part, or not at all', async () => {
  const cache = launch();
  const page = size => pageOf(Array(size).fill(madeUpEntry({}))).pages[0];
  await cache.save(ledgerKey('a'), {pages: [page(50), page(201), page(1)]});
  expect((await offline(ledgerKey('a'))).pages).toHaveLength(1);
  await cache.save(ledgerKey('a'), {pages: [page(251)]});
  expect(await cacheShelf.keys()).toEqual([]);
});

test('an entry sent before its ledger is opened reaches the saved copy, which keeps its age', async () => {
  const [account] = customers(1);
  const earlier = madeUpEntry({id: 'earlier', accountId: account.id});
  jest.useFakeTimers({now: 5000, advanceTimers: true});
  await launch().save(ledgerKey(account.id), pageOf([earlier]));
  jest.setSystemTime(900_000);

  const entry = {...earlier, id: 'payment'};
  const sender = launch();
  await keepPosting(sender.queries, {account, entry});
  expect(sender.queries.getQueryData(ledgerKey(account.id))).toBeUndefined();

  expect((await offline(ledgerKey(account.id))).pages[0].items).toEqual([
    entry,
    earlier,
  ]);
  await jest.advanceTimersByTimeAsync(1);
  const {dataUpdatedAt} = opened
    .at(-1)
    .queries.getQueryState(ledgerKey(account.id));
  expect(dataUpdatedAt).toBeLessThan(10_000);
});

test('what the first release saved still opens, with its age', async () => {
  const {writtenOff, openQuestions, ...account} = madeUpAccount();
  const {kind, method, balanceAfter, ...entry} = madeUpEntry({type: 'payment'});
  for (const [queryKey, data] of [
    [customersKey, [account]],
    [ledgerKey('a'), {pages: [{items: [entry], nextCursor: null}]}],
    [['shops'], [{...account, lastEntry: entry}]],
  ]) {
    const queryHash = JSON.stringify(queryKey);
    const state = {data, dataUpdatedAt: 1000};
    await cacheShelf.write(`me-${queryHash}`, {
      buster: '1',
      queryKey,
      queryHash,
      state,
    });
  }
  const payment = {...entry, kind: 'payment', method: 'cash'};
  expect((await offline(ledgerKey('a'))).pages[0].items).toMatchObject([
    payment,
  ]);
  expect(await offline(['shops'])).toMatchObject([
    {changes: [], payments: [], lastEntry: payment},
  ]);

  // A change moves the list into today's form.
  await dropCustomer(launch().queries, 'nobody');
  expect(await offline(customersKey)).toMatchObject([
    {...account, writtenOff: '0.000', openQuestions: 0},
  ]);
  expect((await cacheShelf.read('me-["customers"]')).state.dataUpdatedAt).toBe(
    1000,
  );
});

/** A launch that downloads ledgers from a server where each has one entry. */
function downloading(list) {
  const cache = launch();
  const asked = [];
  const server = {
    note: 'Rice',
    fails: false,
    async newestEntries(ids) {
      asked.push(ids);
      if (server.fails) throw new Error('offline');
      return ids.map(accountId => ({
        accountId,
        items: [madeUpEntry({accountId, note: server.note})],
        nextCursor: null,
      }));
    },
  };
  const stop = keepLedgersSaved(cache, server);
  stops.push(stop);
  cache.queries.setQueryData(customersKey, list);
  return {cache, asked, server, stop};
}
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

test('the download resumes, stays out of memory, and then fetches only what changes', async () => {
  jest.useFakeTimers();
  const list = [
    ...customers(70),
    madeUpAccount({id: 'archived', status: 'archived', revision: 5, stamp: 1}),
    madeUpAccount({id: 'new', revision: 1, stamp: 1}),
  ];
  const first = downloading(list);
  await pass(0.6);
  first.stop();
  expect(first.asked.flat()).toHaveLength(40);

  const {cache, asked, server} = downloading(list);
  await pass(5);
  expect(asked.map(ids => ids.length)).toEqual([20, 10]);
  expect((await cache.ledgerStamps()).size).toBe(71);
  expect(cache.queries.getQueryCache().getAll()).toHaveLength(1);

  asked.length = 0;
  server.note = '';
  cache.queries.setQueryData(customersKey, [{...list[0], stamp: 9}]);
  await pass(5);
  expect(asked).toEqual([['c0']]);
  expect((await stored()).join()).not.toContain('Rice');
});

test('after a failure it asks for one ledger, and then for more', async () => {
  jest.useFakeTimers();
  const {asked, server} = downloading(customers(7));
  server.fails = true;
  await pass(0.3);
  server.fails = false;
  await pass(5);
  expect(asked.map(ids => ids.length)).toEqual([7, 1, 2, 4]);
});

test('a download does not outlive a sign-out in another tab', async () => {
  jest.useFakeTimers();
  const {cache} = downloading(customers(100));
  await pass(0.6);
  cache.discard();
  await pass(5);
  expect(await cacheShelf.keys()).toEqual([]);
});
