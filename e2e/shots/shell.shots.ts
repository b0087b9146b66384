import {signIn} from '../harness';
import {scenes} from '../harness/scenes';

scenes('sign-in', async ({world, open, snap, t, language}) => {
  const page = await open();
  await page.getByRole('button', {name: t('auth.sendCode')}).click();
  await page.getByRole('alert').waitFor();
  await snap(page, 'sign-in');
  await signIn(page, world, 'new@example.com', language);
  await page.getByLabel(t('auth.name')).fill('سارة Demo');
  await snap(page, 'role-choice');
  await page.getByRole('button', {name: t('common.tabs.settings')}).click();
  await page.getByRole('button', {name: t('settings.erase.title')}).waitFor();
  await snap(page, 'settings-before-set-up');
});

scenes('a spent code', async ({world, open, snap, t}) => {
  const page = await open();
  await page.getByLabel(t('auth.email')).fill('new@example.com');
  await page.getByRole('button', {name: t('auth.sendCode')}).click();
  await page.getByLabel(t('auth.code'), {exact: true}).fill('123456');
  await world.passDays(1);
  await page.getByRole('button', {name: t('auth.verify'), exact: true}).click();
  await page.getByText(t('auth.refused.none')).waitFor();
  await snap(page, 'sign-in-spent-code');
});

scenes('QR and settings', async ({world, open, snap, t}) => {
  const [owner, sara] = [
    await world.owner(),
    await world.customer({phone: '+96550000002'}),
  ];
  await owner.record(await owner.link(sara), 'charge', '12.5');
  const page = await open(sara);
  const press = name => page.getByRole('button', {name}).click();

  await page.getByRole('tab', {name: t('common.tabs.myQr')}).click();
  await page
    .getByRole('img', {name: t('qr.label')})
    .locator('svg path')
    .waitFor();
  await snap(page, 'my-qr');
  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await snap(page, 'settings');
  await press(t('settings.signOut'));
  await snap(page, 'sign-out');
  await press(t('common.cancel'));
  await press(t('settings.erase.title'));
  await page.getByText(t('settings.erase.openBalances')).waitFor();
  await snap(page, 'delete-data');
});
