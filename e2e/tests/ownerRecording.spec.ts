import {expect, test} from '../harness';
import {atLedger} from '../harness/ownerSteps';

test('acceptance 2: a charge with a photo shows in the figures and in History', async ({
  world,
  open,
}) => {
  const {page, at} = await atLedger({world, open});
  await at.record('charge', '30', {photo: true});
  await expect(at.shown('balance')).toHaveText('KD 30.000');
  await expect(at.shown('available')).toHaveText('KD 70.000');
  await at.back();
  await at.tap('History');
  const row = at.shown('entry').filter({hasText: 'Khaled Demo'});
  await expect(row.locator('img')).toHaveAttribute('src', /^data:image/);
  await row.click();
  await at.tap('Enlarge the photo');
  await at.tap('Zoom in');
  const photo = at.shown('zoomed-photo');
  await expect(photo).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(200, 400, {steps: 10});
  await page.mouse.up();
  await expect(photo).toHaveCSS('transform', /^matrix\(2, 0, 0, 2, [1-9]/);
});

test('acceptance 3: a charge over the limit asks, and is marked', async ({
  world,
  open,
}) => {
  const {at, entries} = await atLedger({world, open}, '90');
  await at.fillEntry('charge', '20');
  await at.tap('Save');
  await expect(at.text('Over the credit limit')).toBeVisible();
  await at.tap('Cancel');
  await expect(at.field('Amount')).toHaveValue('20');
  await at.tap('Save');
  await at.tap('Charge anyway');
  await expect(at.shown('balance')).toHaveText('KD 110.000');
  await expect(at.shown('available')).toHaveText('KD 0.000');
  await expect
    .poll(entries)
    .toMatchObject([{overLimit: true}, {overLimit: false}]);
  await expect(at.shown('entry').first()).toContainText('Over limit');
});

test('Save tapped twice, or Enter, makes one entry', async ({world, open}) => {
  const {page, at, entries} = await atLedger({world, open});
  await at.tap('Charge');
  await expect(at.field('Amount')).toBeFocused();
  await page.keyboard.type('١٢٫٥');
  await at.button('Save').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });
  await expect(at.shown('balance')).toHaveText('KD 12.500');
  await at.fillEntry('payment', '1,250');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('thousands or decimals');
  await at.field('Amount').fill('16');
  await page.keyboard.press('Enter');
  await expect(at.text(/they will be KD\s3\.500 in credit/)).toBeVisible();
  await page.getByRole('button', {name: /^Record KD\s16/}).click();
  await expect(at.shown('standing')).toContainText('In credit');
  await expect
    .poll(entries)
    .toMatchObject([{amount: '16.000'}, {amount: '12.500'}]);
});
