import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';
import {smallBook} from '../harness/smallBook';

async function atHome({world, open}, options = {}) {
  const book = await smallBook(world);
  const page = await open(book.owner, {
    viewport: {width: 390, height: 844},
    ...options,
  });
  const at = ownerAt(page);
  return {
    ...book,
    page,
    at,
    names: at.shown('customer-name'),
    search: page.getByLabel('Search by name'),
    choose: name => page.getByRole('radio', {name}).click(),
  };
}

for (const language of ['en', 'ar']) {
  test(`eight customers fit a phone, and Add covers none of them (${language})`, async ({
    world,
    open,
  }) => {
    const {at} = await atHome({world, open}, {language});
    await expect(at.shown('customer').nth(7)).toBeInViewport({ratio: 1});
    const add = await at
      .button(language === 'en' ? 'Add customer' : 'إضافة زبون')
      .boundingBox();
    const list = await at.shown('customer').first().boundingBox();
    expect(add.y + add.height).toBeLessThan(list.y);
  });
}

test('home leads with the shop’s figures, and filters and orders its customers', async ({
  world,
  open,
}) => {
  const {page, at, names, choose} = await atHome({world, open});
  await expect(
    page.getByRole('heading', {name: 'Al Noor Grocery'}),
  ).toBeVisible();
  await expect(at.shown('owed')).toHaveText('KD 1,328.250');
  await expect(at.shown('summary')).toContainText('1,293.250');
  await expect(at.shown('today-given')).toHaveText('6.000');
  await expect(at.shown('today-collected')).toHaveText('20.000');
  await expect(names.first()).toHaveText('Khaled Demo');
  await expect(at.shown('customer').nth(1)).toContainText(
    'Overdue 42.500 since 10 Mar',
  );

  const order = async name => {
    await page.getByRole('button', {name: /^Sort by/}).click();
    await page.getByRole('dialog').getByRole('radio', {name}).click();
  };
  await choose('Due soon');
  await expect(names).toHaveText(['فاطمة التجريبية']);
  await choose('Archived');
  await expect(names).toHaveText(['Old Demo']);
  await choose('Overdue');
  await order('Largest debt');
  await expect(names).toHaveText(['Raju Demo', 'محمد التجريبي']);
  await order('Longest overdue');
  await expect(names).toHaveText(['محمد التجريبي', 'Raju Demo']);
  await choose('Owing');
  await order('Name');
  await expect(names).toHaveText([
    /Abu/,
    /Khaled/,
    /Noor/,
    /Old/,
    /Raju/,
    /فاطمة/,
    /محمد/,
  ]);
  await page.reload();
  await expect(names.first()).toHaveText('Abu Yousef');
});

test('a search finds a spelling, a phone or a note, and offers to add whom it does not find', async ({
  world,
  open,
}) => {
  const {at, names, search} = await atHome({world, open});
  for (const [query, found] of [
    ['mohamed', 'محمد التجريبي'],
    ['خالد', 'Khaled Demo'],
    ['٠٠١١', 'Abu Yousef'],
    ['40', 'محمد التجريبي'],
    ['old', 'Old Demo'],
  ]) {
    await search.fill(query);
    await expect(names).toHaveText([found]);
  }
  await search.fill('abu yusuf');
  await expect(at.shown('customer')).toHaveText([
    /Flat 12/,
    /\+965 500 ?0 ?0011/,
  ]);
  await search.fill('Hessa');
  await at.tap('Add “\u2068Hessa\u2069”');
  await expect(at.field('Name')).toHaveValue('Hessa');
  await at.tap('Save');
  await expect(at.shown('standing')).toBeVisible();
  await at.back();
  await expect(search).toHaveValue('');
  await expect(names.first()).toHaveText('Hessa');
});

test('an entry from "+" clears the search, and counts once in the summary though its reply is lost', async ({
  world,
  open,
}) => {
  const {page, at, names, search, owner} = await atHome({world, open});
  await page.route('**/entries', route =>
    route.fetch().then(() => route.abort()),
  );
  await search.fill('zaid');
  await expect(names).toHaveCount(1);
  await at.shown('quick-entry').click();
  await at.field('Amount').fill('4');
  await at.tap('Save');
  await expect(search).toHaveValue('');
  await expect
    .poll(async () => (await owner.call('GET', '/history')).items[0].amount)
    .toBe('4.000');

  async function expectOnce() {
    await expect(names.first()).toHaveText('Zaid Demo');
    await expect(at.shown('owed')).toHaveText('KD 1,332.250');
    await expect(at.shown('today-given')).toHaveText('10.000');
  }
  await page.reload();
  await expect(at.shown('customer').first()).toContainText('Pending');
  await expectOnce();
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.reload();
  await expect(at.shown('customer').first()).not.toContainText('Pending');
  await expectOnce();
});

test('an entry on its way is named in the summary, and moves no row', async ({
  world,
  open,
}) => {
  const {page, at} = await atHome({world, open});
  await page.route('**/entries', () => {});
  const second = at.shown('quick-entry').nth(1);
  const place = await second.boundingBox();
  await at.shown('quick-entry').first().click();
  await at.field('Amount').fill('4');
  await at.tap('Save');
  await expect(at.shown('summary')).toContainText('Includes 1 pending entry.');
  expect(await at.shown('customer').first().innerText()).not.toContain(
    'Pending',
  );
  expect(await second.boundingBox()).toEqual(place);
  await expect(at.text('Review')).toBeVisible();
  await expect(at.shown('customer').first()).toContainText('Pending');
});
