import {signIn} from '../harness';
import {scenes} from '../harness/scenes';

scenes('sign-in and settings', async ({world, open, snap, t, language}) => {
  const page = await open();
  await page.getByRole('button', {name: t('auth.sendCode')}).click();
  await page.getByRole('alert').waitFor();
  await snap(page, 'sign-in');
  await signIn(page, world, 'new@example.com', language);
  await page.getByLabel(t('auth.name')).fill('سارة Demo');
  await snap(page, 'role-choice');
  await page.getByRole('button', {name: t('auth.customer')}).click();
  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await snap(page, 'settings');
  await page.getByRole('button', {name: t('settings.signOut')}).click();
  await snap(page, 'sign-out');
});
