import {expect, test, wordsIn} from '../harness';
import {openShop, shopRow, sixShops, TALL} from '../harness/shopLists';

test('the detail has the figures, a live read-only ledger and the score explained', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer, TALL);
  await openShop(page, 'Al Noor Grocery');

  await expect(page.getByTestId('balance')).toHaveText('KD 20.500');
  for (const figure of [
    'KD 12.500 overdue since 10 February',
    'KD 8.000 due in 5 days, 10 March',
    'KD 39.500 available of 60.000',
  ])
    await expect(page.getByTestId('standing')).toContainText(figure);
  await expect(page.getByText('Open until 11 pm')).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveText([
    /Milk, eggs, bread/,
    /Rice and oil/,
  ]);
  await expect(
    page.getByRole('button', {name: 'Pay', exact: true}),
  ).toBeVisible();
  await page.getByTestId('score').click();
  const score = page.getByRole('dialog');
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
  await score.getByRole('button', {name: 'Close'}).click();
  await expect(page.getByTestId('balance')).toHaveText('Settled');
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

for (const language of ['en', 'ar'])
  test(`a small phone shows entries at once, and the overdue amount once (${language})`, async ({
    world,
    open,
  }) => {
    const t = wordsIn(language);
    const {customer, grocery} = await sixShops(world);
    await grocery.enter('charge', '1');
    const page = await open(customer, {language});
    await page.getByTestId('shop-name').first().click();
    for (const shown of [
      page.getByTestId('news'),
      page.getByRole('button', {name: t('store.card.call'), exact: true}),
      page.getByRole('button', {name: t('store.card.directions')}),
      page.getByTestId('entry').first(),
    ])
      await expect(shown).toBeInViewport({ratio: 1});
    await expect(
      page.getByTestId('standing').getByText(/12\.500|١٢٫٥٠٠/),
    ).toHaveCount(1);
    await expect(page.getByText(t('settings.leave.open.action'))).toBeHidden();
  });

test('"Not my shop" asks, shows a failure, and leaves the shop its ledger', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer);
  const answer = async name => {
    await page.getByRole('button', {name: 'More'}).click();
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
