import {expect, test, wordsIn} from '../harness';
import {chooseList, MESSY_LIST} from '../harness/lists';
import {ownerAt} from '../harness/ownerSteps';

async function atImport({world, open}, language = 'en') {
  const owner = await world.owner();
  const page = await open(owner, {language});
  const [at, t] = [ownerAt(page, language), wordsIn(language)];
  await at.tap(t('owner.import.offer'));
  const book = async () => (await owner.call('GET', '/accounts')).items;
  const paste = async text => {
    await page.getByRole('button', {name: t('owner.import.paste')}).click();
    await at.field(t('owner.import.paste')).fill(text);
    await at.tap(t('owner.import.readPasted'));
  };
  return {owner, page, at, t, book, paste};
}

test('a messy Arabic file comes in with one fix, and home shows its total', async ({
  world,
  open,
}) => {
  const {page, at, t, book} = await atImport({world, open}, 'ar');
  await chooseList(page, t, MESSY_LIST);
  await expect(at.shown('import-problem')).toContainText('أبو فهد');
  await expect(at.shown('import-owed')).toContainText('٧٫٧٥٠');
  await at.tap(t('owner.import.fix'));
  await at.field(t('owner.import.fields.phone')).fill('٦٠٠٠٠٠٠٤');
  await at.tap(t('common.save'));
  await expect(at.shown('import-owed')).toContainText('١٬١٠٧٫٧٥٠');
  expect(await book()).toEqual([]);

  await at.tap(t('owner.import.add', {count: 4}));
  await at.tap(t('owner.import.seeCustomers'));
  await expect(at.shown('owed')).toContainText('١٬١٠٧٫٧٥٠');
  await expect(at.shown('customer')).toHaveCount(4);
  expect(await book()).toContainEqual(
    expect.objectContaining({
      name: 'أبو فهد',
      phone: '+96560000004',
      pastDue: '1100.000',
    }),
  );
});

test('pasted rows are asked about once, and the import can be undone', async ({
  world,
  open,
}) => {
  const {page, at, book, paste} = await atImport({world, open});
  await paste('Salem 60000001 12,500\nMona 3,250');
  await at.tap('These are right');
  await page.getByRole('button', {name: /^KD\s12\.500/}).click();
  await expect(at.shown('import-owed')).toHaveText('KD 15.750');
  await at.tap('Add 2 customers');
  await at.tap('Undo this import');
  await at.tap('Remove them');
  await expect(at.text('The import was undone')).toBeVisible();
  expect(await book()).toEqual([]);
  await at.tap('See my customers');
  await expect(at.button('Import a list')).toBeVisible();
});

test('a lost reply ends in the truth, and the same list again adds nobody', async ({
  world,
  open,
}) => {
  const {page, at, t, book} = await atImport({world, open});
  await chooseList(page, t, MESSY_LIST);
  await at.tap('Skip');
  await page.route('**/imports', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await at.tap('Add 3 customers');
  await expect(at.text('3 customers added')).toBeVisible();
  await at.tap('See my customers');

  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Import customers'}).click();
  await expect(at.button('Undo this import')).toBeVisible();
  await chooseList(page, t, MESSY_LIST);
  await at.tap('Skip');
  await expect(at.shown('import-existing')).toHaveCount(3);
  await expect(at.button('Nobody new to add')).toBeDisabled();
  expect(await book()).toHaveLength(3);
});

test('a PDF is refused with what to do, and the template is taken back in', async ({
  world,
  open,
}) => {
  const {page, at, t} = await atImport({world, open});
  await chooseList(page, t, '%PDF-1.7', 'book.pdf');
  await expect(at.text(/Save it as XLSX or CSV/)).toBeVisible();
  const saved = page.waitForEvent('download');
  await at.tap(t('settings.locale.ar'));
  const chunks = await (await (await saved).createReadStream()).toArray();
  await chooseList(page, t, Buffer.concat(chunks), 'customers.xlsx');
  await expect(at.text(/There are no customers in that list/)).toBeVisible();
});
