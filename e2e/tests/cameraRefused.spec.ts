import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

test.use({cameraAnswer: 'deny'});

test('a refused camera is explained, and adding by hand still works', async ({
  world,
  open,
}) => {
  const page = await open(await world.owner());
  const at = ownerAt(page);
  await at.tap('Add customer');
  await expect(at.text('The camera is off for this app.')).toBeVisible();
  await page.getByRole('radio', {name: 'By hand'}).click();
  await at.field('Name').fill('Mona Demo');
  await at.tap('Save');
  await expect(at.shown('standing')).toBeVisible();
});
