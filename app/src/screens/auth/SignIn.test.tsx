import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {I18nManager} from 'react-native';
import {readCredentials} from '@/services/credentials';
import {press, renderApp, seen, signIn, type} from '@/testing/renderApp';

test('a first sign-in keeps its tokens in the keychain and asks for a name and a role', async () => {
  const {book} = renderApp();
  await signIn('١٢٣٤٥٦');
  await press(/I'm a customer/);
  await seen('Fill this in.');
  await type('Your name', '  Sara ');
  await press(/I'm a customer/);
  await seen('Show your QR to a shop to start.');
  expect(book.user).toMatchObject({
    displayName: 'Sara',
    phone: null,
    roles: ['customer'],
  });
  expect(await readCredentials()).toMatchObject({refreshToken: 'refresh'});
});

test('a wrong code shows an error', async () => {
  renderApp();
  await signIn('654321');
  await seen(/That code is wrong or has expired/);
  expect(await readCredentials()).toBeNull();
});

test('a failure and a refusal are explained, a slow server shows as busy, and the address stays', async () => {
  const server = renderApp();
  await type('E-mail address', 'sara@example.com');
  server.fail();
  await press('Send code');
  await seen(/Cannot reach the server/);
  server.refuse('rate_limited', 429);
  await press('Send code');
  await seen(/Too many tries/);
  const release = server.delay();
  await press('Send code');
  await screen.findByRole('button', {name: 'Send code', busy: true});
  await act(async () => release());
  expect(await seen(/sara@example.com/)).toBeOnTheScreen();
});

test('another server is kept only once it answers', async () => {
  const server = renderApp();
  await press(/Server/);
  await type('Server address', 'Book.Example.com/');
  server.fail();
  await press('Save');
  await seen(/Cannot reach the server/);
  server.work();
  await press('Save');
  expect(await seen('https://book.example.com')).toBeOnTheScreen();
});

test('the language turns at once and is set for the next launch, whatever the phone’s own', async () => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  renderApp();
  await press('العربية');
  await seen('إرسال الرمز');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  await press('English');
  await seen('Send code');
  expect(allowRTL).toHaveBeenLastCalledWith(false);
  expect(forceRTL).toHaveBeenLastCalledWith(false);
});
