import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

const DONE = 'Your data has been deleted.';
const tab = (page, name) => page.getByRole('tab', {name});
const button = (page, name) => page.getByRole('button', {name, exact: true});
const onDevice = async page =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

async function withUnsentEntry(page) {
  const steps = ownerAt(page);
  await page.route('**/entries', route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await steps.openCustomer('Khaled Demo');
  await steps.record('charge', '3', {note: 'Private note'});
  await steps.back();
  await expect.poll(() => onDevice(page)).toContain('Private note');
}

async function openDeletion(page) {
  await tab(page, 'Settings').click();
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await page.getByText('You lose the whole book').waitFor();
}

async function confirmWith(page, name) {
  await page.getByLabel('Shop’s name').fill(name);
  await button(page, 'Delete for good').click();
}

test('an owner sees what goes, types the shop’s name, and is told that it is done', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'charge', '12.5');
  await owner.record(await owner.link(await world.customer()), 'charge', '7');
  await owner.record(
    await owner.addByHand({name: 'Huda Demo'}),
    'payment',
    '2',
  );
  const page = await open(owner);
  await openDeletion(page);
  for (const line of [
    '3 ledgers',
    'KD 19.500 owed to you',
    'KD 2.000 that you hold for customers',
  ]) {
    await expect(page.getByText(line)).toBeVisible();
  }

  await button(page, 'Delete my data').last().click();
  await confirmWith(page, 'Al Noor');
  await page.getByText('That is not your shop’s name.').waitFor();
  expect(await owner.call('GET', '/stores/me')).toMatchObject({
    name: 'Al Noor Grocery',
  });
  await confirmWith(page, ' al noor  grocery');
  await expect(page.getByText(DONE)).toBeVisible();
  expect(await owner.call('GET', `/erasures/${owner.user.id}`)).toEqual({
    erased: true,
  });
});

test('with every reply lost, the screen claims nothing, and the device is cleared once it can ask', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.addByHand();
  const page = await open(owner);
  await withUnsentEntry(page);
  await openDeletion(page);
  await page.getByText('1 entry has not been sent and will be lost.').waitFor();
  await button(page, 'Delete my data').last().click();
  await page.route('**/*', async route => {
    if (route.request().method() === 'DELETE') await route.fetch();
    await route.abort();
  });
  await confirmWith(page, 'Al Noor Grocery');
  await page.getByText('may or may not have been deleted').waitFor();

  await page.goto('about:blank');
  await page.unroute('**/*');
  await page.goto(`${world.url}/app/`);
  await expect(page.getByText(DONE)).toBeVisible();
  await expect
    .poll(() => onDevice(page))
    .not.toMatch(
      new RegExp(`Private note|Khaled|${owner.email}|${owner.user.id}`),
    );
});

test('unsent work outlives a sign-out, but not a deletion on another device', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.addByHand();
  const page = await open(owner);
  await withUnsentEntry(page);
  await tab(page, 'Settings').click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  const asked = page.waitForResponse('**/erasures/*');
  await button(page, 'Sign out').last().click();
  await asked;
  expect(await onDevice(page)).toContain('Private note');

  await owner.call('DELETE', '/me');
  await page.reload();
  await expect.poll(() => onDevice(page)).not.toContain('Private note');
});

test('leaving a shop replaces the code on the user’s other device', async ({
  world,
  open,
}) => {
  const [owner, sara] = [await world.owner(), await world.customer()];
  const account = await owner.link(sara);
  const page = await open(sara);
  await tab(page, 'My QR').click();
  await expect.poll(() => onDevice(page)).toContain(sara.user.qrToken);
  await sara.call('DELETE', `/accounts/${account.id}/link`);
  const {qrToken} = await sara.call('GET', '/me');
  expect(qrToken).not.toBe(sara.user.qrToken);
  await expect.poll(() => onDevice(page)).toContain(qrToken);

  const reset = await sara.call('POST', '/me/qr-token');
  await expect.poll(() => onDevice(page)).toContain(reset.qrToken);
});
