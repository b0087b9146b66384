import {expect, test} from '../harness';
import {atLedger, ownerAt} from '../harness/ownerSteps';

test('acceptance 4: the day after the due day, 50 is past due and the score is 98', async ({
  world,
  open,
}) => {
  world.setTime('2027-03-10T09:00:00+03:00');
  const {page, at, owner, account} = await atLedger({world, open}, '50');
  await expect(at.shown('next-due')).toHaveText('Today');
  await expect(at.shown('past-due')).toHaveText('KD 0.000');
  await world.passDays(1);
  expect(await owner.call('GET', `/accounts/${account.id}`)).toMatchObject({
    pastDue: '50.000',
    score: 98,
  });
  await page.reload();
  await expect(at.shown('customer')).toContainText('Overdue');
  await at.openCustomer('Khaled');
  await expect(at.shown('past-due')).toHaveText('KD 50.000');
  await expect(at.shown('score')).toContainText('Good 98');
});

test('acceptance 5: two days after paying, the score is 100 again', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const account = await owner.addByHand();
  await owner.record(account, 'charge', '50');
  await world.passDays(10);
  const page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  await expect(at.shown('score')).toContainText('90');
  await at.record('payment', '50');
  await expect
    .poll(() => owner.call('GET', `/accounts/${account.id}`))
    .toMatchObject({balance: '0.000', penalty: 10});
  await world.passDays(2);
  await page.reload();
  await at.openCustomer('Khaled');
  await expect(at.shown('past-due')).toHaveText('KD 0.000');
  await expect(at.shown('score')).toContainText('Good 100');
});

test('a balance of −3.500 reads "in credit" in Arabic, with no minus', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'payment', '3.5');
  const at = ownerAt(await open(owner, {language: 'ar'}), 'ar');
  await expect(at.shown('customer')).toContainText('له');
  await at.openCustomer('Khaled');
  await expect(at.shown('standing')).toContainText('له');
  await expect(at.shown('balance')).toHaveText('٣٫٥٠٠ د.ك');
});
