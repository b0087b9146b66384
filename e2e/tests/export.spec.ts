import {readFile} from 'node:fs/promises';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from '../harness';

const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).last().click();
const choose = (page, name) => page.getByRole('radio', {name}).click();

async function exported(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export'),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

async function atSettings(world, open) {
  const owner = await world.owner();
  const account = await owner.addByHand({name: 'أبو سالم'});
  await owner.record(account, 'charge', '42.5', {note: 'Rice'});
  const page = await open(owner);
  await page.getByRole('tab', {name: 'Settings'}).click();
  return {owner, account, page};
}

test('customers and a period’s entries are downloaded', async ({
  world,
  open,
}) => {
  const {page} = await atSettings(world, open);
  await page.getByRole('button', {name: 'Export the book'}).click();
  const customers = await exported(page);
  expect(customers.name).toMatch(/^customers_[\d-]{10}\.xlsx$/);
  expect((await readSheet(customers.bytes))[1]).toEqual(
    expect.arrayContaining(['أبو سالم', 42.5]),
  );
  await expect(page.getByText(customers.name)).toBeVisible();

  await choose(page, 'Entries');
  await choose(page, 'CSV');
  await choose(page, 'This month');
  expect((await exported(page)).bytes.toString()).toContain(
    '42.500,,42.500,KWD,Rice',
  );
  await choose(page, 'Last month');
  expect((await exported(page)).bytes.toString()).not.toContain('Rice');
});

test('a refusal, a portal’s page or no connection gives no file, and says why', async ({
  world,
  open,
}) => {
  const {page} = await atSettings(world, open);
  await page.getByRole('button', {name: 'Export the book'}).click();
  const downloads = [];
  page.on('download', download => downloads.push(download));
  for (const [answer, words] of [
    [
      route => route.fulfill({status: 413, json: {}}),
      /up to 20,?000 customers/,
    ],
    [
      route => route.fulfill({contentType: 'text/html', body: 'Log in'}),
      /connect/i,
    ],
    [route => route.abort(), /connect/i],
  ]) {
    await page.route('**/export?*', answer, {times: 1});
    await Promise.all([
      page.waitForRequest('**/export?*'),
      press(page, 'Export'),
    ]);
    await expect(page.getByRole('alert')).toContainText(words);
  }
  expect(downloads).toEqual([]);
  await exported(page);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an owner is offered the export before deleting their data, in either role', async ({
  world,
  open,
}) => {
  const {page} = await atSettings(world, open);
  await page.getByRole('button', {name: /Switch to/}).click();
  await expect(page.getByRole('tab', {name: 'My shops'})).toBeVisible();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(
    page.getByRole('button', {name: 'Export the book'}),
  ).toBeHidden();
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await press(page, 'Export the book first');
  await choose(page, 'CSV');
  expect((await exported(page)).bytes.toString()).toContain('أبو سالم');
});
