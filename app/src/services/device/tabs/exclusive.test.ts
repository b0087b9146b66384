import {expect, test} from '@jest/globals';
import {exclusive} from './exclusive';

test('work of one name waits its turn, and other names do not', async () => {
  const done: string[] = [];
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  const first = exclusive('outbox', () => held.then(() => done.push('first')));
  const second = exclusive('outbox', async () => done.push('second'));

  await exclusive('refresh', async () => done.push('other'));
  release();
  await Promise.all([first, second]);
  expect(done).toEqual(['other', 'first', 'second']);
});

test('a failure reaches its own caller only', async () => {
  const failing = exclusive('outbox', () => Promise.reject(new Error('no')));
  const next = exclusive('outbox', async () => 'yes');
  await expect(failing).rejects.toThrow('no');
  expect(await next).toBe('yes');
});
