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

const accountsOf = async (owner, status = 'active') =>
  (await owner.call('GET', `/accounts?status=${status}`)).items;

test('a new customer whose reply is lost is added once, with their old debt', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const page = await open(owner);
  const at = ownerAt(page);
  await page.route(
    '**/accounts',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await at.tap('Add customer');
  await page.getByRole('radio', {name: 'By hand'}).click();
  await at.field('Name').fill('Khaled Demo');
  await at.field('Opening balance').fill('12.5');
  await at.tap('Save');
  await expect
    .poll(() => accountsOf(owner))
    .toMatchObject([{name: 'Khaled Demo', balance: '12.500'}]);
  await at.back();
  await expect(at.shown('customer')).toHaveCount(1);
  await expect(at.shown('owed')).toHaveText('KD 12.500');
});

test('offline, a run of customers is added by name alone or with an old debt', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const page = await open(owner);
  const at = ownerAt(page);
  await at.tap('Add customer');
  await page.getByRole('radio', {name: 'By hand'}).click();
  await at.field('Opening balance').fill('٢٨٫٥');
  await page.getByRole('button', {name: 'Owed since'}).click();
  await at.tap('Previous month');
  await page
    .getByRole('checkbox', {name: '3 February 2027', exact: true})
    .click();
  await world.stop();
  await at.field('Name').fill('Mona Demo');
  await at.field('Private note').fill('Page 7');
  await at.field('Due day').fill('10');
  await at.tap('Save and add another');
  await expect(at.text(/Added .Mona Demo/)).toBeVisible();
  await expect(at.field('Name')).toBeFocused();
  await expect(at.field('Opening balance')).toHaveValue('');
  await page.keyboard.type('Raju Demo');
  await page.keyboard.press('Enter');
  await expect(at.text(/Added .Raju Demo/)).toBeVisible();
  await at.back();
  await expect(at.shown('customer')).toHaveText([
    /Raju Demo.*Pending/,
    /Mona Demo.*Overdue 28.500 since 10\sFeb.*Pending/,
  ]);
  await expect(at.shown('owed')).toHaveText('KD 28.500');
  await expect(at.shown('today-given')).toHaveText('0.000');

  await world.start();
  await page.reload();
  await expect
    .poll(() => accountsOf(owner))
    .toMatchObject([
      {name: 'Mona Demo', privateNote: 'Page 7', pastDue: '28.500'},
      {name: 'Raju Demo', phone: null, balance: '0.000'},
    ]);
  await at.tap('Add customer');
  await expect(at.field('Name')).toBeFocused();
});

test('a name or phone that is in the book asks first', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.addByHand({phone: '50000002', privateNote: 'Flat 12'});
  const page = await open(owner);
  const at = ownerAt(page);
  await at.shown('customer').waitFor();
  await at.tap('Add customer');
  await page.getByRole('radio', {name: 'By hand'}).click();
  async function tryToAdd(name, phone, asked) {
    await at.field('Name').fill(name);
    await at.field('Phone').fill(phone);
    await at.tap('Save');
    await expect(at.text(`${asked} in your book already.`)).toBeVisible();
  }
  await tryToAdd('khaled  demo', '', 'This name is');
  await at.tap('Cancel');
  await tryToAdd('Mona Demo', '5000 0002', 'This phone is');
  await at.tap('Yes, open their ledger');
  await expect(at.shown('private-note')).toHaveText('Flat 12');
  await page.evaluate(() => {
    window.open = url => void (window.opened = url);
  });
  await at.tap('Call');
  expect(await page.evaluate(() => window.opened)).toBe('tel:+96550000002');
  await at.back();
  await at.tap('Add customer');
  await tryToAdd('KHALED DEMO', '+965 50000002', 'This name and phone are');
  await at.tap('No, add as a new customer');
  await expect.poll(() => accountsOf(owner)).toHaveLength(2);
  await at.back();
  await expect(at.shown('customer')).toHaveText([/Added: Today/, /Flat 12/]);
});

test('archiving saves a typed name with it, and asks nothing afterwards', async ({
  world,
  open,
}) => {
  const {page, at, owner} = await atLedger({world, open}, '10');
  await at.tap('Settings');
  await expect(at.button('Delete customer')).toBeHidden();
  await at.field('Name').fill('');
  await at.tap('Archive customer');
  await expect(at.field('Name')).toHaveAttribute('aria-invalid', 'true');
  await at.field('Name').fill('Khaled Ali');
  await at.tap('Archive customer');
  await expect(at.text('Your changes here are saved too.')).toBeVisible();
  await at.tap('Archive');
  await expect(page.getByRole('heading', {name: 'Khaled Ali'})).toBeVisible();
  await expect(at.text('Discard your changes?')).toBeHidden();
  expect(await accountsOf(owner, 'archived')).toMatchObject([
    {name: 'Khaled Ali'},
  ]);
});

test('a customer with no entry is deleted, also after a lost reply', async ({
  world,
  open,
}) => {
  const {page, at, owner, account} = await atLedger({world, open});
  await page.route('**/events', route => route.abort());
  await page.reload();
  await at.openCustomer('Khaled');
  await page.route(
    `**/accounts/${account.id}`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await at.tap('Settings');
  await at.field('Name').fill('Wrong');
  await at.tap('Delete customer');
  await at.tap('Delete');
  await expect(at.text('Cannot reach the server')).toBeVisible();
  await at.tap('Delete customer');
  await at.tap('Delete');
  await expect(at.text('No customers yet.')).toBeVisible();
  expect(await accountsOf(owner)).toEqual([]);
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
