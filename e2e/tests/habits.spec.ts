import type {Locator, Page} from '@playwright/test';
import {expect, test, wordsIn} from '../harness';
import {pickerOn} from '../harness/mapSteps';
import {ownerAt, receipt} from '../harness/ownerSteps';
import {owingByCard} from '../harness/paySteps';
import {storeScreens} from '../harness/storeScreens';

// What people do in a browser without thinking: double taps, Back, Forward and reload.

const t = wordsIn('en');

/** The second half lands once the first has put `next` on the screen. */
async function doubleTap(page: Page, button: Locator, next: Locator) {
  await button.click({position: {x: 20, y: 20}});
  await next.waitFor();
  await page.mouse.down({clickCount: 2});
  await page.mouse.up({clickCount: 2});
}

async function atLedger(world, open) {
  const owner = await world.owner();
  const account = await owner.addByHand();
  const entry = await owner.record(account, 'charge', '5');
  const page: Page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled Demo');
  return {owner, entry: entry.entry, page, at};
}

test('the second half of a double tap presses nothing on what the first opened', async ({
  world,
  open,
}) => {
  const {page, at} = await atLedger(world, open);
  await doubleTap(page, at.button('Charge'), at.field('Amount'));
  await expect(at.field('Amount')).toBeFocused();
  await at.field('Amount').fill('500');
  await doubleTap(page, at.button('Save'), at.button('Charge anyway'));
  await at.tap('Cancel');
  await at.field('Amount').fill('1');
  await doubleTap(page, at.button('Save'), at.shown('balance'));
  await at.tap('Settings');

  const {customer} = await owingByCard(world, '40');
  const phone = await open(customer);
  const theirs = ownerAt(phone);
  await phone.getByTestId('shop-name').click();
  await doubleTap(phone, theirs.button('Pay'), theirs.button(t('pay.toCard')));
  await phone.getByRole('radio', {name: 'Other amount'}).click();
  const {items} = await customer.call('GET', '/me/accounts');
  expect(items[0].openPayment).toBeNull();
});

test('Back during a question leaves the form working, and reload asks first', async ({
  world,
  open,
}) => {
  const {page, at} = await atLedger(world, open);
  await at.fillEntry('charge', '500');
  await at.tap('Save');
  await at.button('Charge anyway').waitFor();
  await page.goBack();
  await at.tap('Keep editing');

  const asked = page.waitForEvent('dialog');
  const reloading = page.evaluate(() => location.reload());
  await (await asked).dismiss();
  await reloading;
  await at.field('Amount').fill('7');
  await at.tap('Save');
  await expect(at.shown('balance')).toHaveText('KD 12.000');
});

test('a question goes with its screen, and with its session', async ({
  world,
  open,
}) => {
  const {owner, page, at} = await atLedger(world, open);
  await at.shown('entry').click();
  await at.tap('Delete');
  await page.goBack();
  await expect(at.shown('balance')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await at.tap('Settings');
  await at.tap('Archive customer');
  await owner.call('DELETE', '/me');
  await page.getByLabel('E-mail address').waitFor();
  await expect(page.getByText('Khaled Demo')).toHaveCount(0);
  await expect(page.getByText(/Your data has been deleted/)).toBeVisible();
});

test('editing a note never brings back an earlier amount', async ({
  world,
  open,
}) => {
  const {owner, entry, page, at} = await atLedger(world, open);
  await at.shown('entry').click();
  await at.tap('Edit');
  await at.field('Amount').fill('6');
  await at.tap('Save');
  await at.text('Earlier values').waitFor();
  await page.goForward();
  await expect(at.field('Amount')).toHaveValue('6.000');

  await owner.call('PATCH', `/entries/${entry.id}`, {amount: '8'});
  await at.field('Note').fill('Bread');
  await at.tap('Save');
  await expect(at.shown('entry-detail')).toContainText('Bread');
  await expect(at.shown('entry-detail')).toContainText('KD 8.000');

  await at.tap('Edit');
  await at.tap('Save');
  await expect(at.shown('entry-detail')).toContainText('KD 8.000');
});

test('Back in the pin picker asks before losing the new pin', async ({
  world,
  open,
}) => {
  const page = await open(await world.owner());
  const picker = pickerOn(page);
  await picker.open();
  await picker.enter('29.338, 48.076');
  await page.goBack();
  await picker.button('common.leave.cancel').click();
  expect(await picker.point()).toEqual({lat: 29.338, lng: 48.076});
});

test('a ledger’s notes and photos leave a device once they are no longer its user’s to see', async ({
  world,
  open,
}) => {
  const [owner, sara] = [await world.owner(), await world.customer()];
  const photo = new FormData();
  photo.append('file', new Blob([await receipt()]), 'receipt.jpg');
  const {key} = await owner.call('POST', '/media', photo);
  await owner.record(await owner.link(sara), 'charge', '5', {
    note: 'Cough syrup',
    photoKey: key,
  });
  const traces = (page: Page) =>
    expect.poll(async () => {
      const kept = await storeScreens(page, t).deviceStorage();
      return ['Cough syrup', 'data:image'].filter(text => kept.includes(text));
    });

  const phone = await open(sara);
  await phone.getByTestId('shop-name').click();
  await traces(phone).toHaveLength(2);
  await ownerAt(phone).tap('More');
  await ownerAt(phone).tap('Not my shop');
  await ownerAt(phone).tap(t('settings.leave.confirm'));
  await traces(phone).toEqual([]);

  // The till is closed while a second customer deletes their data. It saw their photo in History alone.
  const mona = await world.customer({displayName: 'Mona Demo'});
  const other = await world.owner();
  const upload = await other.call('POST', '/media', photo);
  await other.record(await other.link(mona), 'charge', '5', {
    note: 'Cough syrup',
    photoKey: upload.key,
  });
  const till = await open(other);
  const at = ownerAt(till);
  await at.tap('History');
  await at.shown('entry').waitFor();
  await traces(till).toHaveLength(2);
  await till.goto('about:blank');
  await mona.call('DELETE', '/me');
  await till.goto(`${world.url}/app/`);
  await traces(till).toEqual([]);
});
