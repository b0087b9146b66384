import {expect, test} from '../harness';
import {goBack, openShop, shopRow, sixShops, TALL} from '../harness/shopLists';

const marks = page => page.getByTestId('shop-news');
const changes = page => page.getByTestId('change');
const markedRows = (page, mark) =>
  page.getByTestId('entry').filter({has: page.getByText(mark, {exact: true})});
const newsAt = async (customer, {account}) =>
  (await customer.call('GET', '/me/accounts')).items.find(
    ({id}) => id === account.id,
  ).news;

test('each row says what really changed, until it is looked at on any device', async ({
  world,
  open,
}) => {
  const {customer, grocery, border, bakery, pharmacy, laundry} =
    await sixShops(world);
  const page = await open(customer, TALL);
  await expect(page.getByTestId('shop')).toHaveCount(6);
  await expect(marks(page)).toHaveCount(0);

  for (const amount of ['1', '2', '3']) await grocery.enter('charge', amount);
  const {entry} = await border.enter('charge', '4');
  await border.call('DELETE', `/entries/${entry.id}`);
  await bakery.enter('charge', '2');
  await bakery.enter('payment', '0.5');
  await pharmacy.call('PATCH', `/accounts/${pharmacy.account.id}`, {
    dueDay: 25,
  });
  await laundry.call('PATCH', `/accounts/${laundry.account.id}`, {
    creditLimit: '150',
  });
  const others = [
    'Charge of BD 4.000 added, then removed',
    '2 changes: KD 1.500 more to pay',
    'Due day moved from 20 to 25',
    'New limit KD 150.000, was 100.000',
  ];
  await expect(marks(page)).toHaveText([
    '3 new charges, KD 6.000 in all',
    ...others,
  ]);

  await openShop(page, 'Al Noor Grocery');
  await expect(changes(page)).toHaveText(['3 new charges, KD 6.000 in all']);
  await expect(markedRows(page, 'New')).toHaveCount(3);
  await expect(page.getByTestId('entry')).toHaveCount(5);
  await expect.poll(() => newsAt(customer, grocery)).toEqual([]);

  // What arrives while the page is open joins what it already says.
  await grocery.enter('charge', '4');
  await expect(changes(page)).toHaveText(['4 new charges, KD 10.000 in all']);
  await goBack(page);
  await expect(marks(page)).toHaveText(others);
  await expect(marks(await open(customer, TALL))).toHaveText(others);
});

test('a late-synced charge, an edit and a removal are named, not the newest entry', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const edited = await grocery.enter('charge', '7');
  const removed = await grocery.enter('payment', '5');
  const {account} = await grocery.enter('charge', '0.25');
  await customer.call('POST', `/accounts/${account.id}/seen`, {
    revision: account.revision,
  });
  await grocery.enter('charge', '3', {occurredAt: '2027-03-04T18:00:00+03:00'});
  await grocery.call('PATCH', `/entries/${edited.entry.id}`, {amount: '9'});
  await grocery.call('DELETE', `/entries/${removed.entry.id}`);

  const page = await open(customer, TALL);
  await openShop(page, 'Al Noor Grocery');
  await expect(changes(page)).toHaveText([
    'Charge changed from 7.000 to KD 9.000',
    'Payment of KD 5.000 removed',
    'New charge of KD 3.000 (Yesterday)',
  ]);
  await expect(page.getByTestId('news')).toContainText(
    '3 changes: KD 10.000 more to pay',
  );
  await expect(markedRows(page, 'New')).toContainText(['3.000']);
  await expect(markedRows(page, 'Changed')).toContainText(['9.000']);
});

test('a customer in credit is not told of more or less to pay', async ({
  world,
  open,
}) => {
  const {customer, laundry, bakery} = await sixShops(world);
  await laundry.enter('charge', '3');
  await laundry.enter('payment', '1');
  await bakery.enter('charge', '1');
  await bakery.enter('payment', '10');
  const page = await open(customer, TALL);
  await expect(marks(shopRow(page, 'Yasmin Laundry'))).toHaveText(
    '2 changes: KD 2.000 in the shop’s favour',
  );
  await expect(marks(shopRow(page, 'Sanabel Bakery'))).toHaveText(
    '2 changes: KD 9.000 in your favour',
  );
});

test('the mark stays until the entries have loaded, and through a lost reply', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer);
  await openShop(page, 'Al Noor Grocery');
  await expect(page.getByTestId('entry')).toHaveCount(2);
  await goBack(page);

  await page.route('**/entries*', route => route.abort());
  await grocery.enter('charge', '1');
  const mark = marks(shopRow(page, 'Al Noor Grocery'));
  await expect(mark).toBeVisible();
  await openShop(page, 'Al Noor Grocery');
  await expect(page.getByText(/Could not refresh\. Entries/)).toBeVisible();
  await goBack(page);
  expect(await newsAt(customer, grocery)).toEqual(['entry']);
  await expect(mark).toBeVisible();

  await page.unrouteAll();
  await page.route('**/seen', route => route.fetch().then(() => route.abort()));
  await openShop(page, 'Al Noor Grocery');
  await expect(markedRows(page, 'New')).toHaveCount(1);
  await expect.poll(() => newsAt(customer, grocery)).toEqual([]);
  await expect(changes(page)).toHaveText(['New charge of KD 1.000']);
  await goBack(page);
  await expect(mark).toBeHidden();
});
