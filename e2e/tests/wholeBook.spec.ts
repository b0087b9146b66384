import {DAY_MS} from '@credit-book/core';
import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';
import {ledgersSaved, readCacheOf} from '../harness/savedBook';

const nameOf = n => `Customer ${String(n).padStart(3, '0')}`;

/** Each customer owes 10, and the owner's device has been left to save the book. */
async function savedShop({world, open}, size: number) {
  const owner = await world.owner();
  const accounts = await Promise.all(
    Array.from({length: size}, async (_, n) => {
      const account = await owner.addByHand({name: nameOf(n)});
      await owner.record(account, 'charge', '10', {note: `Rice ${n}`});
      return account;
    }),
  );
  const page = await open(owner, {serviceWorkers: 'allow'});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await ledgersSaved(page, size);
  const at = ownerAt(page);
  const search = name => page.getByLabel('Name, phone or note').fill(name);
  const openLedger = async name => {
    await search(name);
    await at.openCustomer(name);
    await at.shown('balance').waitFor();
  };
  return {owner, accounts, page, at, search, openLedger};
}

test('a shop of 200 works a day offline, new customers included, and ends with the server’s figures', async ({
  world,
  open,
}) => {
  test.slow();
  const {owner, accounts, page, at, search, openLedger} = await savedShop(
    {world, open},
    200,
  );
  async function expectHome(owed, given, collected) {
    await expect(at.shown('owed')).toHaveText(`KD ${owed}`);
    await expect(at.shown('today-given')).toHaveText(given);
    await expect(at.shown('today-collected')).toHaveText(collected);
  }
  async function quickCharge(name, keys) {
    await search(name);
    await expect(at.shown('customer').first()).toContainText(name);
    await at.shown('quick-entry').first().click();
    await at.key(keys);
    await at.tap('Save');
    await expect(page.getByLabel('Name, phone or note')).toHaveValue('');
  }
  async function add(name, opening?) {
    await search(name);
    await page
      .getByRole('button', {name: new RegExp(`^Add “.?${name}`)})
      .click();
    if (opening) await at.field('Opening balance').fill(opening);
    await at.tap('Save');
    await at.shown('balance').waitFor();
  }

  // The next morning there is no connection.
  await page.context().setOffline(true);
  await world.passDays(1);
  await page.clock.install({time: Date.now() + DAY_MS});
  await page.reload();
  await expectHome('2,000.000', '0.000', '0.000');

  for (const n of [3, 48, 111, 199, 48]) await quickCharge(nameOf(n), '2');
  await openLedger(nameOf(150));
  await expect(at.shown('entry')).toHaveText([/Rice 150/]);
  await at.record('payment', '10');
  await at.back();
  await add('Huda Demo', '12.5');
  await at.record('payment', '2.5');
  await at.back();

  await page.reload();
  await add('Yousef Demo');
  await at.record('charge', '0.750');
  await at.back();
  await quickCharge('Huda Demo', '3');
  await openLedger(nameOf(48));
  await expect(at.shown('entry')).toHaveText([/Pending/, /Pending/, /Rice 48/]);
  await expect(at.shown('balance')).toHaveText('KD 14.000');
  await at.back();
  await search('');
  await expectHome('2,013.750', '13.750', '12.500');

  // Another phone has been working too.
  await owner.record(accounts[48], 'payment', '1');
  await owner.record(accounts[77], 'charge', '5', {note: 'Oil'});
  await page.context().setOffline(false);
  await expect(at.text(/pending|waiting/i)).toHaveCount(0);
  await expectHome('2,017.750', '18.750', '13.500');

  const first = await owner.call('GET', '/accounts?limit=200');
  const rest = await owner.call('GET', `/accounts?cursor=${first.nextCursor}`);
  const onServer = [...first.items, ...rest.items];
  const balances = list =>
    Object.fromEntries(list.map(({name, balance}) => [name, balance]));
  expect(balances(onServer)).toEqual({
    ...Object.fromEntries(accounts.map(({name}) => [name, '10.000'])),
    [nameOf(3)]: '12.000',
    [nameOf(48)]: '13.000',
    [nameOf(77)]: '15.000',
    [nameOf(111)]: '12.000',
    [nameOf(150)]: '0.000',
    [nameOf(199)]: '12.000',
    'Huda Demo': '13.000',
    'Yousef Demo': '0.750',
  });
  expect(onServer).toHaveLength(202);
  await ledgersSaved(page, 202);
  const onDevice = Object.entries(await readCacheOf(page))
    .filter(([name]) => name.includes('-customer/'))
    .map(([, value]) => JSON.parse(value));
  expect(balances(onDevice)).toEqual(balances(onServer));

  await page.context().setOffline(true);
  await page.reload();
  await openLedger(nameOf(77));
  await expect(at.shown('entry')).toHaveText([/Oil/, /Rice 77/]);
});

