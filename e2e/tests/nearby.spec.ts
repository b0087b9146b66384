import {expect, SALMIYA, test, wordsIn} from '../harness';
import {mapsDrawn} from '../harness/mapSteps';

const t = wordsIn('en');
const METRES_PER_DEGREE = 111_195;
const HERE = {lat: 29.33412, lng: 48.07043};
const located = {
  permissions: ['geolocation'],
  geolocation: {latitude: HERE.lat, longitude: HERE.lng, accuracy: 20},
};
const south = metres => ({...HERE, lat: HERE.lat - metres / METRES_PER_DEGREE});

async function openShops(world) {
  await world.owner({name: 'Edge Shop', ...south(9900)});
  await world.owner({name: 'Corner Shop', ...south(350)});
  await world.owner({name: 'Too Far Shop', ...south(10_100)});
  await world.owner({name: 'Unlisted Shop', ...south(100), listed: false});
  await world.owner({name: 'Middle Shop', ...south(2400)});
}

const openNearby = page =>
  page.getByRole('tab', {name: t('common.tabs.nearby')}).click();

test('acceptance 10: with location denied, a city search lists shops by distance', async ({
  world,
  open,
}) => {
  await openShops(world);
  const page = await open(await world.customer());
  await openNearby(page);
  await expect(page.getByText(t('common.permission.location'))).toBeVisible();

  const search = page.getByLabel(t('map.nearby.search'));
  const rows = page.getByTestId('nearby-shop');
  const byDistance = [/Corner Shop/, /Middle Shop/, /Edge Shop/];
  await search.fill('Salmiya');
  await page.getByRole('button', {name: /Salmiya/}).click();
  await expect(rows).toHaveText(byDistance);
  for (const spelling of [
    'Salmiyah',
    'السالميه',
    'Salmiya, Kuwait',
    'السالمية قطعة 10',
  ]) {
    await search.fill(spelling);
    await expect(rows).toHaveCount(0);
    await search.press('Enter');
    await expect(rows).toHaveText(byDistance);
  }

  await search.fill('Manama');
  await search.press('Enter');
  await expect(page.getByText('No shops within 10 km')).toBeVisible();
});

test('Nearby measures from the exact position, sends a coarse one, and a pin leads to directions', async ({
  world,
  open,
}) => {
  await openShops(world);
  const page = await open(await world.customer(), located);
  const loadedBefore = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({name}) => name),
  );
  expect(
    loadedBefore.filter(url => /MapSurface|maplibre|\/app\/map\//.test(url)),
  ).toEqual([]);

  const asked = page.waitForRequest(/stores\/nearby/);
  await openNearby(page);
  expect((await asked).url()).toContain('lat=29.33&lng=48.07&');
  await expect(page.getByTestId('nearby-shop')).toHaveText([
    /Corner Shop.*350\sm/,
    /Middle Shop.*2\.4\skm/,
    /Edge Shop.*9\.9\skm/,
  ]);

  await mapsDrawn(page);
  const map = page.getByRole('group', {name: t('map.nearby.map')});
  await expect(map.getByRole('button', {name: /Shop$/})).toHaveCount(3);
  await map.getByRole('button', {name: 'Edge Shop'}).click();
  const card = page.getByTestId('shop-card');
  await expect(card).toContainText(/Edge Shop.*9\.9\skm/);

  // The link is caught here, so that nothing leaves for the map's own site.
  await page.evaluate(() => (window.open = url => void (window.opened = url)));
  await page.getByRole('button', {name: t('store.card.directions')}).click();
  const {lat, lng} = south(9900);
  expect(await page.evaluate(() => window.opened)).toContain(
    `${lat.toFixed(6)},${lng.toFixed(6)}`,
  );

  await page.getByRole('button', {name: t('map.nearby.allShops')}).click();
  await expect(page.getByTestId('nearby-shop')).toHaveCount(3);
});

