import {afterEach, expect, jest, test} from '@jest/globals';
import fc from 'fast-check';
import {memoryCache} from '@/testing/memoryCache';
import {
  customersKey,
  fetchCustomers,
  followCustomers,
  keepAccounts,
} from './customers';
import {storeKey} from './store';

const queries = memoryCache();
afterEach(() => queries.clear());

const SHOP = {today: '2027-03-05', currency: 'KWD'};
const copy = (id, revision, stamp = revision) => ({
  id,
  revision,
  stamp,
  currency: SHOP.currency,
  asOf: SHOP.today,
});
const byId = list => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Answers as the server does, but splits any part of more than two. */
function serverWith(book) {
  function part(prefix) {
    const accounts = book.filter(({id}) => id.startsWith(prefix));
    if (prefix && accounts.length <= 2) return {prefix, accounts, sums: null};
    const sums = {};
    for (const {id, stamp} of accounts) {
      const inner = id.slice(0, prefix.length + 1);
      sums[inner] = (sums[inner] ?? 0) + stamp;
    }
    return {prefix, accounts: null, sums};
  }
  return {
    bookParts: jest.fn(async prefixes => ({
      ...SHOP,
      parts: prefixes.map(part),
    })),
  };
}

test('whatever is held, a fetch ends with the server’s list, and the next costs one request', async () => {
  const states = fc.array(fc.nat(2), {minLength: 120, maxLength: 120});
  // In state 0 an account does not exist. Both others have one revision, as after a restore.
  const bookOf = each =>
    each.flatMap((state, n) =>
      state
        ? [
            copy(
              n.toString(3).padStart(5, '0'),
              1,
              2 ** (n % 20) * 3 ** state + n,
            ),
          ]
        : [],
    );
  await fc.assert(
    fc.asyncProperty(states, states, async (held, now) => {
      const server = serverWith(bookOf(now));
      queries.setQueryData(customersKey, bookOf(held));
      const list = await fetchCustomers(queries, server);
      expect(byId(list)).toEqual(bookOf(now));

      queries.setQueryData(customersKey, list);
      server.bookParts.mockClear();
      expect(await fetchCustomers(queries, server)).toBe(list);
      expect(server.bookParts).toHaveBeenCalledTimes(1);
    }),
    {seed: 1, numRuns: 50},
  );
});

test.each([
  ['no stamp', {stamp: undefined}],
  ['another currency', {currency: 'BHD'}],
  ['figures of a day to come', {asOf: '2028-01-01'}],
])('a copy with %s is fetched again', async (_, flaw) => {
  queries.setQueryData(customersKey, [{...copy('a', 1), ...flaw}]);
  expect(await fetchCustomers(queries, serverWith([copy('a', 1)]))).toEqual([
    copy('a', 1),
  ]);
});

test('a slow list does not undo what arrived while it was on its way', async () => {
  queries.setQueryData(customersKey, [copy('a', 1), copy('b', 9)]);
  const fetching = fetchCustomers(
    queries,
    serverWith([copy('a', 1), copy('b', 2)]),
  );
  keepAccounts(queries, copy('a', 2), copy('new', 1));
  // The server's word stands against an older copy, as after a restored backup.
  expect(await fetching).toEqual([copy('a', 2), copy('b', 2), copy('new', 1)]);
});

test('an event fetches its own account, another shop’s nothing, and a flood the list', async () => {
  queries.setQueryData(storeKey, {id: 'mine'});
  queries.setQueryData(customersKey, [copy('a', 1)]);
  const account = jest.fn(async id => copy(id, 2));
  const follow = followCustomers(queries, {account});
  await follow({storeId: 'theirs', accountId: 'b'});
  await follow({storeId: 'mine', accountId: 'a'});
  expect(queries.getQueryData(customersKey)).toEqual([copy('a', 2)]);
  expect(queries.getQueryState(customersKey).isInvalidated).toBe(false);

  await Promise.all(
    Array.from({length: 100}, (_, n) =>
      follow({storeId: 'mine', accountId: `c${n}`}),
    ),
  );
  expect(account).toHaveBeenCalledTimes(2);
  expect(queries.getQueryState(customersKey).isInvalidated).toBe(true);
});
