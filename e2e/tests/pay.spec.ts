import {expect, test} from '../harness';
import {owingByCard, payerAt} from '../harness/paySteps';

const cardEntries = page =>
  page.getByTestId('entry').filter({hasText: 'Card payment'});

test('acceptance 7: 15 paid by card against 40 leaves 25, with a card entry on both sides', async ({
  world,
  open,
}) => {
  const {customer, shop} = await owingByCard(world, '40');
  const counter = await open(shop);
  await counter.getByTestId('customer').click();
  await expect(counter.getByTestId('balance')).toContainText('40.000');

  const page = await open(customer);
  const payer = payerAt(page);
  await page.getByTestId('shop').getByRole('button').first().click();
  await payer.press('Pay');
  await payer.otherAmount('15');
  await payer.toCard();
  await payer.formButton('Approve').click();
  await expect(payer.heading('pay.succeeded')).toBeVisible();
  await expect(page.getByText(/15\.000 paid to/)).toBeVisible();
  await payer.backToShop();

  for (const side of [page, counter]) {
    await expect(side.getByTestId('balance')).toContainText('25.000');
    await expect(cardEntries(side)).toContainText(['15.000']);
  }
  await payer.press('Back');
  await expect(page.getByTestId('shop-balance')).toBeVisible();
});

test('acceptance 8: a declined card shows Failed and leaves the balance', async ({
  world,
  open,
}) => {
  const {customer} = await owingByCard(world, '40');
  const page = await open(customer);
  const payer = payerAt(page);
  await payer.payFromList();
  await payer.toCard();
  await payer.formButton('Decline').click();
  await expect(payer.heading('pay.ending.declined.title')).toBeVisible();
  await payer.backToShop();
  await expect(page.getByTestId('balance')).toContainText('40.000');
  await expect(page.getByTestId('entry')).toHaveCount(1);
});

test('the overdue amount is offered, and a typed one is checked, in Arabic', async ({
  world,
  open,
}) => {
  const {customer, shop} = await owingByCard(world, '12.5');
  await world.passDays(7);
  await shop.enter('charge', '27.5');
  const page = await open(customer, {language: 'ar'});
  const payer = payerAt(page, 'ar');
  await payer.payFromList();
  for (const [typed, why] of [
    ['٤٠٫٠٠١', 'المبلغ أكبر مما عليك'],
    ['٠٫٠٩', 'أقل مبلغ للدفع بالبطاقة'],
  ]) {
    await payer.otherAmount(typed);
    await payer.toCard();
    await expect(page.getByRole('alert')).toContainText(why);
  }
  await page.getByRole('radio', {name: 'المبلغ المتأخر'}).click();
  await payer.toCard();
  await payer.formButton('Approve').click();
  await payer.backToShop();
  await expect(page.getByTestId('balance')).toContainText('٢٧٫٥٠٠');
});

test('Pay follows the balance, and under 0.100 says to pay at the shop', async ({
  world,
  open,
}) => {
  const {customer, shop} = await owingByCard(world, '40');
  const page = await open(customer);
  const payer = payerAt(page);
  await payer.payFromList();
  await shop.enter('payment', '30');
  await expect(page.getByRole('radio', {name: 'Full balance'})).toContainText(
    '10.000',
  );
  await shop.enter('payment', '9.95');
  await expect(page.getByText(/remaining KD.0\.050 at the shop/)).toBeVisible();
  await shop.enter('payment', '0.05');
  await expect(page.getByText('You owe this shop nothing.')).toBeVisible();
});

test('leaving the card form asks first, and cancels the payment', async ({
  world,
  open,
}) => {
  const {customer} = await owingByCard(world, '40');
  const page = await open(customer);
  const payer = payerAt(page);
  await payer.payFromList();
  await payer.toCard();
  await expect(payer.formButton('Approve')).toBeVisible();
  await payer.press('Back');
  await payer.press('Keep paying');
  await expect(payer.formButton('Approve')).toBeVisible();

  await payer.press('Back');
  await payer.press('Cancel payment');
  await expect(page.getByTestId('shop-balance')).toBeVisible();
  await expect
    .poll(async () => (await customer.call('GET', '/me/accounts')).items)
    .toMatchObject([{payments: [], balance: '40.000'}]);
});

test('an unreachable server shows Failed, and a charge that went through appears by itself', async ({
  world,
  open,
}) => {
  const {customer} = await owingByCard(world, '40');
  const page = await open(customer);
  const payer = payerAt(page);
  await payer.payFromList();
  await world.stop();
  await payer.toCard();
  await expect(payer.heading('pay.failed')).toBeVisible();
  await world.start();
  await payer.backToShop();
  await expect(page.getByTestId('balance')).toContainText('40.000');

  await payer.press('Pay');
  await payer.otherAmount('15');
  await page.route('**/payments/*', route => route.abort());
  await payer.toCard();
  await payer.formButton('Approve').click();
  await expect(payer.heading('pay.failed')).toBeVisible({timeout: 30_000});
  await expect(page.getByText('will appear by itself')).toBeVisible();
  await payer.backToShop();
  await expect(page.getByTestId('balance')).toContainText('25.000', {
    timeout: 30_000,
  });
});

test('the sandbox’s form has the app’s language, digits and theme', async ({
  world,
  open,
}) => {
  const {customer} = await owingByCard(world, '40');
  const page = await open(customer, {language: 'ar', colorScheme: 'dark'});
  const payer = payerAt(page, 'ar');
  await payer.payFromList();
  await payer.toCard();
  const form = page.frameLocator('iframe');
  await expect(form.locator('html')).toHaveClass('dark');
  await expect(form.locator('body')).toHaveCSS(
    'background-color',
    'rgb(18, 18, 18)',
  );
  await expect(form.locator('main')).toContainText('٤٠٫٠٠٠');
  await expect(form.locator('main')).not.toContainText(/[a-z\d]/i);
});

test('two quick touches on Pay stop at the amount', async ({world, open}) => {
  const {customer} = await owingByCard(world, '40');
  const page = await open(customer);
  const payer = payerAt(page);
  await payer.openShop();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await payer.press('Pay');
  await page.clock.runFor(300);
  // Not a browser's double click, which is dropped for every button.
  await page
    .getByRole('button', {name: 'Continue to card'})
    .click({force: true});
  await page.clock.resume();
  await payer.otherAmount('15');
  const {items} = await customer.call('GET', '/me/accounts');
  expect(items[0].payments).toEqual([]);
});

test.describe('with default settings', () => {
  test.use({serverEnv: {PAYMENT_GATEWAY: undefined}});

  test('a test payment says so on Pay and Success, and touches no figure', async ({
    world,
    open,
  }) => {
    const {customer} = await owingByCard(world, '40', 'test');
    const page = await open(customer);
    const payer = payerAt(page);
    await payer.payFromList();
    await expect(page.getByText('Test mode: no money is taken')).toBeVisible();
    await payer.toCard();
    await payer.formButton('Approve').click();
    await expect(page.getByText('Test mode: no money was taken')).toBeVisible();
    await payer.backToShop();
    await expect(cardEntries(page)).toContainText(['Test']);
    await expect(page.getByTestId('balance')).toContainText('40.000');
  });
});