test('offline, Nearby says that it needs a connection', async ({
  world,
  open,
}) => {
  await world.owner(SALMIYA);
  const page = await open(await world.customer(), located);
  // An open stream outlasts the outage, so only the browser tells of its end.
  await Promise.all([page.waitForResponse('**/events'), page.reload()]);
  await page.getByRole('tab', {name: t('common.tabs.nearby')}).waitFor();
  await page.context().setOffline(true);
  await openNearby(page);
  await expect(page.getByText(t('map.nearby.offline'))).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('nearby-shop')).toHaveCount(1);
});

/** As after a drive, when the browser's last fix is too old to reuse. */
async function moveTo(page, {lat, lng}) {
  await page
    .context()
    .setGeolocation({latitude: lat, longitude: lng, accuracy: 20});
  await page.evaluate(() => {
    const {geolocation} = navigator;
    const ask = geolocation.getCurrentPosition.bind(geolocation);
    geolocation.getCurrentPosition = (found, failed, options) =>
      ask(found, failed, {...options, maximumAge: 0});
  });
}

test('back in the foreground, Nearby measures from where the customer is now', async ({
  world,
  open,
}) => {
  await world.owner({name: 'Corner Shop', ...south(300)});
  const page = await open(await world.customer(), located);
  await openNearby(page);
  const row = page.getByTestId('nearby-shop');
  await expect(row).toContainText(/300\sm/);

  await moveTo(page, south(7600));
  await page.evaluate(() => {
    const {geolocation} = navigator;
    const ask = geolocation.getCurrentPosition.bind(geolocation);
    geolocation.getCurrentPosition = (...how) =>
      void (window.answer = () => ask(...how));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText(t('map.nearby.locating'))).toBeVisible();
  await expect(row).not.toContainText(/300\sm/);
  await page.evaluate(() => window.answer());
  await expect(row).toContainText(/7\.3\skm/);
});

test('with location allowed, an area can be searched, and the locate button comes back', async ({
  world,
  open,
}) => {
  await world.owner({name: 'Corner Shop', ...south(300)});
  await world.owner({name: 'Fahaheel Shop', lat: 29.082, lng: 48.13});
  const page = await open(await world.customer(), located);
  await openNearby(page);
  const rows = page.getByTestId('nearby-shop');
  const search = page.getByLabel(t('map.nearby.search'));
  const locate = page.getByRole('button', {name: t('map.nearby.locate')});
  await expect(rows).toHaveText([/Corner Shop/]);

  await search.fill('Fahaheel block 7');
  await search.press('Enter');
  await expect(rows).toHaveText([/Fahaheel Shop/]);
  await locate.click();
  await expect(rows).toHaveText([/Corner Shop.*300\sm/]);
  await expect(search).toHaveValue('');

  await moveTo(page, south(1500));
  await locate.click();
  await expect(rows).toHaveText([/Corner Shop.*1\.2\skm/]);
});

for (const textScale of [1, 2]) {
  test(`on a small phone Directions is in view, and the list keeps its place (text × ${textScale})`, async ({
    world,
    open,
  }) => {
    for (let shop = 1; shop <= 12; shop++)
      await world.owner({
        name: `Shop ${shop} of the long street`,
        hours: 'Mo-Su 08:00-23:00',
        ...south(shop * 200),
      });
    const page = await open(await world.customer(), {
      ...located,
      textScale,
      viewport: {width: 360, height: 640},
    });
    await openNearby(page);
    const row = page.getByTestId('nearby-shop').filter({hasText: 'Shop 8 '});
    await row.scrollIntoViewIfNeeded();
    const place = await row.boundingBox();

    await row.click();
    await expect(page.getByRole('heading', {name: /Shop 8 /})).toBeInViewport();
    await expect(
      page.getByRole('button', {name: t('store.card.directions')}),
    ).toBeInViewport({ratio: 1});
    await page.getByRole('button', {name: t('map.nearby.allShops')}).click();
    expect(await row.boundingBox()).toEqual(place);

    await page.getByRole('tab', {name: t('common.tabs.myQr')}).click();
    await openNearby(page);
    await expect.poll(() => row.boundingBox()).toEqual(place);
  });
}
