import {expect, test} from '../harness';
import {
  manyShops,
  shopOf,
  shopRow,
  sixShops,
  TALL,
  withoutMarks,
} from '../harness/shopLists';

const names = page => page.getByTestId('shop-name');
const headings = page => page.getByTestId('shop-group');

test('six shops in two currencies have the right totals and order', async ({
  world,
  open,
}) => {
  const page = await open((await sixShops(world)).customer, TALL);

  await expect(page.getByTestId('total-KWD')).toHaveText(
    /^KD\s56\.450\s*12\.500 overdue$/,
  );
  await expect(page.getByTestId('total-BHD')).toHaveText(
    /^BD\s9\.250\s*9\.250 overdue$/,
  );
  await expect(headings(page)).toHaveText([
    'Overdue',
    'Due today',
    'Upcoming',
    'In credit',
    'Settled',
  ]);
  await expect(names(page)).toHaveText([
    'Al Noor Grocery',
    'Dhow Cold Store',
    'Sanabel Bakery',
    'Al Shifa Pharmacy',
    'Yasmin Laundry',
    'Qalam Stationery',
  ]);
  await expect(shopRow(page, 'Yasmin Laundry')).toContainText('In credit');
  await expect(
    shopRow(page, 'Yasmin Laundry').getByTestId('shop-balance'),
  ).toHaveText('KD 3.500');
  await expect(page.getByRole('button', {name: /^Pay: /})).toHaveCount(1);
});

test('a small phone shows how much, whom first and by when without scrolling', async ({
  world,
  open,
}) => {
  const page = await open((await sixShops(world)).customer);
  for (const answer of [
    page.getByTestId('total-BHD'),
    page.getByRole('button', {
      name: /^Pay first: .Al Noor Grocery., KD\s12\.500 overdue since 10\sFebruary$/,
    }),
    page.getByRole('button', {
      name: /^Next: .Sanabel Bakery., KD\s4\.750 due today, 5\sMarch$/,
    }),
    page.getByTestId('due-strip'),
    names(page).first(),
  ]) {
    await expect(answer).toBeInViewport({ratio: 1});
  }
});

test('a screen reader hears a row as one sentence, and reaches its actions', async ({
  world,
  open,
}) => {
  const {customer} = await sixShops(world);
  const heard = async (language, name) => {
    const row = shopRow(await open(customer, {language}), name);
    await row.waitFor();
    await expect(
      row.locator('button button, [role=button] [role=button]'),
    ).toHaveCount(0);
    return (
      await row
        .getByRole('button')
        .evaluateAll(all => all.map(button => button.ariaLabel))
    ).map(withoutMarks);
  };
  expect(await heard('en', 'Al Noor Grocery')).toEqual([
    'Al Noor Grocery, you owe KD 20.500, KD 12.500 overdue since 10 February, KD 8.000 due in 5 days, 10 March, KD 39.500 available of 60.000, 21 February: Charge KD 8.000, Grocery, Salmiya, Open until 11 pm',
    'Call: Al Noor Grocery',
    'Directions: Al Noor Grocery',
    'Pay: Al Noor Grocery',
  ]);
  expect((await heard('ar', 'بقالة النور'))[0]).toMatch(
    /^بقالة النور، عليك ٢٠٫٥٠٠ د\.ك، ١٢٫٥٠٠ د\.ك متأخرة منذ ١٠ فبراير، ٨٫٠٠٠ د\.ك تستحق بعد ٥ أيام، ١٠ مارس، [^a-z0-9]+$/,
  );
});

test('a mark on the strip leads to its shop, or asks which', async ({
  world,
  open,
}) => {
  const {customer, laundry} = await sixShops(world);
  await laundry.enter('charge', '5');
  const page = await open(customer);
  const marks = page.getByTestId('due-strip').getByRole('button');
  await expect(marks).toHaveCount(3);

  await marks.last().click();
  await expect(page.getByTestId('balance')).toHaveText('KD 31.200');
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(marks.nth(1)).toHaveAccessibleName(
    '2 shops, KD 9.500 due in 5 days, 10 March',
  );
  await marks.nth(1).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Yasmin Laundry/})
    .click();
  await expect(page.getByTestId('balance')).toHaveText('KD 1.500');
});

