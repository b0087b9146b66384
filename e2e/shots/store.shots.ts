import {mapsDrawn} from '../harness/mapSteps';
import {scenes} from '../harness/scenes';
import {faultsOn} from '../harness/storeFaults';
import {logoFile, onStoreTab, storeScreens} from '../harness/storeScreens';

const FULL = {
  altName: 'بقالة النور',
  area: {ar: 'السالمية', en: 'Salmiya'},
  hours:
    'Sa-Th 07:00-13:00,16:00-24:00; Fr 13:00-23:00; 2027 Mar 10-2027 Mar 12 off "Eid al-Fitr"',
};

const toTop = locator =>
  locator.evaluate(node => node.scrollIntoView({block: 'start'}));

scenes('store set-up', async ({world, open, snap, t, language}) => {
  const page = await open(
    await world.person({displayName: 'Omar Demo', roles: ['owner']}),
  );
  const ui = storeScreens(page, t);
  await ui
    .field('name')
    .fill(language === 'ar' ? 'بقالة النور' : 'Al Noor Grocery');
  await snap(page, 'store-setup-1');
  await ui.next();
  await ui.button(t('store.location.place')).waitFor();
  await snap(page, 'store-setup-2-no-pin');
  await ui.button(t('store.location.place')).click();
  await ui.pinAt('29.3375, 48.0756');
  await ui.field('phone').fill('5000 0001');
  await ui.mapDrawn();
  await snap(page, 'store-setup-2');
  await ui.next();
  await ui.field('limit').waitFor();
  await snap(page, 'store-setup-3');
  await ui.button(t('store.setup.finish')).click();
  await ui.openTab();
  await ui.mapDrawn();
  await snap(page, 'store-new');
});

scenes('store tab', async ({world, open, snap, t}) => {
  const owner = await world.owner(FULL);
  const page = await open(owner);
  const ui = storeScreens(page, t);
  await ui.openTab();
  await ui.edit('logo');
  await snap(page, 'store-logo-none');
  await ui.button(t('store.logo.add')).click();
  await ui.pickLogo(await logoFile());
  await page.getByTestId('shop-logo').waitFor();
  await page.route('**/media?*', route => route.abort(), {times: 1});
  await ui.pressSave();
  await page.getByRole('alert').waitFor();
  await snap(page, 'store-logo-failed');
  await ui.button(t('store.edit.later')).click();
  await toTop(ui.button(t('store.edit.resume')).locator('../..'));
  await snap(page, 'store-unsaved');
  await ui.button(t('store.edit.resume')).click();
  await ui.save();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await ui.mapDrawn();
  await snap(page, 'store-tab');
  await toTop(ui.card('hours'));
  await snap(page, 'store-tab-lower');
  await ui.button(t('store.preview.open')).click();
  await page
    .getByTestId('shop-card')
    .locator('.maplibregl-map[aria-busy=false]')
    .waitFor();
  await snap(page, 'store-preview');
  await page.getByRole('button', {expanded: false}).click();
  await toTop(page.getByRole('button', {expanded: true}));
  await snap(page, 'store-preview-hours');
});

scenes('store sections', async ({world, open, snap, t}) => {
  const owner = await world.owner(FULL);
  await owner.call('PUT', '/stores/me/payment', {
    testSecretKey: 'sk_test_made_up',
    payMode: 'test',
  });
  const page = await open(owner);
  const ui = storeScreens(page, t);
  await ui.openTab();
  await ui.edit('about');
  await ui.field('phone').fill('123');
  await ui.pressSave();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await snap(page, 'store-about');
  await ui.picker(t('store.part.category')).click();
  await snap(page, 'store-category');
  await ui.button(t('common.cancel')).click();
  await ui.field('phone').fill('5000 0002');
  await ui.field('name').fill('Al Noor Market');
  await owner.call('PUT', '/stores/me', {
    ...owner.store,
    name: 'Noor Supermarket',
    phone: '+96550000003',
  });
  await ui.pressSave();
  await ui.dialog.waitFor();
  await snap(page, 'store-clash');
  await ui.button(t('store.clash.keep')).click();
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});

  await ui.edit('payments');
  await snap(page, 'store-payments');
  await ui.back();
  await ui.edit('terms');
  await snap(page, 'store-terms');
  await ui.back();
  await ui.edit('location');
  await page
    .locator('[aria-hidden=true] .maplibregl-map[aria-busy=false]:visible')
    .waitFor();
  await snap(page, 'store-location');
});

