import {chooseList, MESSY_LIST} from '../harness/lists';
import {ownerAt} from '../harness/ownerSteps';
import {scenes} from '../harness/scenes';

scenes('import', async ({world, open, snap, t, language}) => {
  const page = await open(await world.owner());
  const at = ownerAt(page, language);
  await at.tap(t('owner.import.offer'));
  await at.text(t('owner.import.intro')).waitFor();
  await snap(page, 'import-start');

  await page.getByRole('button', {name: t('owner.import.paste')}).click();
  await at
    .field(t('owner.import.paste'))
    .fill('سالم 60000001 12,500\nMona 3,250');
  await snap(page, 'import-paste');
  await at.tap(t('owner.import.readPasted'));
  await at.button(t('owner.import.columns.done')).waitFor();
  await snap(page, 'import-columns');
  await at.tap(t('owner.import.columns.done'));
  await at.text(t('owner.import.ask.once')).waitFor();
  await snap(page, 'import-question');
  await at.tap(t('owner.import.startAgain'));

  await chooseList(page, t, MESSY_LIST);
  await at.shown('import-problem').waitFor();
  await snap(page, 'import-preview');
  await at.tap(t('owner.import.fix'));
  await at.field(t('owner.import.fields.phone')).fill('60000004');
  await snap(page, 'import-fix');
  await at.tap(t('common.save'));
  await at.tap(t('owner.import.add', {count: 4}));
  await at.button(t('owner.import.seeCustomers')).waitFor();
  await snap(page, 'import-done');
});
