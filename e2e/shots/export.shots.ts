import {scenes} from '../harness/scenes';

scenes('an owner takes the book out', async ({world, open, snap, t}) => {
  const owner = await world.owner();
  await owner.record(await owner.addByHand(), 'charge', '42.5');
  const page = await open(owner);
  const press = name => page.getByRole('button', {name}).last().click();
  const choose = name => page.getByRole('radio', {name}).click();

  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await snap(page, 'export-in-settings');
  await press(t('settings.erase.title'));
  await page.getByText(t('export.first')).waitFor();
  await snap(page, 'export-offered');
  await press(t('export.first'));
  await page.getByText(t('export.holds.customers')).waitFor();
  await snap(page, 'export');
  await choose(t('export.holds.entries'));
  await choose(t('export.periods.thisMonth'));
  await press(t('export.start'));
  await page.getByText('.xlsx').waitFor();
  await snap(page, 'export-entries');
});
