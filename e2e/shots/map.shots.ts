import {expect, SALMIYA} from '../harness';
import {wideSign} from '../harness/mapSign';
import {mapsDrawn, pickerOn} from '../harness/mapSteps';
import {scenes} from '../harness/scenes';
import {storeScreens} from '../harness/storeScreens';

const at = ({lat, lng}, accuracy) => ({
  permissions: ['geolocation'],
  geolocation: {latitude: lat, longitude: lng, accuracy},
});

scenes('pin picker', async ({world, open, snap, language}) => {
  const page = await open(
    await world.owner(),
    at({lat: 26.2312, lng: 50.5768}, 45),
  );
  const picker = pickerOn(page, language);
  await picker.open();
  await snap(page, 'picker-salmiya');

  await picker.button('map.myLocation').click();
  await picker.figures.getByText('26.2312').waitFor();
  await mapsDrawn(page);
  await snap(page, 'picker-manama');

  await picker.box.fill(language === 'ar' ? 'صباح' : 'sabah');
  await snap(page, 'picker-search');
  await picker.enter('Fahaheel');
  await snap(page, 'picker-area');

  await picker.box.fill('https://maps.app.goo.gl/AbCdEf123');
  await snap(page, 'picker-short-link');

  await picker.enter('36.8, 10.18');
  await snap(page, 'picker-no-streets');
  await picker.button('map.picker.confirm').click();
  await snap(page, 'picker-far');
});

scenes('first pin', async ({world, open, snap, t, language}) => {
  const page = await open(
    await world.person({displayName: 'Omar Demo', roles: ['owner']}),
  );
  const ui = storeScreens(page, t);
  const picker = pickerOn(page, language);
  await ui.field('name').fill('Al Noor Grocery');
  await ui.radio(t('store.category.grocery')).click();
  await ui.next();
  await picker.button('store.location.place').click();
  await mapsDrawn(page);
  await expect(picker.button('map.picker.confirm')).toBeDisabled();
  await snap(page, 'picker-start');
  await picker.button('map.myLocation').click();
  await page.getByText(t('common.permission.location')).waitFor();
  await snap(page, 'picker-denied');
});

scenes('nearby', async ({world, open, snap, t, language}) => {
  for (const [name, altName, category, lat, lng] of [
    ['Al Noor Grocery', 'بقالة النور', 'grocery', 29.3391, 48.0712],
    ['Sunrise Bakery', 'مخبز الشروق', 'bakery', 29.3312, 48.0655],
    ['Gulf Pharmacy', 'صيدلية الخليج', 'pharmacy', 29.3221, 48.0741],
    ['Hawalli Laundry', 'مصبغة حولي', 'laundry', 29.3355, 48.0502],
  ]) {
    const area = {ar: 'السالمية', en: 'Salmiya'};
    await world.owner({
      name,
      altName,
      category,
      lat,
      lng,
      area,
      hours: 'Mo-Su 08:00-23:00',
    });
  }
  const customer = await world.customer();
  const tab = page => page.getByRole('tab', {name: t('common.tabs.nearby')});

  const page = await open(customer, {
    ...at(SALMIYA, 40),
    viewport: {width: 360, height: 640},
  });
  await tab(page).click();
  await mapsDrawn(page);
  await snap(page, 'nearby');
  await page.getByTestId('nearby-shop').first().click();
  await mapsDrawn(page);
  await snap(page, 'nearby-shop');

  const denied = await open(customer);
  await tab(denied).click();
  const search = denied.getByLabel(t('map.nearby.search'));
  await search.waitFor();
  await snap(denied, 'nearby-denied');
  await search.fill(language === 'ar' ? 'المحرق' : 'Muharraq');
  await denied
    .getByRole('button', {name: /Muharraq/})
    .first()
    .click();
  await mapsDrawn(denied);
  await snap(denied, 'nearby-none');
});

scenes('logo crop', async ({world, open, snap, t}) => {
  const page = await open(await world.owner());
  const ui = storeScreens(page, t);
  await ui.openTab();
  await ui.edit('logo');
  await ui.button(t('store.logo.add')).click();
  await ui.pickLogo(await wideSign());
  await ui.radio(t('map.crop.whole')).click();
  await snap(page, 'logo-crop');
});
