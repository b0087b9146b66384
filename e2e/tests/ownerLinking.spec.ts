import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

const CAMERA = {permissions: ['camera']};
const accountsOf = async owner => (await owner.call('GET', '/accounts')).items;

test('acceptance 6: a scan links a new account, and the shop appears in the customer’s list', async ({
  world,
  open,
  showToCamera,
}) => {
  const [owner, customer] = [await world.owner(), await world.customer()];
  const theirs = await open(customer);
  await expect(
    theirs.getByText('Show your QR to a shop to start.'),
  ).toBeVisible();
  await showToCamera(customer.user.qrToken);
  const page = await open(owner, CAMERA);
  const at = ownerAt(page);
  await at.tap('Add customer');
  await expect(page.getByRole('heading', {name: 'Sara Demo'})).toBeVisible();
  await expect(theirs.getByText('Al Noor Grocery').first()).toBeVisible();

  // Scanned again, they open the same ledger.
  await at.record('charge', '4');
  await at.back();
  await at.tap('Add customer');
  await expect(at.shown('balance')).toHaveText('KD 4.000');
  await at.record('charge', '1');
  await expect(at.shown('customer')).toContainText('KD 5.000');
  await expect(at.button('Undo')).toBeVisible();
  expect(await accountsOf(owner)).toMatchObject([
    {customerUserId: customer.user.id},
  ]);
});

test('an unknown code, any other QR and the owner’s own are refused in words', async ({
  world,
  open,
  showToCamera,
}) => {
  const owner = await world.owner();
  const at = ownerAt(await open(owner, CAMERA));
  for (const [code, words] of [
    ['A'.repeat(22), 'Code not recognised.'],
    ['https://example.com/menu?table=4', 'Code not recognised.'],
    [owner.user.qrToken, 'This is your own code.'],
  ]) {
    await showToCamera(code);
    await at.tap('Add customer');
    await expect(at.text(words)).toBeVisible();
    await at.back();
  }
  expect(await accountsOf(owner)).toEqual([]);
});

for (const [answer, count] of [
  ['Yes, link them', 1],
  ['No, add as a new customer', 2],
] as const) {
  test(`a scan that matches a phone asks "Is this …?": ${answer}`, async ({
    world,
    open,
    showToCamera,
  }) => {
    const [owner, customer] = [
      await world.owner(),
      await world.customer({phone: '+96550000002'}),
    ];
    const manual = await owner.addByHand({phone: '5000 0002'});
    await showToCamera(customer.user.qrToken);
    const at = ownerAt(await open(owner, CAMERA));
    await at.tap('Add customer');
    await expect(at.text(/^Is this .Khaled Demo.\?$/)).toBeVisible();
    await at.tap(answer);
    await expect(at.shown('standing')).toBeVisible();
    const accounts = await accountsOf(owner);
    expect(accounts).toHaveLength(count);
    expect(
      accounts.find(account => account.customerUserId).id === manual.id,
    ).toBe(count === 1);
  });
}

test('from a ledger, a matching phone links at once, another asks, and nobody is linked twice', async ({
  world,
  open,
  showToCamera,
}) => {
  const owner = await world.owner();
  const matching = await world.customer({phone: '+96550000002'});
  const [other, known] = [await world.customer(), await world.customer()];
  await owner.link(known);
  await owner.addByHand({phone: '5000 0002'});
  const at = ownerAt(await open(owner, CAMERA));
  await at.openCustomer('Khaled');
  await at.tap('Settings');

  await showToCamera(matching.user.qrToken);
  await at.tap('Link by scanning');
  await at.tap('Unlink');
  await at.button('Unlink').last().click();
  await expect(at.button('Link by scanning')).toBeVisible();
  expect((await matching.call('GET', '/me/accounts')).items).toEqual([]);

  await showToCamera(known.user.qrToken);
  await at.tap('Link by scanning');
  await expect(at.text('already has another ledger')).toBeVisible();
  await at.back();

  await showToCamera(other.user.qrToken);
  await at.tap('Link by scanning');
  await at.tap('Yes, link them');
  await expect(at.button('Unlink')).toBeVisible();
  expect((await other.call('GET', '/me/accounts')).items).toHaveLength(1);
});

test('a scan of an archived customer offers to restore them', async ({
  world,
  open,
  showToCamera,
}) => {
  const [owner, customer] = [await world.owner(), await world.customer()];
  await owner.link(customer, {status: 'archived'});
  await showToCamera(customer.user.qrToken);
  const at = ownerAt(await open(owner, CAMERA));
  await at.tap('Add customer');
  await at.tap('Restore customer');
  await expect(at.button('Charge')).toBeVisible();
});

test('the customer sees an entry’s note and photo, and cannot change it', async ({
  world,
  open,
}) => {
  const [owner, customer] = [await world.owner(), await world.customer()];
  await owner.link(customer);
  const at = ownerAt(await open(owner));
  await at.openCustomer('Sara');
  await at.record('charge', '3', {note: 'Bread', photo: true});
  const theirs = ownerAt(await open(customer));
  await theirs.text('Al Noor Grocery').last().click();
  await theirs.shown('entry').click();
  await expect(theirs.shown('entry-detail')).toContainText('Bread');
  await expect(theirs.button('Enlarge the photo')).toBeVisible();
  await expect(theirs.button('Edit')).toHaveCount(0);
});
