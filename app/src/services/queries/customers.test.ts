import {afterEach, expect, jest, test} from '@jest/globals';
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

const copy = (id, revision) => ({id, revision});

test('a slow list does not undo what arrived while it was on its way', async () => {
  queries.setQueryData(customersKey, [copy('a', 1), copy('b', 9)]);
  const fetching = fetchCustomers(queries, {
    accounts: async status =>
      status === 'active' ? [copy('a', 1), copy('b', 2)] : [],
  });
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
