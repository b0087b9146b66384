import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

const email = 'someone@example.com';

test('a profile changes field by field, and never its address or code', async () => {
  const person = await (
    await testServer()
  ).person({
    displayName: 'Name',
    phone: '+965 5000 0001',
    roles: ['owner', 'owner'],
  });
  const changed = await person.call('PATCH', '/me', {
    locale: 'ar',
    email,
    qrToken: 'mine',
  });
  expect(changed).toEqual({
    ...person.user,
    locale: 'ar',
    phone: '+96550000001',
    roles: ['owner'],
  });
  expect(await person.call('PATCH', '/me', {phone: ''})).toMatchObject({
    phone: null,
  });
  expect(
    (await person.send('PATCH', '/me', {roles: ['admin']})).error?.fields,
  ).toEqual({roles: 'invalid'});
});

test('a new user’s profile can be sent back as it came, but a name once given cannot be blanked', async () => {
  const person = await (await testServer()).person();
  const changed = {...person.user, locale: 'ar'};
  expect(await person.call('PATCH', '/me', changed)).toEqual(changed);

  await person.call('PATCH', '/me', {displayName: 'Name'});
  for (const [displayName, why] of [
    ['', 'required'],
    [' ', 'required'],
    ['x'.repeat(81), 'too_long'],
  ]) {
    expect(
      (await person.send('PATCH', '/me', {displayName})).error?.fields,
    ).toEqual({displayName: why});
  }
});
