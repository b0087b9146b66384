// Opens each of the owner's screens in its phone code.
import {expect, jest, test} from '@jest/globals';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {userAnswers} from '@/services/device/testing/phone';
import {cacheShelf} from '@/services/shelves';
import {madeUpAccount, madeUpStore, madeUpUser} from '@/testing/madeUp';
import {
  choose,
  press,
  renderApp,
  seen,
  signIn,
  type,
} from '@/testing/renderApp';

const user = madeUpUser({displayName: 'Omar Demo', roles: ['owner']});

async function openBook() {
  const server = renderApp({
    user,
    store: madeUpStore(),
    accounts: [madeUpAccount()],
  });
  await signIn();
  await seen('Khaled Demo');
  return server;
}

async function openCharge() {
  const server = await openBook();
  await press(/^Khaled Demo/);
  await press('Charge');
  return server;
}

test('a store is set up through the pin picker, whose question closes before it does', async () => {
  const {book} = renderApp({user});
  await signIn();
  await type('Shop name', 'Demo Grocery');
  await press('Continue');
  await press('Open the map');
  await type(/^Search for an area/, '29.3375, 48.0756');
  await press(/Put the pin here/);
  await press('Use this location');
  await press('Use it anyway');
  await type('Shop phone', '+965 5000 0001');
  await press('Continue');
  await press(/^Currency/);
  await choose('Kuwaiti dinar');
  await press('Open my book');
  await seen(/No customers yet/);
  expect(book.store).toMatchObject({
    name: 'Demo Grocery',
    lat: 29.3375,
    lng: 48.0756,
    phone: '+96550000001',
  });
});

test('each section of the store opens, and new hours are saved', async () => {
  const {book} = await openBook();
  await press('Store');
  for (const [button, text] of [
    ['Edit Shop details', /who read Arabic/],
    ['Edit Logo', /see your initials/],
    ['Edit Location', 'Move the pin'],
    ['Edit Currency and credit', 'For new customers'],
    ['Edit Card payments', 'Keys from your card provider'],
    ['See it as customers do', /see this card/],
  ]) {
    await press(button);
    await seen(text);
    await press('Back');
  }
  await press('Edit Opening hours');
  await press(/Same every day/);
  await press('Opens: 8 am');
  await choose('9');
  await press('Done');
  await press('Save');
  await seen('Saved');
  expect(book.store.hours).toBe('Mo-Su 09:00-23:00');
});

test('a customer is added by hand, and their settings ask before dropping a change', async () => {
  await openBook();
  await press('Add customer');
  await seen(/hold their code in the frame/);
  await choose('By hand');
  await type('Name', 'Mona Demo');
  await press('Save');
  await press('Settings');
  await press('Link by scanning');
  await seen(/hold their code in the frame/);
  await press('Back');
  await type('Credit limit', '5');
  await press('Back');
  await press('Discard');
  expect(await screen.findByTestId('limit')).toHaveTextContent('KD 100.000');
});

test('the gallery opens over no dialog, and its photo reaches History', async () => {
  const {book} = await openCharge();
  await type('Amount', '30');
  await press('Add a photo');
  userAnswers('blocked');
  await press('Take a photo');
  await seen(/The camera is off/);

  let dialogBeneath;
  jest.mocked(launchImageLibrary).mockImplementationOnce(async () => {
    dialogBeneath = screen.queryByText('Add a picture');
    return {assets: [{uri: 'file:///caches/receipt.jpg'}]};
  });
  await press('Choose from gallery');
  await screen.findByRole('button', {name: 'Remove photo'});
  expect(dialogBeneath).toBeNull();
  await press('Save');
  await screen.findByTestId('standing');
  await waitFor(() =>
    expect(book.entries).toMatchObject([
      {amount: '30.000', photoKey: 'picture'},
    ]),
  );

  await press('Back');
  fireEvent.press((await screen.findAllByRole('button', {name: 'History'}))[0]);
  await press('Any date');
  fireEvent.press(await screen.findByRole('checkbox', {name: /^1 /}));
  await press('Show entries');
  fireEvent.press(await screen.findByTestId('entry'));
  await press('Enlarge the photo');
  await press('Zoom in');
  await press('Close');
  await press('Edit');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('30.000');
});

test('an entry outlasts a failure and a refusal, and is sent once when mended', async () => {
  const server = await openCharge();
  await type('Amount', '120');
  server.fail();
  await press('Save');
  await press('Charge anyway');
  await press(/Includes 1 pending entry/);
  await seen(/Tries: /);

  // The read that goes ahead of the entry is answered from here on.
  server.backend.open().user = async () => server.book.user;
  server.refuse('balance_too_large', 409);
  await press('Send now');
  await press('Edit');
  await type('Amount', '12');
  const release = server.delay();
  await press('Save');
  await screen.findByTestId('unsent');
  await act(async () => release());
  await seen('Everything has been sent.');
  expect(server.book.entries).toMatchObject([{amount: '12.000'}]);
});

test('the screens keep working while a sign-out waits for slow storage', async () => {
  await openBook();
  let finishWipe;
  const wipe = jest
    .spyOn(cacheShelf, 'clear')
    .mockImplementationOnce(
      () => new Promise(resolve => (finishWipe = resolve)),
    );
  await press('Settings');
  await press(/Sign out/);
  await seen('Sign out?');
  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
  await waitFor(() => expect(wipe).toHaveBeenCalled());
  await press('Store');
  await seen('Al Noor Grocery');
  await act(async () => finishWipe());
  expect(await seen('Send code')).toBeOnTheScreen();
});
