import {expect, signIn, test} from '../harness';
import {addByHand} from '../harness/addByHand';
import {ownerAt} from '../harness/ownerSteps';
import {ledgersSaved} from '../harness/savedBook';

async function atLedger({world, open}, options?) {
  const owner = await world.owner();
  const account = await owner.addByHand();
  await owner.record(account, 'charge', '40');
  await owner.record(await owner.addByHand({name: 'Mona Demo'}), 'charge', '7');
  const page = await open(owner, options);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  await at.shown('entry').waitFor();
  /** Oldest first, after the opening 40. */
  const posted = async () =>
    (await owner.call('GET', `/accounts/${account.id}/entries`)).items
      .reverse()
      .slice(1);
  const amounts = async () => (await posted()).map(entry => entry.amount);
  return {owner, account, page, at, posted, amounts};
}

test('acceptance 9: an offline payment is pending, then syncs once', async ({
  world,
  open,
}) => {
  const {page, at, amounts} = await atLedger({world, open});
  await page.context().setOffline(true);
  await at.record('payment', '10');
  await expect(at.shown('entry').first()).toContainText('Pending');
  await at.openOutbox();
  await expect(at.text('Tries:')).toBeVisible();
  await expect(at.button('Edit')).toBeVisible();
  await at.back();
  await expect(at.text('Includes 1 pending entry.')).toBeVisible();
  expect(await amounts()).toEqual([]);
  await page.context().setOffline(false);
  await expect(at.text(/pending/i)).toHaveCount(0);
  await expect(at.shown('entry')).toHaveCount(2);
  await expect(at.shown('balance')).toHaveText('KD 30.000');
  expect(await amounts()).toEqual(['10.000']);
});

