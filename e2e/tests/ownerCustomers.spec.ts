import {expect, test} from '../harness';
import {atLedger, ownerAt} from '../harness/ownerSteps';

test('acceptance 1: a new owner sees the empty message and Add customer', async ({
  world,
  open,
}) => {
  const at = ownerAt(await open(await world.owner()));
  await expect(
    at.text("No customers yet. Scan a customer's code or add one by hand."),
  ).toBeVisible();
  await expect(at.button('Add customer')).toBeVisible();
  await expect(at.button('History')).toBeVisible();
});

test('customers added by hand are stored, shown and found as text', async ({
  world,
  open,
}) => {
  const page = await open(await world.owner());
  const at = ownerAt(page);
  const names = ['1234', '<b>x</b>', '100%_', 'أحمد'];
  for (const name of names) {
    await at.tap('Add customer');
    await page.getByRole('radio', {name: 'By hand'}).click();
    await at.field('Name').fill(name);
    await at.field('Due day').fill('29');
    await page.keyboard.press('Enter');
    await expect(at.text('Enter a day from 1 to 28.')).toBeVisible();
    await at.field('Due day').fill('٤');
    await expect(at.text(/Next due date: 4\sApril/)).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {name})).toBeVisible();
    await at.back();
  }
  for (const [index, query] of ['٢٣', '<b>', '%_', 'احمد'].entries()) {
    await page.getByLabel('Search by name').fill(query);
    await expect(at.shown('customer')).toHaveCount(1);
    await expect(at.shown('customer')).toContainText(names[index]);
  }
});

test('adding a customer again after a lost reply makes one, with the last details', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const page = await open(owner);
  const at = ownerAt(page);
  await at.tap('Add customer');
  await page.getByRole('radio', {name: 'By hand'}).click();
  await page.route(
    '**/accounts',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await at.field('Name').fill('Mona');
  await at.tap('Save');
  await expect(at.text('Cannot reach the server')).toBeVisible();
  await at.field('Name').fill('Mona Demo');
  await at.tap('Save');
  await expect(at.shown('standing')).toBeVisible();
  expect((await owner.call('GET', '/accounts')).items).toMatchObject([
    {name: 'Mona Demo'},
  ]);
});

test('settings change only what was edited; an archived customer is found and restored', async ({
  world,
  open,
}) => {
  const {page, at, owner, account} = await atLedger({world, open}, '10');
  await at.tap('Settings');
  await at.field('Credit limit').fill('250');
  await owner.call('PATCH', `/accounts/${account.id}`, {dueDay: 20});
  await at.tap('Save');
  await expect(at.shown('available')).toHaveText('KD 240.000');
  await expect(at.shown('next-due')).toHaveText('20 March');
  await at.tap('Settings');
  await at.tap('Archive customer');
  await at.tap('Archive');
  await expect(at.button('Payment')).toBeVisible();
  await expect(at.button('Charge')).toBeHidden();
  await at.back();
  await expect(at.shown('customer')).toHaveCount(0);
  await page.getByRole('radio', {name: 'Archived'}).click();
  await at.openCustomer('Khaled');
  await at.tap('Restore customer');
  await expect(at.button('Charge')).toBeVisible();
});
