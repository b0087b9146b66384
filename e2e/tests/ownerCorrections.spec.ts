import {expect, test} from '../harness';
import {atLedger, ownerAt} from '../harness/ownerSteps';

test('an edit keeps the photo and the earlier value, raising asks, and a delete undoes it', async ({
  world,
  open,
}) => {
  const {at, entries} = await atLedger({world, open});
  await at.record('charge', '30', {note: 'Rice', photo: true});
  await expect(at.shown('entry').locator('img')).toBeAttached();
  const [{photoKey}] = await entries();
  await at.shown('entry').click();
  await at.tap('Edit');
  await at.field('Note').fill('Rice and oil');
  await at.field('Amount').fill('130');
  await at.tap('Save');
  await at.tap('Charge anyway');
  await expect(at.shown('entry-detail')).toContainText(
    /130\.000.*Over limit.*Edited.*Rice and oil/,
  );
  await expect(at.text(/^KD\s30\.000$/)).toBeVisible();
  expect(await entries()).toMatchObject([{photoKey}]);
  await at.tap('Delete');
  await at.button('Delete').last().click();
  await expect(at.shown('balance')).toHaveText('KD 0.000');
  await expect.poll(entries).toEqual([]);
});

test('after 24 hours an entry offers Correct in place of Edit and Delete', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'charge', '5');
  await world.passDays(1.01);
  const at = ownerAt(await open(owner));
  await at.tap('History');
  await at.shown('entry').click();
  await expect(at.button('Correct')).toBeVisible();
  await expect(at.button('Edit').or(at.button('Delete'))).toHaveCount(0);
});
