import {scenes} from '../harness/scenes';

scenes('an owner deletes their data', async ({world, open, snap, t}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'charge', '42.5');
  await owner.record(await owner.link(await world.customer()), 'payment', '2');
  const page = await open(owner);
  const press = name => page.getByRole('button', {name}).last().click();

  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await press(t('settings.erase.title'));
  await page.getByText(t('settings.erase.asOwner')).waitFor();
  await snap(page, 'delete-store');
  await press(t('settings.erase.title'));
  await press(t('settings.erase.confirm'));
  await page.getByText(t('settings.erase.wrongName')).waitFor();
  await snap(page, 'delete-store-name');
  await page.getByLabel(t('settings.erase.shopName')).fill('Al Noor Grocery');
  await press(t('settings.erase.confirm'));
  await page.getByText(t('settings.erase.done')).waitFor();
  await snap(page, 'deleted');
});
