import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

/** An owner looking at the ledger of a customer with a limit of 100, due on the 10th. */
async function atLedger({world, open}, balance?: string) {
  const owner = await world.owner();
  const account = await owner.addByHand();
  if (balance) await owner.record(account, 'charge', balance);
  const page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  const entries = async () =>
    (await owner.call('GET', `/accounts/${account.id}/entries`)).items;
  return {owner, account, page, at, entries};
}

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

test('acceptance 2: a charge with a photo shows in the figures and in History', async ({
  world,
  open,
}) => {
  const {page, at} = await atLedger({world, open});
  await at.record('charge', '30', {photo: true});
  await expect(at.shown('balance')).toHaveText('KD 30.000');
  await expect(at.shown('available')).toHaveText('KD 70.000');
  await at.back();
  await at.tap('History');
  const row = at.shown('entry').filter({hasText: 'Khaled Demo'});
  await expect(row.locator('img')).toHaveAttribute('src', /^data:image/);
  await row.click();
  await at.tap('Enlarge the photo');
  await at.tap('Zoom in');
  const photo = at.shown('zoomed-photo');
  await expect(photo).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(200, 400, {steps: 10});
  await page.mouse.up();
  await expect(photo).toHaveCSS('transform', /^matrix\(2, 0, 0, 2, [1-9]/);
});

test('acceptance 3: a charge over the limit asks, and is marked', async ({
  world,
  open,
}) => {
  const {at, entries} = await atLedger({world, open}, '90');
  await at.fillEntry('charge', '20');
  await at.tap('Save');
  await expect(at.text('Over the credit limit')).toBeVisible();
  await at.tap('Cancel');
  await expect(at.field('Amount')).toHaveValue('20');
  await at.tap('Save');
  await at.tap('Charge anyway');
  await expect(at.shown('balance')).toHaveText('KD 110.000');
  await expect(at.shown('available')).toHaveText('KD 0.000');
  await expect
    .poll(entries)
    .toMatchObject([{overLimit: true}, {overLimit: false}]);
  await expect(at.shown('entry').first()).toContainText('Over limit');
});

test('acceptance 4: the day after the due day, 50 is past due and the score is 98', async ({
  world,
  open,
}) => {
  world.setTime('2027-03-10T09:00:00+03:00');
  const {page, at, owner, account} = await atLedger({world, open}, '50');
  await expect(at.shown('next-due')).toHaveText('Today');
  await expect(at.shown('past-due')).toHaveText('KD 0.000');
  await world.passDays(1);
  expect(await owner.call('GET', `/accounts/${account.id}`)).toMatchObject({
    pastDue: '50.000',
    score: 98,
  });
  await page.reload();
  await expect(at.shown('customer')).toContainText('Overdue');
  await at.openCustomer('Khaled');
  await expect(at.shown('past-due')).toHaveText('KD 50.000');
  await expect(at.shown('score')).toContainText('Good 98');
});

test('acceptance 5: two days after paying, the score is 100 again', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const account = await owner.addByHand();
  await owner.record(account, 'charge', '50');
  await world.passDays(10);
  const page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  await expect(at.shown('score')).toContainText('90');
  await at.record('payment', '50');
  await expect
    .poll(() => owner.call('GET', `/accounts/${account.id}`))
    .toMatchObject({balance: '0.000', penalty: 10});
  await world.passDays(2);
  await page.reload();
  await at.openCustomer('Khaled');
  await expect(at.shown('past-due')).toHaveText('KD 0.000');
  await expect(at.shown('score')).toContainText('Good 100');
});

test('a charge takes three taps and the digits; Save tapped twice, or Enter, makes one entry', async ({
  world,
  open,
}) => {
  const {page, at, entries} = await atLedger({world, open});
  await at.tap('Charge');
  await expect(at.field('Amount')).toBeFocused();
  await page.keyboard.type('١٢٫٥');
  await at.button('Save').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });
  await expect(at.shown('balance')).toHaveText('KD 12.500');
  await at.fillEntry('payment', '1,250');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('thousands or decimals');
  await at.field('Amount').fill('16');
  await page.keyboard.press('Enter');
  await expect(at.shown('standing')).toContainText('In credit');
  await expect
    .poll(entries)
    .toMatchObject([{amount: '16.000'}, {amount: '12.500'}]);
});

test('a balance of −3.500 reads "in credit" in Arabic, with no minus', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'payment', '3.5');
  const at = ownerAt(await open(owner, {language: 'ar'}), 'ar');
  await expect(at.shown('customer')).toContainText('له');
  await at.openCustomer('Khaled');
  await expect(at.shown('standing')).toContainText('له');
  await expect(at.shown('balance')).toHaveText('٣٫٥٠٠ د.ك');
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