test('a list of more than a handful is searched by either name and sorted', async ({
  world,
  open,
}) => {
  const {customer, pharmacy, laundry} = await sixShops(world);
  const page = await open(customer, TALL);
  const search = page.getByLabel('Search shops');
  const sortBy = async name => {
    await page.getByRole('button', {name: /^Sort by/}).click();
    await page.getByRole('radio', {name}).click();
  };

  await sortBy('Amount');
  await expect(headings(page)).toHaveText(['Kuwaiti dinar', 'Bahraini dinar']);
  await expect(page.getByTestId('shop-balance')).toHaveText([
    'KD 31.200',
    'KD 20.500',
    'KD 4.750',
    'KD 0.000',
    'KD 3.500',
    'BD 9.250',
  ]);
  await sortBy('Name');
  await expect(names(page)).toHaveText([
    /^Al Noor/,
    /^Al Shifa/,
    /^Dhow/,
    /^Qalam/,
    /^Sanabel/,
    /^Yasmin/,
  ]);

  await search.pressSequentially('صيدليه');
  await expect(names(page)).toHaveText(['Al Shifa Pharmacy']);
  await pharmacy.enter('charge', '1');
  await expect(page.getByTestId('shop-balance')).toHaveText('KD 32.200');
  await expect(search).toBeFocused();
  await search.fill('zzz');
  await expect(page.getByText(/No shop matches/)).toBeVisible();

  // Without its search box, a list must not stay filtered.
  await laundry.call('DELETE', `/accounts/${laundry.account.id}/link`);
  await expect(search).toBeHidden();
  await expect(names(page)).toHaveCount(5);
});

test('an empty list says how to start, and a newly linked shop shows at once', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  const page = await open(customer);
  await expect(
    page.getByText('Show your QR to a shop to start.'),
  ).toBeVisible();

  for (const listed of [false, true]) {
    if (listed) {
      await shopOf(world, customer);
      await expect(page.getByTestId('shop-balance')).toHaveText('KD 0.000');
    }
    for (const name of ['My QR', 'Nearby']) {
      await page.getByRole('button', {name, exact: true}).click();
      await expect(page.getByRole('tab', {name})).toHaveAttribute(
        'aria-selected',
        'true',
      );
      await page.getByRole('tab', {name: 'My shops'}).click();
    }
  }
  await expect(page.getByTestId('summary')).toContainText('Nothing to pay');
});

test('a row leads to Pay, and shows a payment in progress', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer);
  await customer.call('POST', '/payments', {
    accountId: grocery.account.id,
    amount: '5',
  });
  await expect(shopRow(page, 'Al Noor Grocery')).toContainText(
    'Card payment of KD 5.000 in progress',
  );
  await page.getByRole('button', {name: /^Pay: /}).click();
  await expect(page.getByRole('radio', {name: /Overdue amount/})).toContainText(
    '12.500',
  );
});

test('a closed shop comes last and leaves the totals', async ({
  world,
  open,
}) => {
  const {customer, grocery} = await sixShops(world);
  const page = await open(customer, TALL);
  await expect(names(page).first()).toHaveText('Al Noor Grocery');
  await grocery.call('DELETE', '/me');

  await expect(names(page).last()).toHaveText('Closed shop');
  await expect(page.getByTestId('total-KWD')).toHaveText(
    /^KD\s35\.950\s*Nothing overdue$/,
  );
  // Its one button opens the ledger: there is nobody to call or pay.
  await shopRow(page, 'Closed shop').getByRole('button').click();
  await expect(
    page.getByText(/By its last figures, you owe KD\s20\.500/),
  ).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveCount(2);
});

test('two hundred shops come in one reply, and few are drawn at a time', async ({
  world,
  open,
}) => {
  const customer = await manyShops(world, 200);
  const page = await open(customer);
  const asked = [];
  page.on('request', request => asked.push(request.url()));
  await page.reload();

  await expect(page.getByTestId('total-KWD')).toContainText('KD 16,000.000');
  await expect(page.getByTestId('total-BHD')).toContainText('BD 4,100.000');
  await expect(async () => {
    await page.getByTestId('shops').evaluate(list => list.scrollBy(0, 1200));
    await expect(
      page.getByTestId('shop-name').getByText('Shop 10', {exact: true}),
    ).toBeVisible({timeout: 100});
  }).toPass({intervals: [50]});
  expect(await page.getByTestId('shop').count()).toBeLessThan(50);
  expect(asked.filter(url => /cursor=|\/accounts\/./.test(url))).toEqual([]);
});
