import {expect, test, wordsIn} from '../harness';

test('Settings chooses the digits of Arabic, and the choice is kept', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  const owner = await world.owner();
  await owner.record(await owner.link(customer), 'charge', '12.5');
  const page = await open(customer, {language: 'ar'});
  const t = wordsIn('ar');
  await expect(page.getByText(/١٢٫٥٠٠/).first()).toBeVisible();

  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await page.getByRole('radio', {name: '123'}).click();
  await page.reload();
  await expect(page.getByText(/12\.500/).first()).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/[٠-٩]/);
});
