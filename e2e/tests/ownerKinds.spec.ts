import {expect, test} from '../harness';
import {atLedger, ownerAt} from '../harness/ownerSteps';

/** A customer who has the app, with a limit of 100, due on the 10th. Today is 5 March. */
async function linked({world, open}) {
  const owner = await world.owner();
  const customer = await world.customer();
  const account = await owner.link(customer);
  return {
    owner,
    account,
    figures: (of = account) => owner.call('GET', `/accounts/${of.id}`),
    entries: async (of = account) =>
      (await owner.call('GET', `/accounts/${of.id}/entries`)).items,
    async atLedger() {
      const page = await open(owner);
      const at = ownerAt(page);
      await at.openCustomer('Sara');
      return {page, at};
    },
    async theirShop() {
      const phone = await open(customer);
      await phone.getByTestId('shop-name').click();
      return ownerAt(phone);
    },
  };
}

test('an old debt, saved offline, ages from its day on both sides', async ({
  world,
  open,
}) => {
  const shop = await linked({world, open});
  const {page, at} = await shop.atLedger();
  await page.context().setOffline(true);
  await at.tap('Charge');
  await at.key('150.125');
  await at.chooseKind('opening_charge');
  await page.context().setOffline(false);
  await at.shown('day').click();
  await expect(
    page.getByRole('checkbox', {name: '6 March 2027', exact: true}),
  ).toBeDisabled();
  await page.context().setOffline(true);
  await at.tap('Previous month');
  await page
    .getByRole('checkbox', {name: '1 February 2027', exact: true})
    .click();
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 150.125');
  await expect(at.shown('past-due')).toHaveText('KD 150.125');

  await page.context().setOffline(false);
  // 23 days past 10 February, at 2 points a day.
  await expect
    .poll(shop.figures)
    .toMatchObject({pastDue: '150.125', score: 54});
  expect(await shop.entries()).toMatchObject([
    {kind: 'opening', day: '2027-02-01', overLimit: false},
  ]);
  await expect(at.shown('standing')).toContainText('54');
  const theirs = await shop.theirShop();
  await expect(theirs.shown('balance')).toHaveText('KD 150.125');
  await expect(theirs.shown('entry')).toContainText('Old debt');
});

test('a three-day-old mistake is corrected, and the score restored on both sides', async ({
  world,
  open,
}) => {
  const shop = await linked({world, open});
  await world.passDays(5);
  await shop.owner.record(shop.account, 'charge', '52.5', {note: 'Rice'});
  await shop.owner.record(shop.account, 'payment', '5.25');
  await world.passDays(3);
  await shop.owner.record(shop.account, 'charge', '1.005');
  expect(await shop.figures()).toMatchObject({pastDue: '47.250', score: 94});
  const {at} = await shop.atLedger();
  await at.shown('entry').filter({hasText: 'Rice'}).click();
  await at.tap('Correct');
  await at.tap('Save');
  await expect(at.text(/Change the amount/)).toBeVisible();
  await at.key('5.25');
  await expect(at.shown('new-balance')).toHaveText(/48\.255.*1\.005/);
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 1.005');
  await expect
    .poll(shop.figures)
    .toMatchObject({balance: '1.005', pastDue: '0.000', score: 100});
  await expect(at.shown('standing')).toContainText('Good 100');
  expect(await shop.entries()).toContainEqual(
    expect.objectContaining({amount: '5.250', note: 'Rice', day: '2027-03-10'}),
  );
  const theirs = await shop.theirShop();
  await expect(theirs.shown('balance')).toHaveText('KD 1.005');
  await expect(theirs.text('Good 100')).toBeVisible();
});

test('within 24 hours a wrong customer and direction are mended in one step, photo and all', async ({
  world,
  open,
}) => {
  const shop = await linked({world, open});
  const khaled = await shop.owner.addByHand();
  await shop.owner.record(khaled, 'charge', '30');
  const {at} = await shop.atLedger();
  await at.record('charge', '12', {photo: true});
  await expect.poll(shop.entries).toHaveLength(1);
  await expect(at.text('Pending')).toHaveCount(0);
  await at.shown('entry').click();
  await at.tap('Correct');
  await at.shown('whose').click();
  await at.choose('Khaled Demo');
  await at.choose('Payment');
  await expect(at.shown('new-balance')).toHaveText(/30\.000.*18\.000/);
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await expect
    .poll(() => shop.entries(khaled))
    .toMatchObject([
      {kind: 'payment', amount: '12.000', photoKey: expect.any(String)},
      {},
    ]);
  expect(await shop.entries()).toEqual([]);
});

test('an old entry is just cancelled, offline', async ({world, open}) => {
  const shop = await linked({world, open});
  await shop.owner.record(shop.account, 'charge', '9');
  await world.passDays(2);
  const {page, at} = await shop.atLedger();
  await at.shown('entry').click();
  await page.context().setOffline(true);
  await at.tap('Correct');
  await at.tap('Just cancel it');
  await at.tap('Cancel the entry');
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await page.context().setOffline(false);
  await expect
    .poll(shop.entries)
    .toMatchObject([{kind: 'reversal'}, {amount: '9.000'}]);
});

test('Write off offers the whole balance and no more, then a limit of 0', async ({
  world,
  open,
}) => {
  const {page, owner, account, at} = await atLedger({world, open}, '28.5');
  await at.tap('Payment');
  await at.chooseKind('write_off');
  await expect(at.field('Amount')).toHaveValue('28.500');
  await at.key('+1');
  await at.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(/KD\s28\.500 at most/);
  await page.getByRole('button', {name: /^Full/}).click();
  await at.tap('Save');
  await at.tap('Set the limit to 0');
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await expect
    .poll(() => owner.call('GET', `/accounts/${account.id}`))
    .toMatchObject({writtenOff: '28.500', creditLimit: '0.000'});
  await at.shown('entry').first().click();
  await at.tap('Edit');
  await expect(
    page.getByRole('heading', {name: 'Edit write-off'}),
  ).toBeVisible();
});
