// Opens each of the customer's screens in its phone code. Pay has tests of its own.
import {numberStyleFor} from '@credit-book/core';
import {expect, jest, test} from '@jest/globals';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {request} from 'react-native-permissions';
import QRCode from 'react-native-qrcode-svg';
import {createTranslator} from '@/i18n';
import {userAnswers} from '@/services/device/testing/phone';
import {madeUpEntry, madeUpShop, madeUpUser} from '@/testing/madeUp';
import {
  choose,
  press,
  renderApp,
  seen,
  signIn,
  type,
} from '@/testing/renderApp';

const NOTE = '2 loaves, milk.';

async function openShops() {
  const server = renderApp({
    user: madeUpUser({displayName: 'Sara Demo', roles: ['customer']}),
    shops: [madeUpShop({balance: '5.000'})],
    entries: [
      madeUpEntry({
        id: 'entry',
        accountId: 'account',
        type: 'charge',
        amount: '5.000',
        note: NOTE,
      }),
    ],
  });
  await signIn();
  await seen('You owe at 1 shop');
  return server;
}

/** My shops has the same names in its header. */
async function openTab(name) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

test('in Arabic, a shop, its entry and the QR code open, and an English note keeps its direction', async () => {
  const {t} = createTranslator('ar', numberStyleFor('ar', {decimalMark: '.'}));
  await openShops();
  await openTab('Settings');
  await choose('العربية');
  await openTab(t('common.tabs.shops'));
  fireEvent.press(await screen.findByTestId('shop-name'));
  await press(t('shops.detail.showCard'));
  await seen(t('map.credit'));
  fireEvent.press(await screen.findByTestId('entry'));
  await screen.findByTestId('entry-detail');
  expect(await seen(NOTE)).toHaveStyle({writingDirection: 'ltr'});
  expect(await seen(t('book.charge'))).toHaveStyle({writingDirection: 'rtl'});

  await press(t('common.back'));
  await press(t('common.back'));
  await openTab(t('common.tabs.myQr'));
  await screen.findByRole('img', {name: t('qr.label')});
  await waitFor(() => screen.UNSAFE_getAllByType(QRCode));
});

test('Nearby asks for the location once, although each request wakes the app', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await openShops();
  userAnswers('blocked');
  await openTab('Nearby');
  await seen(/Location is off for this app/);

  await act(async () => {
    for (const [, listener] of [
      ...jest.mocked(AppState.addEventListener).mock.calls,
    ])
      listener('active');
  });
  await type('City or area', 'salm');
  await press(/Salmiya/);
  fireEvent.press(await screen.findByTestId('nearby-shop'));
  await screen.findByRole('button', {name: 'Directions'});
  expect(request).toHaveBeenCalledTimes(1);
});

test('the name is changed, and deleting the data returns to Sign-in', async () => {
  const {book} = await openShops();
  await openTab('Settings');
  await press(/Sara Demo/);
  await type('Your name', 'Sara Example');
  await press('Save');
  await screen.findByRole('button', {name: /Sara Example/});
  await press('Delete my data');
  await seen(/You owe KD\s5\.000/);
  await press('Delete my data');
  await press('Delete for good');
  await seen('Send code');
  expect(book.user.roles).toEqual([]);
});