test('an edit keeps the photo and the earlier value, raising asks, and a delete undoes it', async ({
  world,
  open,
}) => {
  const {at, entries} = await atLedger({world, open});
  await at.record('charge', '30', {note: 'Rice', photo: true});
  await expect(at.shown('entry').locator('img')).toBeAttached();
  const [{photoKey}] = await entries();
  await at.shown('entry').click();
  await at.tap('Edit');
  await at.field('Note').fill('Rice and oil');
  await at.field('Amount').fill('130');
  await at.tap('Save');
  await at.tap('Charge anyway');
  await expect(at.shown('entry-detail')).toContainText(
    /130\.000.*Over limit.*Edited.*Rice and oil/,
  );
  await expect(at.text(/^KD\s30\.000$/)).toBeVisible();
  expect(await entries()).toMatchObject([{photoKey}]);
  await at.tap('Delete');
  await at.button('Delete').last().click();
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await expect(at.text('No entries yet.')).toBeVisible();
});

test('after 24 hours an entry offers neither Edit nor Delete', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'charge', '5');
  await world.passDays(1.01);
  const at = ownerAt(await open(owner));
  await at.tap('History');
  await at.shown('entry').click();
  await expect(
    at.text('An entry can be changed for 24 hours only.'),
  ).toBeVisible();
  await expect(at.button('Edit').or(at.button('Delete'))).toHaveCount(0);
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

test('History goes by the store’s date, and a range includes both its days', async ({
  world,
  open,
}) => {
  world.setTime('2027-01-20T09:00:00+03:00');
  const owner = await world.owner();
  const account = await owner.addByHand();
  world.setTime('2027-03-15T09:00:00+03:00');
  await owner.record(account, 'charge', '1', {
    occurredAt: '2027-01-31T23:59:00+03:00',
  });
  await owner.record(account, 'charge', '2', {
    occurredAt: '2027-02-01T00:00:00+03:00',
  });
  await owner.record(account, 'payment', '3', {
    occurredAt: '2027-03-10T21:30:00Z',
  });
  const page = await open(owner, {timezoneId: 'America/Los_Angeles'});
  const at = ownerAt(page);
  await at.tap('History');
  await expect(at.shown('entry')).toHaveCount(3);
  await page.getByRole('radio', {name: 'Payments'}).click();
  await expect(at.shown('entry')).toHaveCount(1);
  await expect(at.shown('entries').getByRole('heading')).toHaveText('11 March');
  await at.tap('Any date');
  await at.tap('Previous month');
  await at.tap('Previous month');
  for (const day of [31, 1])
    await page
      .getByRole('checkbox', {name: `${day} January 2027`, exact: true})
      .click();
  await at.tap('Show entries');
  await expect(at.text('No entries match these filters.')).toBeVisible();
  await page.getByRole('radio', {name: 'All'}).click();
  await expect(at.shown('entry')).toHaveText([/1\.000.*11:59 pm/]);
});

test('long lists mount few rows, and one change fetches little', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const inBatches = async (count, make) => {
    for (let done = 0; done < count; done += 50)
      await Promise.all(
        Array.from({length: 50}, (_, index) => make(done + index)),
      );
  };
  const account = await owner.addByHand({
    name: 'Aaa Demo',
    creditLimit: '9000',
  });
  await inBatches(450, index => owner.addByHand({name: `Customer ${index}`}));
  const {entry: oldest} = await owner.record(account, 'charge', '7', {
    note: 'The oldest',
  });
  await inBatches(300, () => owner.record(account, 'charge', '1'));
  const page = await open(owner);
  const at = ownerAt(page);
  await page.getByLabel('Search by name').fill('449');
  await expect(at.shown('customer')).toHaveCount(1);
  await at.tap('Clear');
  await at.openCustomer('Aaa');
  await expect(async () => {
    await at
      .shown('entries')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(at.text('The oldest')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});
  await expect
    .poll(() => page.getByTestId(/^(entry|customer)$/).count())
    .toBeLessThan(100);

  const fetched: string[] = [];
  page.on('request', request => fetched.push(new URL(request.url()).pathname));
  await owner.call('PATCH', `/entries/${oldest.id}`, {
    note: 'Changed elsewhere',
  });
  await expect(at.text('Changed elsewhere')).toBeVisible();
  await expect(at.shown('balance')).toHaveText('KD 307.000');
  expect(fetched).not.toContain('/accounts');
  expect(
    fetched.filter(path => path.endsWith('/entries')).length,
  ).toBeLessThanOrEqual(3);
});
