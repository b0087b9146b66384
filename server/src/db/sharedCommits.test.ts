import {expect, test} from 'vitest';
import {sharedCommits} from './sharedCommits';

test('an item that may be slow holds up no other lane', async () => {
  let finish;
  const finished = new Promise(resolve => (finish = resolve));
  const post = sharedCommits(
    {transaction: work => work()},
    item => item,
    async (_, items) => {
      if (items.includes('slow')) await finished;
      return items;
    },
    item => item === 'slow',
  );
  const slow = post('slow');
  expect(await post('quick')).toBe('quick');
  finish();
  expect(await slow).toBe('slow');
});
