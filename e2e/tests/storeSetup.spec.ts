import {distanceMetres} from '@credit-book/core';
import {expect, signIn, test, wordsIn} from '../harness';
import {storeScreens} from '../harness/storeScreens';

const t = wordsIn('en');
const MANAMA = {lat: 26.2285, lng: 50.586};
const newOwner = world =>
  world.person({displayName: 'Omar Demo', roles: ['owner']});

test('a baker in Manama signs up and opens a book, typing only a name and a phone', async ({
  world,
  open,
}) => {
  const page = await open(undefined, {
    permissions: ['geolocation'],
    geolocation: {latitude: MANAMA.lat, longitude: MANAMA.lng, accuracy: 8},
  });
  const ui = storeScreens(page, t);
  await signIn(page, world, 'person1@example.com');
  await page.getByLabel(t('auth.name')).fill('Omar Demo');
  await page.getByRole('button', {name: t('auth.owner')}).click();

  await ui.next();
  await expect(ui.field('name')).toHaveAccessibleDescription('Fill this in.');
  await ui.field('name').fill('  مخبز   الفجر ');
  await ui.radio('Bakery').click();
  await ui.next();

  await ui.button(t('store.location.place')).click();
  await ui.button(t('map.myLocation')).click();
  await ui.button(t('map.picker.confirm')).click();
  await ui.field('phone').fill('5000 0001');
  await ui.next();
  await expect(ui.field('phone')).toHaveAccessibleDescription(
    t('errors.field.invalid_phone'),
  );
  await ui.field('phone').fill('٣٦٠٠ ١٢٣٤');
  await page.getByRole('button', {name: /^Add /}).click();
  await ui.next();

  await expect(ui.picker('Currency')).toContainText('Bahraini dinar');
  await ui.button(t('store.setup.finish')).click();
  await expect(page.getByText(/No customers yet/)).toBeVisible();

  // The world's first person has the address that signed up above.
  const store = await (await world.person({})).call('GET', '/stores/me');
  expect(store).toMatchObject({
    name: 'مخبز الفجر',
    category: 'bakery',
    phone: '+97336001234',
    addressText: store.area.en,
    currency: 'BHD',
    timeZone: 'Asia/Bahrain',
    defaultCreditLimit: '50.000',
    listed: true,
  });
  expect(distanceMetres(store, MANAMA)).toBeLessThan(1);
});

test('set-up outlives a lost connection and a closed app', async ({
  world,
  open,
}) => {
  const owner = await newOwner(world);
  const page = await open(owner);
  const ui = storeScreens(page, t);
  await ui.toLastStep('29.3375, 48.0756', '50000001');
  await ui.field('limit').fill('75.5');
  await ui.field('dueDay').fill('31');
  await page.getByRole('switch').click();
  await ui.button(t('store.setup.finish')).click();
  await expect(ui.field('dueDay')).toHaveAccessibleDescription(
    t('errors.field.invalid_due_day'),
  );
  await ui.field('dueDay').fill('25');
  await page.context().setOffline(true);
  await ui.button(t('store.setup.finish')).click();
  await expect(page.getByRole('alert')).toContainText(t('saving.kept'));

  await page.context().setOffline(false);
  await page.reload();
  await expect(ui.field('name')).toHaveValue('Al Noor Grocery');
  await ui.next();
  await expect(ui.field('phone')).toHaveValue('50000001');
  await ui.next();
  await ui.button(t('store.setup.finish')).click();
  await expect(page.getByText(/No customers yet/)).toBeVisible();
  expect(await owner.call('GET', '/stores/me')).toMatchObject({
    lat: 29.3375,
    lng: 48.0756,
    defaultCreditLimit: '75.500',
    defaultDueDay: 25,
    listed: false,
  });
});

test('going back and moving the pin abroad changes what is proposed', async ({
  world,
  open,
}) => {
  const page = await open(await newOwner(world));
  const ui = storeScreens(page, t);
  await ui.toLastStep('29.3375, 48.0756', '+965 5000 0001');
  await ui.field('dueDay').fill('5');
  await page.goBack();
  await ui.button(t('store.location.move')).click();
  await ui.pinAt('33.3152, 44.3661');
  await ui.next();
  await expect(ui.picker('Currency')).toContainText('Iraqi dinar');
  await expect(ui.field('limit')).toHaveValue('200,000.000');

  await ui.picker('Currency').click();
  await page.getByRole('radio', {name: 'Jordanian dinar'}).click();
  await expect(ui.field('limit')).toHaveValue('100.000');
});

test('set-up never overwrites a store made meanwhile on another phone', async ({
  world,
  open,
}) => {
  const owner = await newOwner(world);
  const page = await open();
  // Left hanging, since a stream that keeps failing makes the app fetch the store itself.
  await page.route('**/events', () => {});
  await signIn(page, world, owner.email);
  const ui = storeScreens(page, t);
  await ui.toLastStep('29.3375, 48.0756', '50000001');
  const first = await owner.call('PUT', '/stores/me', {
    name: 'First',
    category: 'cafe',
    phone: '+97336001234',
    addressText: '',
    ...MANAMA,
  });
  await ui.button(t('store.setup.finish')).click();
  await expect(page.getByRole('status')).toHaveText(t('store.setup.exists'));
  expect(await owner.call('GET', '/stores/me')).toEqual(first);
});

test('a store that fails to load is not set up again, and there is a way out', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const page = await open();
  await page.route('**/stores/me', route => route.abort());
  await signIn(page, world, owner.email);
  const ui = storeScreens(page, t);
  await expect(ui.button(t('common.retry'))).toBeVisible();
  await expect(ui.field('name')).toBeHidden();
  await expect(ui.button(t('settings.signOut'))).toBeVisible();
  await ui.button(t('settings.switchTo.customer')).click();
  await expect(
    page.getByRole('tab', {name: t('common.tabs.shops')}),
  ).toBeVisible();
});
