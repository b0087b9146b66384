import {expect, test} from '../harness';
import {shopRow, sixShops, TALL} from '../harness/shopLists';

const openShop = (page, name) =>
  shopRow(page, name).getByRole('button').first().click();
const back = page =>
  page.getByRole('button', {name: 'Back', exact: true}).click();

test('the detail has the figures, a live read-only ledger and the score explained', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer, TALL);
  await openShop(page, 'Al Noor Grocery');

  const figures = {
    balance: 'KD 20.500',
    limit: 'KD 60.000',
    available: 'KD 39.500',
    'past-due': 'KD 12.500',
    'next-due': '10 March',
  };
  for (const [figure, text] of Object.entries(figures))
    await expect(page.getByTestId(figure)).toHaveText(text);
  await expect(page.getByTestId('entry')).toHaveText([
    /Milk, eggs, bread/,
    /Rice and oil/,
  ]);
  await expect(
    page.getByRole('button', {name: 'Pay', exact: true}),
  ).toBeVisible();
  const score = page.getByTestId('score-explained');
  await expect(score).toContainText(
    'It is 54 and falls 2 points a day, because a payment has been overdue since 10 February.',
  );
  await expect(score).toContainText(
    'Pay KD 12.500 today and it is back to 100 on 15 March. For that, also pay KD 8.000 by 10 March.',
  );

  await grocery.enter('payment', '20.5');
  await expect(page.getByTestId('entry')).toHaveCount(3);
  await expect(score).toContainText(
    'rises 5 points a day.It is back to 100 on 15 March.',
  );
  await expect(
    page.getByRole('button', {name: 'Pay', exact: true}),
  ).toBeHidden();
});

test('a long ledger loads as it is scrolled', async ({world, open}) => {
  const {customer, grocery} = await sixShops(world);
  for (let n = 0; n < 55; n++) await grocery.enter('charge', '0.1');
  const page = await open(customer);
  await openShop(page, 'Al Noor Grocery');
  await expect(async () => {
    await page.getByTestId('entries').evaluate(list => list.scrollBy(0, 1000));
    await expect(page.getByText('Rice and oil')).toBeVisible({timeout: 100});
  }).toPass({intervals: [50]});
});

test("the map is downloaded only once the shop's card is asked for", async ({
  world,
  open,
}) => {
  const page = await open((await sixShops(world)).customer, TALL);
  const mapFiles = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(file => file.name)
        .filter(name => /maplibre|\/map\//i.test(name)),
    );
  await openShop(page, 'Al Noor Grocery');
  await expect(page.getByTestId('entry')).toHaveCount(2);
  expect(await mapFiles()).toEqual([]);

  await page.getByRole('button', {name: 'Hours, map and contact'}).click();
  await expect(page.getByTestId('shop-card')).toContainText(
    'Salem Al Mubarak St',
  );
  await expect.poll(mapFiles).not.toEqual([]);
});

test('a shop is marked with what changed, until it is looked at on any device', async ({
  world,
  open,
}) => {
  const {customer, grocery, bakery, pharmacy} = await sixShops(world);
  const page = await open(customer, TALL);
  const marks = page
    .getByTestId('shop')
    .getByText(/^(New entry|Entry changed|New limit)$/);
  await expect(page.getByTestId('shop')).toHaveCount(6);
  await expect(marks).toHaveCount(0);

  await grocery.enter('charge', '1.75');
  const {entry} = await bakery.enter('charge', '2');
  await bakery.call('PATCH', `/entries/${entry.id}`, {amount: '3'});
  await pharmacy.call('PATCH', `/accounts/${pharmacy.account.id}`, {
    creditLimit: '150',
  });
  await expect(marks).toHaveText(['New entry', 'Entry changed', 'New limit']);
  await expect(shopRow(page, 'Al Noor Grocery')).toContainText(
    'Today: Charge KD 1.750',
  );

  await openShop(page, 'Sanabel Bakery');
  await expect(
    page.getByText('Since you last looked: new entry, entry changed'),
  ).toBeVisible();
  await back(page);
  await expect(marks).toHaveText(['New entry', 'New limit']);
  const other = await open(customer, TALL);
  await expect(
    other
      .getByTestId('shop')
      .getByText(/^(New entry|Entry changed|New limit)$/),
  ).toHaveText(['New entry', 'New limit']);
});

test('"Not my shop" asks, shows a failure, and leaves the shop its ledger', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer);
  const answer = async name => {
    await page.getByRole('button', {name: 'Not my shop'}).click();
    await page.getByRole('dialog').getByRole('button', {name}).click();
  };
  await openShop(page, 'Al Noor Grocery');
  await answer('Cancel');
  await page.route('**/link', route => route.abort(), {times: 1});
  await answer('Remove');
  await expect(page.getByRole('alert')).toBeVisible();

  await answer('Remove');
  await expect(page.getByTestId('total-KWD')).toBeVisible();
  await expect(page.getByTestId('total-KWD')).toContainText('KD 35.950');
  await expect(shopRow(page, 'Al Noor Grocery')).toHaveCount(0);
  expect(
    await grocery.call('GET', `/accounts/${grocery.account.id}`),
  ).toMatchObject({customerUserId: null, balance: '20.500'});
});

test('a ledger that the shop unlinks goes from the screen', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer);
  await openShop(page, 'Al Noor Grocery');
  await expect(page.getByTestId('entry')).toHaveCount(2);

  await grocery.call('DELETE', `/accounts/${grocery.account.id}/link`);
  await expect(
    page.getByText('This shop is no longer on your list.'),
  ).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveCount(0);
  await page.getByRole('button', {name: 'Back to my shops'}).click();
  await expect(page.getByTestId('summary')).toBeVisible();
});
