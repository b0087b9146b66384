import {expect, jest, test} from '@jest/globals';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ApiError} from '@/services/http/ApiError';
import {madeUpAccount, madeUpStore, madeUpUser} from '@/testing/madeUp';
import {press, renderApp, seen, signIn} from '@/testing/renderApp';

const owing = balance => ({
  ...madeUpAccount({balance}),
  store: madeUpStore({payMode: 'live', closed: false}),
  lastEntry: null,
  news: [],
  changes: [],
  payments: [],
});

/** At Pay, with a stand-in gateway that gives whatever stage is set. */
async function openPay() {
  const {backend, book} = renderApp({
    user: madeUpUser({displayName: 'Sara Demo', roles: ['customer']}),
    shops: [owing('40.000')],
  });
  const payment = () => ({
    id: 'payment',
    accountId: 'account',
    amount: '40.000',
    currency: 'KWD',
    mode: 'live',
    stage: gateway.stage,
    formUrl: 'https://pay.test/form?signed=1',
    sandbox: false,
  });
  const gateway = {
    stage: 'open',
    startPayment: jest.fn(async () => payment()),
    payment: async () => payment(),
    markPaymentSeen: async () => {},
  };
  Object.assign(backend.open(), gateway);
  await signIn();
  await press(/^Pay/);
  return {book, gateway};
}

test('a web view that fails shows Failed, and Success if the card was charged all the same', async () => {
  const {gateway} = await openPay();
  await press('Continue to card');
  const form = await screen.findByLabelText('Card form');
  expect(form.props.source).toEqual({uri: 'https://pay.test/form?signed=1'});
  fireEvent(form, 'error');
  await seen('The card form could not be shown.');
  await seen(/will appear by itself/);

  gateway.stage = 'paid';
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
  await seen(/What you can pay has changed/);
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