scenes('store hours', async ({world, open, snap, t}) => {
  const page = await open(await world.owner({hours: 'Mo-Su sunrise-sunset'}));
  const ui = storeScreens(page, t);
  await ui.openTab();
  await ui.edit('hours');
  await snap(page, 'store-hours-start');
  await page.getByRole('button', {name: t('store.hours.preset.late')}).click();
  await snap(page, 'store-hours-week');
  const sunday = await ui.unfold(t('store.weekday.6'));
  await ui.button(t('store.hours.addShift')).click();
  await toTop(sunday);
  await snap(page, 'store-hours-day');
  await ui.button(t('store.hours.copyTo')).click();
  await page.getByRole('checkbox', {name: t('store.weekday.0')}).click();
  await snap(page, 'store-hours-copy');
  await ui.button(t('common.cancel')).click();
  await ui.picker(t('store.hours.opens')).last().click();
  await snap(page, 'store-hours-time');
  await ui.radio(t('store.hours.am')).click();
  await ui.button(t('common.done')).click();
  await ui.pressSave();
  await page.getByText(t('store.hours.unsound')).waitFor();
  await snap(page, 'store-hours-overlap');
  await ui.button(t('store.hours.removeShift')).last().click();
  await ui
    .button(t('store.hours.add', {what: t('store.occasion.ramadan')}))
    .click();
  await toTop(page.getByRole('heading', {name: t('store.hours.special')}));
  await snap(page, 'store-hours-special');
  await ui.picker(t('store.hours.to')).click();
  await ui.dialog.getByRole('checkbox').first().waitFor();
  await snap(page, 'store-hours-date');
});

scenes('store clashes', async ({world, open, snap, t}) => {
  const owner = await world.owner(FULL);
  const {page, ui, saved} = await onStoreTab(open, owner, t);
  const saveElsewhere = async change =>
    owner.call('PUT', '/stores/me', {...(await saved()), ...change});

  await ui.edit('hours');
  await ui.unfold(t('store.weekday.4'));
  await ui.radio(t('store.hours.kind.closed')).click();
  await saveElsewhere({hours: '24/7'});
  await ui.pressSave();
  await ui.dialog.waitFor();
  await snap(page, 'store-clash-hours');
  await ui.button(t('common.cancel')).click();
  await ui.back();
  await ui.button(t('common.leave.confirm')).waitFor();
  await snap(page, 'store-leave');
  await ui.button(t('common.leave.confirm')).click();

  await ui.edit('location');
  await ui.button(t('store.location.move')).click();
  await ui.pinAt('26.2285, 50.586');
  await ui.button(t('map.doubt.keep')).click();
  await ui.picker(t('store.part.currency')).scrollIntoViewIfNeeded();
  await mapsDrawn(page);
  await snap(page, 'store-location-abroad');
  await saveElsewhere({lat: 29.3391, lng: 48.0712});
  await ui.pressSave();
  await ui.dialog.locator('.maplibregl-map[aria-busy=false]').nth(1).waitFor();
  await snap(page, 'store-clash-pin');
});

scenes('store doubts', async ({world, open, snap, t}) => {
  const owner = await world.owner({
    addressText: 'Salmiya, Block 4',
    area: {en: 'Salmiya', ar: 'السالمية'},
  });
  const {page, ui} = await onStoreTab(open, owner, t);
  await ui.edit('location');
  await ui.button(t('store.location.move')).click();
  await ui.pinAt('33.3152, 44.3661');
  await ui.button(t('map.doubt.keep')).click();
  await ui.picker(t('store.part.timeZone')).scrollIntoViewIfNeeded();
  await snap(page, 'store-location-far');
  await faultsOn(page, '**/stores/me').loseReply(502);
  await ui.pressSave();
  await ui.button(t('store.edit.later')).waitFor();
  await snap(page, 'store-unsure');
  await ui.back();
  await ui.button(t('saving.leave.confirm')).waitFor();
  await snap(page, 'store-leave-unsure');
});
