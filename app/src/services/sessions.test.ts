import {expect, test} from '@jest/globals';
import {standIns} from '@/testing/standIns';
import {readCredentials} from './credentials';
import {keepSessions} from './sessions';
import {cacheShelf} from './shelves';

const {backend, book} = standIns();

async function sessionAtLaunch() {
  const sessions = keepSessions(backend);
  let stop;
  await new Promise(resolve => (stop = sessions.subscribe(resolve)));
  stop();
  return sessions.current();
}

test('ignores what the keychain kept through an uninstall', async () => {
  await keepSessions(backend).begin('https://book.example.com', {
    user: book.user,
    accessToken: 'access',
    refreshToken: 'refresh',
  });
  expect(await sessionAtLaunch()).toMatchObject({userId: book.user.id});

  await cacheShelf.clear();
  expect(await readCredentials()).not.toBeNull();
  expect(await sessionAtLaunch()).toBeNull();
});
