import {expect, jest, test} from '@jest/globals';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ApiError} from '../../../services/http/ApiError';
import {madeUpAccount, madeUpStore, madeUpUser} from '../../../testing/madeUp';
import {press, renderApp, seen, signIn} from '../../../testing/renderApp';

const owing = balance => ({
  ...madeUpAccount({balance}),
  store: madeUpStore({payMode: 'live', closed: false}),
  lastEntry: null,
  news: [],
  openPayment: null,
});

/** At Pay, with a stand-in gateway that gives whatever state is set. */
async function openPay() {
  const {backend, book} = renderApp({
    user: madeUpUser({displayName: 'Sara Demo', roles: ['customer']}),
    shops: [owing('40.000')],
  });
  const gateway = {
    state: 'initiated',
    startPayment: jest.fn(async () => ({
      paymentId: 'payment',
      formUrl: 'https://pay.test/form',
    })),
    payment: async () => ({
      accountId: 'account',
      amount: '40.000',
      currency: 'KWD',
      mode: 'live',
      state: gateway.state,
    }),
  };
  Object.assign(backend.open(), gateway);
  await signIn();
  await press(/^Pay/);
  return {book, gateway};
}

test('a web view that fails shows Failed, and Success if the card was charged all the same', async () => {
  const {gateway} = await openPay();
  await press('Continue to card');
  fireEvent(await screen.findByLabelText('Card form'), 'error');
  await seen('The card form could not be shown.');
  await seen(/will appear by itself/);

  gateway.state = 'captured';
  await seen('Payment successful');
  expect(gateway.startPayment.mock.calls).toEqual([
    [{accountId: 'account', amount: '40.000'}],
  ]);
});

test('a full balance that has since fallen is refused, explained and brought up to date', async () => {
  const {book, gateway} = await openPay();
  await seen('Full balance');
  book.shops = [owing('10.000')];
  gateway.startPayment.mockRejectedValueOnce(
    new ApiError('invalid_request', 400, {fields: {amount: 'above_balance'}}),
  );
  await press('Continue to card');
  await seen(/Your balance has changed/);
  await waitFor(() =>
    expect(screen.getByRole('radio', {name: 'Full balance'})).toHaveTextContent(
      /10\.000/,
    ),
  );

  await press('Continue to card');
  await screen.findByLabelText('Card form');
  expect(gateway.startPayment).toHaveBeenLastCalledWith({
    accountId: 'account',
    amount: '10.000',
  });
});
