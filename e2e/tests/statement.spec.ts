import {expect, test} from '../harness';
import {ownerAt, receipt} from '../harness/ownerSteps';
import {bothAtLedger, linkedPair} from '../harness/statements';

const STRUCK = ['text-decoration-line', 'line-through'] as const;

test('both sides read the same statement, with six entries on the first screen', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  await pair.enter('charge', '40', {kind: 'opening', day: '2027-01-15'});
  for (const [type, amount, more] of [
    ['charge', '12.5', {note: 'Rice and oil'}],
    ['payment', '2', {kind: 'return'}],
    ['payment', '10', {method: 'bank'}],
    ['payment', '0.5', {kind: 'write_off'}],
    ['payment', '45', {}],
  ]) {
    await pair.enter(type, amount, more);
    await world.passDays(1);
  }
  const {shop, buyer} = await bothAtLedger(pair, open);
  for (const side of [shop, buyer]) {
    await expect(side.shown('entry')).toHaveText([
      /^9Payment in cash.*−45\.000In credit 5\.000$/,
      /^8Write-off.*−0\.500Balance 40\.000$/,
      /^7Payment by bank.*−10\.000Balance 40\.500$/,
      /^6Return.*−2\.000Balance 50\.500$/,
      /^5Rice and oilCharge.*\+12\.500Balance 52\.500$/,
      /^15Old debtrecorded 5\sMarch.*\+40\.000Balance 40\.000$/,
    ]);
    await expect(side.shown('entry').last()).toBeInViewport({ratio: 1});
  }
  await expect(shop.shown('written-off')).toHaveText('KD 0.500');
});

test('deleted and reversed entries are struck through, and lead to what replaced them', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  const wrong = await pair.enter('charge', '50', {note: 'Sugar'});
  await world.passDays(3);
  await pair.reverse(wrong, {amount: '5', note: 'Sugar, 5 kg'});
  const deleted = await pair.enter('payment', '1');
  await pair.owner.call('DELETE', `/entries/${deleted.id}`);

  const {shop, buyer} = await bothAtLedger(pair, open);
  for (const side of [shop, buyer]) {
    await expect(side.shown('entry')).toHaveText([
      /Deleted−1\.000$/,
      /Reversal of a charge.*−50\.000Balance 5\.000$/,
      /Sugar, 5 kg.*\+5\.000Balance 55\.000$/,
      /Sugar.*Corrected\+50\.000Balance 50\.000$/,
    ]);
    await expect(side.shown('entry-amount').first()).toHaveCSS(...STRUCK);
    await expect(side.shown('entry-amount').last()).toHaveCSS(...STRUCK);
    await side.shown('entry').last().click();
    await side
      .shown('linked-entry')
      .filter({hasText: /Replaced by.*5\.000/})
      .waitFor();
    await expect(
      side.page.getByRole('button', {
        name: /^(Edit|Delete|Correct|Question this)$/,
      }),
    ).toHaveCount(0);
    await side.text('Replaced by').click();
    await expect(side.shown('entry-detail')).toContainText(
      /5\.000.*Sugar, 5 kg.*Replaces.*50\.000/,
    );
  }
});

test('offline, pending entries and deletions have their balances, and an entry’s page its customer', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  await pair.enter('charge', '80');
  await pair.enter('payment', '10');
  const page = await open(pair.owner);
  const at = ownerAt(page);
  await at.openCustomer('Sara');
  await expect(at.shown('entry')).toHaveCount(2);
  await page.context().setOffline(true);
  await at.record('charge', '5');
  await expect(at.shown('balance-after')).toHaveText([
    'Balance 75.000',
    'Balance 70.000',
    'Balance 80.000',
  ]);

  await at.shown('entry').last().click();
  await expect(at.shown('entry-detail')).toContainText('Sara Demo');
  await at.tap('Delete');
  await at.button('Delete').last().click();
  const after = ['In credit 5.000', 'In credit 10.000'];
  await expect(at.shown('balance-after')).toHaveText(after);
  await page.context().setOffline(false);
  await expect(at.text('Pending')).toHaveCount(0);
  await expect(at.shown('balance-after')).toHaveText(after);
});

test('earlier values hold a replaced photo, on both sides', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  const form = new FormData();
  form.set('file', new Blob([await receipt()]), 'receipt.jpg');
  const {key} = await pair.owner.call('POST', '/media', form);
  const entry = await pair.enter('charge', '6', {photoKey: key});
  await pair.owner.call('PATCH', `/entries/${entry.id}`, {amount: '7'});
  await pair.owner.call('PATCH', `/entries/${entry.id}`, {photoKey: null});
  const {shop, buyer} = await bothAtLedger(pair, open);
  for (const side of [shop, buyer]) {
    await side.shown('entry').click();
    await expect(side.shown('earlier')).toContainText(/7\.000.*6\.000/);
    await expect(side.shown('earlier').locator('img')).toHaveCount(1);
  }
});

test('either side shares the same receipt, and a write-off has none', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  await pair.enter('charge', '30');
  const {id} = await pair.enter('payment', '12.25', {method: 'bank'});
  await pair.enter('payment', '1', {kind: 'write_off'});
  const text = [
    'Payment receipt',
    'Shop: Al Noor Grocery',
    'Customer: Sara Demo',
    'Amount: KD 12.250',
    'Date: 5 March 2027',
    'Paid by: Bank transfer',
    `Reference: ${id.slice(-8, -4).toUpperCase()}-${id.slice(-4).toUpperCase()}`,
    'Balance after: KD 17.750',
  ].join('\n');
  const plain = shared =>
    shared.replace(/[\u2066-\u2069]/g, '').replaceAll('\u00a0', ' ');
  const {shop, buyer} = await bothAtLedger(pair, open);

  await shop.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await shop.shown('entry').nth(1).click();
  await shop.tap('Share receipt');
  await shop.text('Receipt copied').waitFor();
  expect(
    plain(await shop.page.evaluate(() => navigator.clipboard.readText())),
  ).toBe(text);

  await buyer.page.evaluate(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async data => (window.shared = data.text),
    }),
  );
  await buyer.shown('entry').nth(1).click();
  await expect(buyer.shown('receipt')).toContainText(
    /Al Noor.*Sara.*Bank transfer.*17\.750/,
  );
  await buyer.tap('Share receipt');
  expect(plain(await buyer.page.evaluate(() => window.shared))).toBe(text);
  await buyer.back();
  await buyer.shown('entry').first().click();
  await expect(buyer.shown('entry-detail')).toContainText('Write-off');
  await expect(buyer.shown('receipt')).toHaveCount(0);
});
