import {readFileSync} from 'node:fs';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

const tab = (page, name) => page.getByRole('tab', {name});
const button = (page, name) => page.getByRole('button', {name, exact: true});

const onDevice = async page =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

async function downloadedQr(page, action) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, action).click(),
  ]);
  const picture = sharp(readFileSync(await download.path()));
  expect((await picture.metadata()).format).toBe('png');
  const {data, info} = await picture
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('acceptance 11: switching to Arabic mirrors the layout and translates every label', async ({
  world,
  open,
}) => {
  const page = await open(await world.customer({displayName: 'سارة'}));
  const left = async name => (await tab(page, name).boundingBox()).x;
  await tab(page, 'Settings').click();
  expect(await left('My shops')).toBeLessThan(await left('Settings'));

  await page.getByRole('radio', {name: 'العربية'}).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await left('محلاتي')).toBeGreaterThan(await left('الإعدادات'));
  const spoken = await page.locator('body').ariaSnapshot();
  const words = spoken.replace(
    /^\s*- \w+|\[.*?\]|\/url: .*|\S+@example.com|English/gm,
    '',
  );
  expect(words.match(/[a-z]+/gi)).toBeNull();

  await page.reload();
  await expect(tab(page, 'محلاتي')).toBeVisible();
});

test('English runs left to right on an Arabic phone', async ({world, open}) => {
  const page = await open(await world.customer(), {language: 'ar'});
  await tab(page, 'الإعدادات').click();
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
});

test('a session outlives its access token and a server restart', async ({
  world,
  open,
}) => {
  const sara = await world.customer();
  const page = await open(sara);
  await world.stop();
  await world.start();
  await world.passDays(3);
  await tab(page, 'Settings').click();
  await page.getByRole('button', {name: 'Sara Demo'}).click();
  await page.getByLabel('Your name').fill('Sara Renamed');
  await page.getByLabel('Phone (optional)').fill('٠٠٩٦٥ ٥٠٠٠ ٠٠٠٢');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', {name: 'Sara Renamed'})).toBeVisible();
  expect(await sara.call('GET', '/me')).toMatchObject({phone: '+96550000002'});
});

test('the browser’s Back button goes back a screen, and asks before losing typed text', async ({
  world,
  open,
}) => {
  const page = await open(await world.customer());
  await tab(page, 'Settings').click();
  await page.getByRole('button', {name: 'Sara Demo'}).click();
  await page.getByLabel('Your name').fill('Sa');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Your name')).toHaveValue('Sa');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('button', {name: 'Sara Demo'})).toBeVisible();
});

test('signing out in one tab signs the other out', async ({world, open}) => {
  const page = await open(await world.customer());
  const other = await page.context().newPage();
  await other.goto(page.url());
  await tab(other, 'Settings').click();
  await other.getByRole('button', {name: 'Sign out'}).click();
  await other
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('the role switch leads to store set-up the first time, and straight across after that', async ({
  world,
  open,
}) => {
  const newcomer = await open(await world.customer());
  await tab(newcomer, 'Settings').click();
  await newcomer.getByRole('button', {name: 'Switch to my shop'}).click();
  await expect(newcomer.getByRole('textbox').first()).toBeVisible();
  await expect(tab(newcomer, 'Settings')).toBeHidden();

  const page = await open(await world.owner());
  for (const [action, home] of [
    ['Switch to customer', 'My shops'],
    ['Switch to my shop', 'Customers'],
  ]) {
    await tab(page, 'Settings').click();
    await page.getByRole('button', {name: action}).click();
    await expect(tab(page, home)).toBeVisible();
  }
});

test('a saved or shared QR scans as the token, until it is reset', async ({
  world,
  open,
}) => {
  const [owner, sara] = [await world.owner(), await world.customer()];
  const page = await open(sara, {colorScheme: 'dark'});
  await tab(page, 'My QR').click();
  await page
    .getByRole('img', {name: 'Your QR code'})
    .locator('svg path')
    .waitFor();
  expect(await downloadedQr(page, 'Save to gallery')).toBe(sara.user.qrToken);
  expect(await downloadedQr(page, 'Share')).toBe(sara.user.qrToken);

  await button(page, 'Reset my code').click();
  await button(page, 'Reset').click();
  await page.getByText('You have a new code.').waitFor();
  expect(await downloadedQr(page, 'Share')).toBe(
    (await sara.call('GET', '/me')).qrToken,
  );
  await expect(owner.link(sara)).rejects.toThrow('code_not_recognised');
});

test('deleting one’s data warns of balances, keeps the shop’s amounts and clears the device', async ({
  world,
  open,
}) => {
  const [owner, sara] = [await world.owner(), await world.customer()];
  const account = await owner.link(sara);
  await owner.record(account, 'charge', '12.5');
  const page = await open(sara);
  await tab(page, 'Settings').click();
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await expect(
    page.getByText('You owe KD 12.500', {exact: true}),
  ).toBeVisible();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete for good').click();
  await page.getByLabel('E-mail address').waitFor();

  expect(await owner.call('GET', `/accounts/${account.id}`)).toMatchObject({
    name: 'Deleted customer',
    balance: '12.500',
  });
  await expect
    .poll(() => onDevice(page))
    .not.toMatch(new RegExp(`Sara|Noor|${sara.email}|${sara.user.id}`));
});

test('a deletion whose reply is lost still clears unsent entries from the device', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.addByHand();
  const page = await open(owner);
  const steps = ownerAt(page);
  await page.route('**/entries', route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await steps.openCustomer('Khaled Demo');
  await steps.record('charge', '3', {note: 'Private note'});
  await steps.back();

  await tab(page, 'Settings').click();
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await page.getByText('1 entry has not been sent and will be lost.').waitFor();
  await page.route('**/me', async route => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    const response = await route.fetch();
    await (response.ok() ? route.abort() : route.fulfill({response}));
  });
  await button(page, 'Delete my data').click();
  await page.getByLabel('Shop’s name').fill('Al Noor Grocery');
  await button(page, 'Delete for good').click();
  await page.getByLabel('E-mail address').waitFor();
  await expect.poll(() => onDevice(page)).not.toContain('Private note');
});