test('a launch asks only for what changed, and an unchanged ledger is as recent as that launch', async ({
  world,
  open,
}) => {
  const {owner, accounts, page, at, openLedger} = await savedShop(
    {world, open},
    60,
  );
  const asked = [];
  page.on('request', request => {
    const url = decodeURIComponent(request.url().slice(world.url.length));
    if (/^\/(book|accounts)/.test(url)) asked.push(url);
  });
  await page.goto('about:blank');
  await owner.record(accounts[7], 'payment', '4', {note: 'On another phone'});
  await page.goto(`${world.url}/app/`);
  const ledgers = () => asked.filter(url => !url.startsWith('/book/parts'));
  await expect.poll(ledgers).toEqual([`/book/ledgers?ids=${accounts[7].id}`]);
  await ledgersSaved(page, 60);

  await page.goto('about:blank');
  await world.passDays(2);
  await page.clock.install({time: world.now()});
  asked.length = 0;
  const compared = page.waitForResponse(
    reply => reply.url().includes('/book/parts') && reply.ok(),
  );
  await page.goto(`${world.url}/app/`);
  await compared;
  await page.waitForTimeout(1500);
  expect([...new Set(asked)]).toEqual(['/book/parts?prefixes=']);

  await world.stop();
  await page.reload();
  await openLedger(nameOf(7));
  await expect(at.shown('entry')).toHaveText([/On another phone/, /Rice 7/]);
  await expect(at.text(/Entries as of Today/)).toBeVisible();
});

test('a payment sent at the next launch is in its ledger when offline again', async ({
  world,
  open,
}) => {
  const {owner, accounts, page, at, openLedger} = await savedShop(
    {world, open},
    2,
  );
  await world.stop();
  await openLedger(nameOf(1));
  await at.record('payment', '4', {note: 'Cash at dusk'});
  await page.goto('about:blank');

  // The payment is all that gets through.
  await page
    .context()
    .route(/\/(book|accounts|history)\b/, route => route.abort());
  await world.start();
  const sent = page.waitForResponse(`${world.url}/entries`);
  await page.goto(`${world.url}/app/`);
  await sent;
  await at.shown('customer').first().waitFor();
  await expect(at.text(/pending|waiting/i)).toHaveCount(0);
  expect((await owner.call('GET', `/accounts/${accounts[1].id}`)).balance).toBe(
    '6.000',
  );

  await world.stop();
  await page.reload();
  await openLedger(nameOf(1));
  await expect(at.shown('entry')).toHaveText([/Cash at dusk/, /Rice 1/]);
  await expect(at.shown('balance')).toHaveText('KD 6.000');
});

test('what the server erases leaves the device, opened or not, and a sign-out leaves nothing', async ({
  world,
  open,
}) => {
  const {owner, page} = await savedShop({world, open}, 1);
  const customer = await world.customer({displayName: 'Leaving Demo'});
  await owner.record(await owner.link(customer), 'charge', '3', {
    note: 'Insulin',
  });
  const mistake = await owner.addByHand({name: 'Mistake Demo'});
  const saved = async () => JSON.stringify(await readCacheOf(page));
  await expect.poll(saved).toContain('Insulin');
  await ledgersSaved(page, 3);

  await page.goto('about:blank');
  await customer.call('DELETE', '/me');
  await owner.call('DELETE', `/accounts/${mistake.id}`);
  await page.goto(`${world.url}/app/`);
  await expect
    .poll(saved)
    .not.toMatch(new RegExp(`Insulin|Leaving|${mistake.id}`));
  await ledgersSaved(page, 2);

  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect.poll(() => readCacheOf(page)).toEqual({});
});
