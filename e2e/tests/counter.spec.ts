import {expect, test} from '../harness';
import {atLedger, ownerAt} from '../harness/ownerSteps';

async function atList({world, open}, balance) {
  const owner = await world.owner();
  await owner.addByHand({name: 'Adel Demo'});
  const account = await owner.addByHand();
  await owner.record(account, 'charge', balance);
  const page = await open(owner);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener(
      'pointerdown',
      ({target}) => target.closest('[data-testid^=key-]') || window.taps++,
      true,
    );
  });
  const at = ownerAt(page);
  return {
    page,
    at,
    plus: at.shown('quick-entry').first(),
    taps: () => page.evaluate(() => window.taps),
    balance: async () =>
      (await owner.call('GET', `/accounts/${account.id}`)).balance,
  };
}

const tapLike = (page, name: RegExp) =>
  page.getByRole('button', {name}).click();

test('a recent customer’s charge takes two taps and the digits, and can be undone', async ({
  world,
  open,
}) => {
  const {at, plus, taps, balance} = await atList({world, open}, '28');
  await plus.click();
  await at.key('1.25');
  await at.tap('Save');
  await expect(at.shown('customer').first()).toContainText('29.250');
  expect(await taps()).toBe(2);
  await expect.poll(balance).toBe('29.250');
  await at.tap('Undo');
  await expect(at.shown('customer').first()).toContainText('28.000');
  await expect.poll(balance).toBe('28.000');
});

test('settling in full takes three taps, and the next entry puts its Undo away', async ({
  world,
  open,
}) => {
  const {page, at, plus, taps, balance} = await atList({world, open}, '28.125');
  await plus.click();
  await tapLike(page, /^Pays all KD\s28\.125/);
  await at.tap('Save');
  await expect(at.button('Undo')).toBeVisible();
  expect(await taps()).toBe(3);
  await expect.poll(balance).toBe('0.000');
  await plus.click();
  await at.field('Amount').waitFor();
  expect(await at.button('Undo').count()).toBe(0);
});

for (const language of ['en', 'ar'])
  test(`the form fits 360 × 640 in ${language}, with all that it offers`, async ({
    world,
    open,
  }) => {
    const owner = await world.owner();
    await owner.record(await owner.addByHand(), 'charge', '28');
    const at = ownerAt(
      await open(owner, {language, viewport: {width: 360, height: 640}}),
      language,
    );
    await at.openCustomer('Khaled');
    await at.fillEntry('payment', '3×1.250+0.750');
    await at.shown('total').waitFor();
    expect(
      await at
        .shown('entry-form')
        .evaluate(form => form.scrollHeight - form.clientHeight),
    ).toBe(0);
  });

test('keys, a keyboard and paste add up a basket, with the new balance before saving', async ({
  world,
  open,
}) => {
  const {page, at, entries} = await atLedger({world, open}, '28');
  await at.tap('Charge');
  await at.key('3×.359');
  await at.tap('Erase');
  await at.key('+');
  await page.keyboard.type('.1+');
  await page.keyboard.insertText('٢٥٠ فلس');
  await expect(at.field('Amount')).toHaveValue('3×0.35+.1+٢٥٠ فلس');
  await expect(at.shown('total')).toHaveText('KD 1.400');
  await expect(at.shown('new-balance')).toHaveText(/28\.000.*29\.400/);
  await page.keyboard.press('Enter');
  await expect(at.shown('balance')).toHaveText('KD 29.400');
  await expect.poll(entries).toMatchObject([{amount: '1.400'}, {}]);
});

test('750 on a debt of 28 is offered as fils first, paid or charged', async ({
  world,
  open,
}) => {
  const {page, at, entries} = await atLedger({world, open}, '28');
  for (const [type, balance] of [
    ['payment', 'KD 27.250'],
    ['charge', 'KD 28.000'],
  ]) {
    await at.fillEntry(type, '750');
    await at.tap('Save');
    const first = page.getByRole('dialog').getByRole('button').first();
    await expect(first).toHaveText(/750 fils/);
    await first.click();
    await expect(at.shown('balance')).toHaveText(balance);
  }
  await expect
    .poll(entries)
    .toMatchObject([
      {amount: '0.750', overLimit: false},
      {amount: '0.750'},
      {},
    ]);
});

test('a payment offers Full and Overdue, and a charge the shop’s usual notes', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const account = await owner.addByHand();
  await owner.record(account, 'charge', '20', {note: 'Bread'});
  await world.passDays(7);
  await owner.record(account, 'charge', '5', {note: 'Bread'});
  const page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  await at.tap('Payment');
  await tapLike(page, /^Full/);
  await expect(at.field('Amount')).toHaveValue('25.000');
  await tapLike(page, /^Overdue/);
  await expect(at.field('Amount')).toHaveValue('20.000');
  await at.key('2');
  await expect(at.field('Amount')).toHaveValue('2');
  await at.choose('Charge');
  await at.tap('Bread');
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 27.000');
  await expect(at.shown('entry').filter({hasText: 'Bread'})).toHaveCount(3);
});

test('a half-made entry comes back once if the app is ended behind the camera', async ({
  world,
  open,
}) => {
  const {page, at, entries} = await atLedger({world, open}, '28');
  await at.fillEntry('payment', '2+1.5', {note: 'By his son'});
  await at.chooseKind('bank');
  await at.tap('Add a photo');
  const camera = page.waitForEvent('filechooser');
  await tapLike(page, /Take a photo/);
  await camera;
  page.once('dialog', leaving => leaving.accept());
  await page.reload();
  await expect(at.field('Amount')).toHaveValue('2+1.5');
  await at.addPhoto();
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 24.500');
  await expect.poll(entries).toMatchObject([
    {
      amount: '3.500',
      method: 'bank',
      note: 'By his son',
      photoKey: expect.any(String),
    },
    {},
  ]);
  await page.reload();
  await at.openCustomer('Khaled');
  await expect(at.shown('balance')).toHaveText('KD 24.500');
});

test('the end of a long sum stays in view', async ({world, open}) => {
  const {at} = await atLedger({world, open});
  await at.tap('Charge');
  await at.key('.125+'.repeat(6));
  const hiddenAtTheEnd = () =>
    at
      .field('Amount')
      .evaluate(sum => sum.scrollWidth - sum.clientWidth - sum.scrollLeft);
  expect(await hiddenAtTheEnd()).toBeLessThan(3);
});
