import {expect, test} from 'vitest';
import {withDatabase} from '../../operator/storage';
import {readSettings} from '../../settings';
import {Clock, freshBook, testServer} from '../../testing/testServer';
import {Vault} from '../../vault';
import {migrateWithin, MIGRATIONS} from '../migrate';

test('a code sent before the upgrade signs in after it', async () => {
  const env = {
    ...(await freshBook()),
    SECRET_KEY: 'a secret for tests, and for nothing else',
  };
  const vault = new Vault(env.SECRET_KEY);
  const email = 'someone@example.com';
  const letter = (serial, code, used) => ({
    emailHash: vault.digest('email', email),
    serial,
    ipHash: '',
    codeHash: vault.digest('code', `${email}:${code}`),
    wrongTries: 0,
    used,
    createdAt: new Clock().now(),
  });
  await withDatabase(readSettings(env), db =>
    db.transaction(async tx => {
      await migrateWithin(tx, vault.check, MIGRATIONS.slice(0, 1));
      await tx.insertAll('signInCodes', [
        letter(1, '111111', 1),
        letter(2, '222222', 0),
      ]);
    }),
  );
  const {nobody} = await testServer(env);
  const verify = code => nobody.outcome('POST', '/auth/verify', {email, code});
  expect([await verify('111111'), await verify('222222')]).toEqual([
    '400 wrong_code',
    '200',
  ]);
});
