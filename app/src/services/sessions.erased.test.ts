import {expect, test} from '@jest/globals';
import {keepSessions} from './sessions';
import {unsentShelf} from './shelves';

const SERVER = 'https://book.example.com';

test('a late reply to one user’s deletion leaves the next user and their work alone', async () => {
  const sessions = keepSessions({
    open: () => ({}),
    wasErased: async (_, userId) => userId === 'gone',
  });
  async function signIn(id) {
    const tokens = {accessToken: 'a', refreshToken: 'r'};
    await sessions.begin(SERVER, {...tokens, user: {id}});
    return sessions.current();
  }
  const gone = await signIn('gone');
  const next = await signIn('next');
  const key = `${next.scope}/store-draft/about`;
  await unsentShelf.write(key, {values: {}});

  await sessions.endErased(gone);
  expect(sessions.current()).toBe(next);
  expect(await unsentShelf.read(key)).toEqual({values: {}});

  await sessions.endErased(next);
  expect(sessions.current()).toBeNull();
  expect(await unsentShelf.read(key)).toBeNull();
});
