import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

test('an edit asks about the credit that there was when its charge was made', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const account = await owner.addByHand();
  await owner.record(account, 'charge', '90');
  await owner.record(account, 'charge', '7');
  await owner.record(account, 'payment', '97');
  const at = ownerAt(await open(owner));
  await at.openCustomer('Khaled');
  await at.shown('entry').nth(1).click();
  await at.tap('Edit');
  await at.field('Amount').fill('20');
  await at.tap('Save');
  await expect(
    at.text(/had KD\s10\.000 available when it was made/),
  ).toBeVisible();
  await at.tap('Charge anyway');
  await expect(at.shown('entry-detail')).toContainText(/20\.000.*Over limit/);
});
