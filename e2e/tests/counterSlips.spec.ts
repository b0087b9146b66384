import {expect, test} from '../harness';
import {atLedger, ownerAt} from '../harness/ownerSteps';

for (const [balance, overLimit] of [
  ['28', false],
  ['100', true],
])
  test(`1+250 on a debt of ${balance}, with a limit of 100, is offered as 1.250`, async ({
    world,
    open,
  }) => {
    const {page, at, entries} = await atLedger({world, open}, balance);
    await at.tap('Charge');
    await at.key('1+250');
    await at.tap('Save');
    const first = page.getByRole('dialog').getByRole('button').first();
    await expect(first).toHaveText(/KD\s1\.250/);
    await first.click();
    await expect
      .poll(entries)
      .toMatchObject([{amount: '1.250', overLimit}, {}]);
  });

test('a double tap on Save, or on Undo, counts once', async ({world, open}) => {
  const {at, entries} = await atLedger({world, open}, '28');
  await at.back();
  await at.shown('quick-entry').click();
  await at.key('5');
  await at.button('Save').dblclick();
  await expect.poll(entries).toMatchObject([{amount: '5.000'}, {}]);
  await at.button('Undo').dblclick();
  await expect.poll(entries).toMatchObject([{amount: '28.000'}]);
});

test('Full counts what is still waiting on the device', async ({
  world,
  open,
}) => {
  const {page, at, entries} = await atLedger({world, open}, '28');
  await page.context().setOffline(true);
  await at.record('charge', '1.125');
  await at.tap('Payment');
  await page.getByRole('button', {name: /^Full/}).click();
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await page.context().setOffline(false);
  await expect.poll(entries).toMatchObject([{amount: '29.125'}, {}, {}]);
});

test('namesakes are told apart wherever the owner chooses one', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  for (const privateNote of ['Flat 3', 'Flat 12'])
    await owner.addByHand({name: 'Abu Yousef', privateNote});
  await owner.record(await owner.addByHand(), 'payment', '4', {kind: 'return'});
  const page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  await at.shown('entry').click();
  await at.tap('Correct');
  await expect(at.text(/^Was: Return/)).toBeVisible();
  await at.shown('whose').click();
  await at.choose('Flat 12');
  await at.tap('Save');
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await at.back();

  await at.tap('Add customer');
  await at.choose('By hand');
  await at.field('Name').fill('abu yousef');
  await at.tap('Save');
  const asked = page.getByRole('dialog');
  await expect(asked).toContainText(/Flat 3/);
  await expect(asked).toContainText(/Flat 12\s+In credit KD\s4\.000/);
  const notes = await asked.getByText(/^Flat/).allInnerTexts();
  await at.button('Yes, open their ledger').last().click();
  await expect(at.shown('private-note')).toHaveText(notes[1].split('\n')[0]);
});

test('offline, an entry that another device edited is corrected from its new amount', async ({
  world,
  open,
}) => {
  const {owner, page, at, entries} = await atLedger({world, open}, '28');
  const loaded = page.waitForResponse(/\/entries\/[\w-]{36}/);
  await at.shown('entry').click();
  await loaded;
  await at.back();
  const [{id}] = await entries();
  await owner.call('PATCH', `/entries/${id}`, {amount: '40'});
  await expect(at.shown('entry')).toContainText('+40.000');
  await page.context().setOffline(true);
  await at.shown('entry').click();
  await expect(at.shown('entry-detail')).toContainText('40.000', {
    timeout: 3000,
  });
  await at.tap('Correct');
  await at.key('4');
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 4.000');
});
