import {
  EXAMPLE_MODULE,
  startMockProvider,
  type MockProvider,
} from '../../server/src/payments/example/mockProvider';
import {test as base, expect} from '../harness';
import {owingByCard, payerAt} from '../harness/paySteps';

// The screens against a provider module. The test plays the cardholder and the bank.

const test = base.extend<{provider: MockProvider; paying}>({
  async provider({}, use) {
    const provider = await startMockProvider();
    process.env.EXAMPLE_PROVIDER_URL = provider.url;
    await use(provider);
    await provider.close();
  },
  serverEnv: ({provider: _started}, use) =>
    use({PAYMENT_GATEWAY: EXAMPLE_MODULE}),
  /** A customer who owes 40, at the shop's page. */
  async paying({world, open, provider}, use) {
    provider.formsAt = `${world.url}/bank`;
    const {customer, shop} = await owingByCard(world, '40');
    const page = await open(customer);
    await page.route('**/bank/*', route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<label>Cardholder <input></label>',
      }),
    );
    const payer = payerAt(page);
    const holder = page.frameLocator('iframe').getByLabel('Cardholder');
    await payer.openShop();
    await use({
      ...payer,
      page,
      customer,
      shop,
      holder,
      shown: text => page.getByText(text).filter({visible: true}),
      async toForm(amount?) {
        await payer.press('Pay');
        if (amount) await payer.otherAmount(amount);
        await payer.toCard();
        await holder.waitFor();
        return provider.checkouts.at(-1);
      },
    });
  },
});

const SOON = {timeout: 30_000};

test('a payment cancelled while the card is with the bank stays in view, and is taken once', async ({
  paying,
  provider,
}) => {
  const {page, press, shown} = paying;
  const checkout = await paying.toForm();
  checkout.status = 'authorising';
  await press('Back');
  await press('Cancel payment');
  await expect(paying.heading('pay.ending.pending.title')).toBeVisible();
  await paying.backToShop();
  await expect(shown(/40\.000 may still go through/)).toBeVisible();
  await press('Pay');
  await expect(shown('nothing more to pay by card')).toBeVisible();
  await paying.backToShop();

  checkout.status = 'paid';
  await expect(shown(/40\.000 went through/)).toBeVisible(SOON);
  await expect(page.getByTestId('balance')).not.toContainText('40.000');
  expect(provider.checkouts).toHaveLength(1);
  await press('Close');
  await expect(shown(/went through/)).toHaveCount(0);
});

test('a decline and a time-out read differently, and Try again keeps the amount', async ({
  paying,
  provider,
  world,
}) => {
  (await paying.toForm('15')).status = 'declined';
  await expect(paying.heading('pay.ending.declined.title')).toBeVisible();
  await paying.press('Try again');
  await paying.toCard();
  await paying.holder.waitFor();

  world.setTime(world.now() + 31 * 60_000);
  await expect(paying.heading('pay.ending.timed_out.title')).toBeVisible(SOON);
  await paying.press('Try again');
  await paying.toCard();
  await paying.holder.waitFor();
  expect(
    provider.checkouts.map(({status, total}) => `${status} ${total}`),
  ).toEqual(['declined 15.000', 'void 15.000', 'open 15.000']);
});

test('a capture after the time-out turns the screen to Success', async ({
  paying,
  world,
}) => {
  const checkout = await paying.toForm();
  checkout.status = 'authorising';
  world.setTime(world.now() + 31 * 60_000);
  await expect(paying.heading('pay.ending.pending.title')).toBeVisible(SOON);
  checkout.status = 'paid';
  await expect(paying.heading('pay.succeeded')).toBeVisible(SOON);
});

test('a failed cancel says so, and the form is resumed or cancelled from the shop', async ({
  paying,
  provider,
}) => {
  const {press, shown} = paying;
  const checkout = await paying.toForm('15');
  provider.before = ({url}) => {
    if (url.endsWith('/void')) throw new Error('down');
  };
  await press('Back');
  await press('Cancel payment');
  await expect(shown('cancellation was not confirmed')).toBeVisible();
  await press('Back');
  await expect(shown(/15\.000 in progress/)).toBeVisible();

  provider.before = () => {};
  await press('Cancel payment');
  await paying.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel payment'})
    .click();
  await expect(shown(/15\.000 was cancelled/)).toBeVisible();
  expect(checkout.status).toBe('void');

  await paying.customer.call('POST', '/payments', {
    accountId: paying.shop.account.id,
    amount: '5',
  });
  await press('Resume');
  await paying.holder.waitFor();
  provider.checkouts[1].status = 'declined';
  await press('Try again');
  await expect(paying.page.getByLabel('Amount', {exact: true})).toHaveValue(
    '5.000',
  );
});

test('with a form open on another device, Pay offers no “rest” that would cancel it', async ({
  paying,
}) => {
  const {page, press, shown} = paying;
  await press('Pay');
  await expect(shown('Full balance')).toBeVisible();
  await paying.customer.call('POST', '/payments', {
    accountId: paying.shop.account.id,
    amount: '15',
  });
  await expect(shown('Finish or cancel the payment')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await press('Resume');
  await paying.holder.waitFor();
});

test('Pay states the age of a balance that it could not refresh', async ({
  paying,
}) => {
  await paying.page.route('**/me/accounts*', route => route.abort());
  await paying.press('Pay');
  await expect(paying.shown('Full balance')).toBeVisible();
  await expect(paying.shown('Figures as of')).toBeVisible(SOON);
});

test('the row and the shop show a test in progress, and its ending while nobody watched', async ({
  paying,
  provider,
}) => {
  const {shop, shown, press} = paying;
  await shop.call('PUT', '/stores/me/payment', {payMode: 'test'});
  await paying.customer.call('POST', '/payments', {
    accountId: shop.account.id,
    amount: '5',
  });
  await press('Back');
  await expect(shown(/Test payment of KD.5\.000 in progress/)).toBeVisible();
  provider.checkouts[0].status = 'declined';
  await expect(shown(/5\.000 was declined/)).toBeVisible(SOON);
  await paying.openShop();
  await press('Try again');
  await expect(paying.page.getByLabel('Amount', {exact: true})).toHaveValue(
    '5.000',
  );
});

test('Failed lasts only as long as the network is cut, and the form keeps what was typed', async ({
  paying,
}) => {
  const {page, holder} = paying;
  const checkout = await paying.toForm();
  await holder.fill('Sara Demo');
  await page.context().setOffline(true);
  await expect(paying.heading('pay.failed')).toBeVisible(SOON);
  await page.context().setOffline(false);
  await expect(paying.heading('pay.failed')).toBeHidden(SOON);
  await expect(holder).toHaveValue('Sara Demo');
  checkout.status = 'paid';
  await expect(paying.heading('pay.succeeded')).toBeVisible();
});

test('a refused key is told to the owner on the Store tab', async ({
  paying,
  open,
}) => {
  await paying.shop.call('PUT', '/stores/me/payment', {
    liveSecretKey: 'a wrong key',
  });
  const counter = await open(paying.shop);
  await counter.getByRole('tab', {name: 'Store'}).click();
  await paying.press('Pay');
  await paying.toCard();
  await expect(paying.shown('does not take card payments now')).toBeVisible();
  await expect(counter.getByText('provider refused your key')).toBeVisible();
  await counter.getByRole('button', {name: 'Change the key'}).click();
  await expect(counter.getByRole('button', {name: 'Save'})).toBeVisible();
});
