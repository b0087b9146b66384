import {expect, test} from '@jest/globals';
import {openReadCache} from './readCache';

test('patching a copy keeps its age, and replacing it does not', () => {
  const {queries} = openReadCache('test');
  const age = () => queries.getQueryState(['list']).dataUpdatedAt;
  queries.setQueryData(['list'], [1], {updatedAt: 1000});

  queries.setQueryData(['list'], list => [...list, 2]);
  expect(queries.getQueryData(['list'])).toEqual([1, 2]);
  expect(age()).toBe(1000);

  queries.setQueryData(['list'], [3]);
  expect(age()).toBeGreaterThan(1000);
  queries.clear();
});