test('with no server, after restarts, the owner searches, reads and records with a photo', async ({
  world,
  open,
}) => {
  const {page, at, posted} = await atLedger(
    {world, open},
    {serviceWorkers: 'allow'},
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await ledgersSaved(page, 2);
  await world.stop();
  await page.reload();
  await page.getByLabel('Search by name').fill('mona');
  await at.openCustomer('Mona');
  await expect(at.shown('balance')).toHaveText('KD 7.000');
  await expect(at.shown('entry')).toContainText('7.000');
  await at.back();
  await at.tap('Clear');
  await at.openCustomer('Khaled');
  await expect(at.shown('entry')).toContainText('40.000');
  await at.record('charge', '55', {photo: true});

  await page.reload();
  await expect(at.shown('customer').first()).toContainText(/95\.000.*Pending/);
  await at.openCustomer('Khaled');
  await at.fillEntry('charge', '6');
  await at.tap('Save');
  await at.tap('Charge anyway');
  await at.openOutbox();
  await world.start();
  await page.reload();
  await expect.poll(posted).toMatchObject([
    {amount: '55.000', photoKey: expect.any(String)},
    {amount: '6.000', overLimit: true},
  ]);
  await expect(at.shown('customer').first()).toContainText('101.000');
});

test('after a lost reply and a restart, no screen counts the entry twice', async ({
  world,
  open,
}) => {
  const {page, at, amounts} = await atLedger({world, open});
  await page.route(`${world.url}/entries`, route =>
    route
      .fetch()
      .then(() => route.abort())
      .catch(() => {}),
  );
  await at.record('charge', '5');
  await expect.poll(amounts).toEqual(['5.000']);
  const fetched = page.waitForResponse(/book\/parts/);
  await page.reload();
  await fetched;
  await at.openCustomer('Khaled');
  await expect(at.shown('entry')).toHaveText([
    /^(?!.*Pending).*5\.000/,
    /40\.000/,
  ]);
  await expect(at.shown('balance')).toHaveText('KD 45.000');
  await at.openOutbox();
  await expect(at.text('may have reached the server')).toBeVisible();
  await expect(at.button('Discard').or(at.button('Edit'))).toHaveCount(0);
  await page.unrouteAll();
  await expect(at.text('Everything has been sent.')).toBeVisible();
  expect(await amounts()).toEqual(['5.000']);
});

test('refused entries are parked, not counted, and fixed, edited or discarded', async ({
  world,
  open,
}) => {
  const {page, at, owner, account, amounts} = await atLedger({world, open});
  await page.context().setOffline(true);
  for (const amount of ['11', '12', '13']) await at.record('charge', amount);
  await at.record('payment', '1');
  await owner.call('PATCH', `/accounts/${account.id}`, {creditLimit: '45'});
  await page.context().setOffline(false);
  await expect(
    at.text(/^3 entries were refused\. They are not counted/),
  ).toBeVisible();
  await expect(at.shown('balance')).toHaveText('KD 39.000');
  await at.openOutbox();
  const press = (amount, name) =>
    at
      .shown('unsent')
      .filter({hasText: amount})
      .getByRole('button', {name})
      .click();
  await press('11.000', 'Discard');
  await page.getByRole('dialog').getByRole('button', {name: 'Discard'}).click();
  await press('12.000', 'Edit');
  await at.field('Amount').fill('2');
  await at.tap('Save');
  await press('13.000', 'Charge anyway');
  await expect(at.text('Everything has been sent.')).toBeVisible();
  expect(await amounts()).toEqual(['2.000', '13.000', '1.000']);
});

test('a charge to a customer archived meanwhile goes once they are restored', async ({
  world,
  open,
}) => {
  const {page, at, owner, account, amounts} = await atLedger({world, open});
  await at.fillEntry('charge', '3');
  await page.context().setOffline(true);
  // Half a minute before the charge, well clear of the error in the app’s idea of the time.
  const now = world.now();
  world.setTime(now - 30_000);
  await owner.call('PATCH', `/accounts/${account.id}`, {status: 'archived'});
  world.setTime(now + 30_000);
  await at.tap('Save');
  await page.context().setOffline(false);
  await at.text('1 entry was refused').click();
  await at.tap('Restore customer');
  await expect.poll(amounts).toEqual(['3.000']);
});

test('two tabs lose none of each other’s entries, and one sends what a closed one left', async ({
  world,
  open,
}) => {
  const {page, at, amounts} = await atLedger({world, open});
  const second = await page.context().newPage();
  await second.goto(page.url());
  const there = ownerAt(second);
  await there.openCustomer('Khaled');
  await page.context().route(`${world.url}/entries`, route => route.abort());
  await at.fillEntry('charge', '1');
  await there.fillEntry('charge', '2');
  await Promise.all([at.tap('Save'), there.tap('Save')]);
  for (const tab of [at, there])
    await expect(tab.shown('balance')).toHaveText('KD 43.000');
  await page.close();
  await second.context().unrouteAll();
  await expect(there.text(/pending/i)).toHaveCount(0, {timeout: 40_000});
  await expect(there.shown('balance')).toHaveText('KD 43.000');
  expect((await amounts()).sort()).toEqual(['1.000', '2.000']);
});

test('saving does not wait for a request that hangs', async ({world, open}) => {
  const {page, at} = await atLedger({world, open});
  let hanging = 0;
  await page.route(`${world.url}/entries`, () => void hanging++);
  await at.record('charge', '1');
  await expect.poll(() => hanging).toBe(1);
  await at.record('charge', '2');
  await expect(at.shown('balance')).toHaveText('KD 43.000');
  expect(hanging).toBe(1);
});

test('when the device cannot store an entry, it says so and keeps the form', async ({
  world,
  open,
}) => {
  const {page, at, amounts} = await atLedger({world, open});
  await at.fillEntry('charge', '8', {note: 'Sugar'});
  const mend = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await at.tap('Save');
  await expect(page.getByRole('alert')).toContainText(
    'could not store the entry',
  );
  await expect(at.field('Note')).toHaveValue('Sugar');
  expect(await amounts()).toEqual([]);
  await mend.evaluate(run => run());
  await at.tap('Save');
  await expect.poll(amounts).toEqual(['8.000']);
});

test('two queued, then someone else signs in: nothing is sent or shown until the first returns', async ({
  world,
  open,
}) => {
  const {page, at, owner, amounts} = await atLedger({world, open});
  const someoneElse = await world.owner();
  async function signOut() {
    await page.getByRole('tab', {name: 'Settings'}).click();
    await page.getByRole('button', {name: 'Sign out'}).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Sign out'})
      .click();
    await page.getByRole('button', {name: 'Send'}).waitFor();
  }
  await page.route(`${world.url}/entries`, route => route.abort());
  await at.record('charge', '1');
  await at.record('payment', '2');
  await at.back();
  await signOut();
  await page.unrouteAll();
  const sent: string[] = [];
  page.on('request', request => sent.push(new URL(request.url()).pathname));
  await signIn(page, world, someoneElse.email);
  await expect(at.text('No customers yet.')).toBeVisible();
  await expect(at.text(/pending/i)).toHaveCount(0);
  await signOut();
  expect(sent).not.toContain('/entries');
  await signIn(page, world, owner.email);
  await expect.poll(amounts).toEqual(['1.000', '2.000']);
});

test('a clock that has gone back asks for the date', async ({world, open}) => {
  const {page, at, posted} = await atLedger(
    {world, open},
    {serviceWorkers: 'allow'},
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.clock.setSystemTime('2001-01-01');
  await at.fillEntry('payment', '5');
  await at.tap('Save');
  await expect(at.text('What is the date today?')).toBeVisible();
  await page.getByRole('checkbox', {name: '7 March 2027', exact: true}).click();
  await at.tap('Continue');
  await world.passDays(4);
  await page.context().setOffline(false);
  await expect.poll(posted).toMatchObject([{day: '2027-03-07'}]);
});

test('a customer added on two devices is offered the existing ledger, and their entries follow', async ({
  world,
  open,
}) => {
  const {page, at, owner} = await atLedger({world, open});
  await at.back();
  await page.context().setOffline(true);
  await addByHand(page, {name: 'Salem Demo', phone: '50000007', opening: '12'});
  await at.record('charge', '3');
  const there = await owner.addByHand({name: 'salem demo', phone: '50000007'});
  await owner.record(there, 'charge', '1');
  await page.context().setOffline(false);
  await at.text('A new customer was not added').click();
  await at.tap('Use the existing ledger');
  await expect(at.text('Everything has been sent.')).toBeVisible();
  await at.back();
  await expect(at.shown('customer').filter({hasText: 'Salem'})).toHaveText([
    /16\.000/,
  ]);
  expect((await owner.call('GET', `/accounts/${there.id}`)).balance).toBe(
    '16.000',
  );
});

test('a shop of 200 works a day offline, and ends with the server’s figures', async ({
  world,
  open,
}) => {
  test.slow();
  const owner = await world.owner();
  for (let number = 100; number < 300; number++)
    await owner.record(
      await owner.addByHand({name: `Demo ${number}`}),
      'charge',
      '10',
    );
  const page = await open(owner, {serviceWorkers: 'allow'});
  const at = ownerAt(page);
  const find = async (name: string) => {
    await page.getByLabel('Search by name').fill(name);
    await at.openCustomer(name);
  };
  await expect(at.shown('owed')).toHaveText('KD 2,000.000');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await ledgersSaved(page, 200);
  await world.stop();
  await page.reload();

  for (const [name, type, amount] of [
    ['Demo 100', 'charge', '2.5'],
    ['Demo 299', 'payment', '4'],
  ]) {
    await find(name);
    await expect(at.shown('entry')).toContainText('10.000');
    await at.record(type, amount);
    await at.back();
  }
  await at.shown('quick-entry').first().click();
  await at.field('Amount').fill('9');
  await at.tap('Save');
  await at.tap('Undo');
  await addByHand(page, {name: 'Hessa Demo', opening: '20'});
  await at.record('charge', '1.25');
  await page.reload();
  await find('Hessa');
  await expect(at.shown('entry')).toHaveCount(2);
  await at.record('payment', '5');
  await at.back();

  const figures = async () => {
    await expect(at.shown('owed')).toHaveText('KD 2,014.750');
    await expect(at.shown('today-given')).toHaveText('2,003.750');
    await expect(at.shown('today-collected')).toHaveText('9.000');
  };
  await page.reload();
  await figures();
  await world.start();
  await page.reload();
  await figures();
  await expect(at.text(/pending/i)).toHaveCount(0);
  await figures();
  const first = await owner.call('GET', '/accounts?limit=200');
  const rest = await owner.call('GET', `/accounts?cursor=${first.nextCursor}`);
  const balances = [...first.items, ...rest.items].map(each => each.balance);
  expect(balances).toHaveLength(201);
  expect(balances.filter(balance => balance !== '10.000').sort()).toEqual([
    '12.500',
    '16.250',
    '6.000',
  ]);
});

test('Save waits for a transaction that waits for the disk', async ({
  world,
  open,
}) => {
  const {page, at} = await atLedger({world, open});
  await page.context().setOffline(true);
  const completed = await page.evaluateHandle(() => {
    const seen: string[] = [];
    const {transaction} = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      const made = transaction.apply(this, args);
      made.addEventListener('complete', () =>
        seen.push(`${this.name} ${made.durability}`),
      );
      return made;
    };
    return seen;
  });
  await at.record('charge', '1', {photo: true});
  expect(await completed.jsonValue()).toEqual(
    expect.arrayContaining(['unsent strict', 'credit-book-photos strict']),
  );
  await page.context().setOffline(false);
  await expect.poll(() => completed.jsonValue()).toContain('cache strict');
});
