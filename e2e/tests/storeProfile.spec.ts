import {expect, test, wordsIn} from '../harness';
import {logoFile, onStoreTab} from '../harness/storeScreens';

const t = wordsIn('en');

test('each section saves by itself, until nothing is missing from the preview', async ({
  world,
  open,
}) => {
  const owner = await world.owner({
    addressText: '',
    hours: 'Mo-Su sunrise-sunset',
  });
  const {page, ui, saved} = await onStoreTab(open, owner, t);
  const missing = page.getByTestId('still-missing').getByRole('button');
  await expect(missing).toHaveCount(3);

  await page.getByRole('button', {name: 'Add the name in Arabic'}).click();
  await ui.field('altName').fill('بقالة النور');
  await ui.picker(t('store.part.category')).click();
  await page.getByRole('radio', {name: 'Pharmacy'}).click();
  await ui.field('phone').fill('٢٢٤٥ ٦٧٨٩');
  await ui.save();

  await page.getByRole('button', {name: t('store.missing.address')}).click();
  await ui.field('address').fill('<b>Block 4</b>');
  await ui.save();

  await page.getByRole('button', {name: t('store.missing.logo')}).click();
  await ui.button(t('store.logo.add')).click();
  await ui.pickLogo(await logoFile());
  await page.getByTestId('shop-logo').waitFor();
  await ui.save();
  await expect(missing).toHaveCount(0);

  await ui.edit('terms');
  await ui.field('limit').fill('1,250');
  await ui.pressSave();
  await expect(ui.field('limit')).toHaveAccessibleDescription(
    /thousands or decimals/,
  );
  await ui.field('limit').fill('١٢٠٫٥');
  await ui.field('dueDay').fill('٢٥');
  await ui.save();
  await expect(ui.card('terms')).toContainText('KD 120.500');

  await page.getByRole('switch').click();
  await expect.poll(saved).toMatchObject({
    name: 'Al Noor Grocery',
    altName: 'بقالة النور',
    category: 'pharmacy',
    phone: '+96522456789',
    addressText: '<b>Block 4</b>',
    hours: 'Mo-Su sunrise-sunset',
    logoKey: expect.any(String),
    defaultCreditLimit: '120.500',
    defaultDueDay: 25,
    listed: false,
  });

  await ui.button(t('store.preview.open')).click();
  await expect(page.getByText(t('store.preview.unlisted'))).toBeVisible();
  const card = page.getByTestId('shop-card');
  await expect(card).toContainText('<b>Block 4</b>');
  await expect(card).toContainText('Mo-Su sunrise-sunset');
  await expect(card.getByTestId('shop-logo')).toBeVisible();
  await card.locator('.maplibregl-map[aria-busy=false]').waitFor();
  await page.evaluate(() => {
    window.opened = [];
    window.open = url => void window.opened.push(url);
  });
  await ui.button('Call', card).click();
  await ui.button('Directions', card).click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    'tel:+96522456789',
    expect.stringContaining('29.337500,48.075600'),
  ]);
});

test('hours are set without typing', async ({world, open}) => {
  const {page, ui, saved} = await onStoreTab(open, await world.owner(), t);
  await ui.edit('hours');
  await page.getByRole('button', {name: /Same every day/}).click();
  await ui.pickTime(ui.picker('Closes'), '1', '30', 'am');
  await expect(page.getByText('Closes the next day.')).toBeVisible();

  await ui.unfold('Friday');
  await ui.radio('Closed').click();
  await ui.unfold('Sunday');
  await ui.button('Add a shift').click();
  await ui.pickTime(ui.picker('Closes').first(), '5');
  await ui.pressSave();
  await expect(
    page.getByRole('group', {name: 'Sunday'}).getByRole('alert'),
  ).toHaveText(t('store.hours.overlap'));
  await ui.pickTime(ui.picker('Closes').first(), '2');
  await ui.button('Copy to…').click();
  await page.getByRole('checkbox', {name: 'Monday'}).click();
  await ui.button('Copy').click();
  await ui.unfold('Thursday');
  await ui.radio('24 hours').click();

  await ui.button('Add Other dates').click();
  await ui.picker('Last day').click();
  await page.getByRole('checkbox', {name: '9 March 2027', exact: true}).click();
  await ui.button('Add Eid al-Fitr').click();
  await expect(page.getByText(t('store.hours.datesClash'))).toHaveCount(2);
  await ui
    .button('Remove', page.getByRole('group', {name: 'Special hours'}))
    .click();
  await ui.save();

  expect((await saved()).hours).toBe(
    'Sa,Tu-We 08:00-01:30, Su-Mo 08:00-14:00,16:00-01:30, Th 00:00-24:00; ' +
      '2027 Mar 09-2027 Mar 11 off "Eid al-Fitr"; 2027 Mar 09 00:00-01:30',
  );
  await expect(ui.card('hours')).toContainText('Opens tomorrow 8 am');

  await ui.edit('hours');
  await expect(page.getByRole('group', {name: 'Eid al-Fitr'})).toContainText(
    '9 March – 11 March',
  );
  await ui.button(t('store.hours.remove')).click();
  await ui.save();
  expect((await saved()).hours).toBe('');
});

test('a pin moved abroad brings its zone, and offers its currency until the first entry', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const {page, ui, saved} = await onStoreTab(open, owner, t);
  const moveTo = async pin => {
    await ui.edit('location');
    await ui.button(t('store.location.move')).click();
    await ui.pinAt(pin);
    await ui.button(t('map.doubt.keep')).click();
  };
  await moveTo('26.2285, 50.586');
  await expect(ui.picker('Currency')).toContainText('Bahraini dinar');
  await owner.record(await owner.addByHand(), 'charge', '1');
  await ui.pressSave();
  await expect(page.getByRole('alert')).toContainText(
    t('errors.request.currency_locked'),
  );
  await ui.back();
  await ui.button('Discard').click();

  await ui.edit('terms');
  await expect(ui.picker('Currency')).toBeDisabled();
  await ui.back();
  await moveTo('26.2285, 50.586');
  await ui.save();
  expect(await saved()).toMatchObject({
    lat: 26.2285,
    lng: 50.586,
    currency: 'KWD',
    timeZone: 'Asia/Bahrain',
  });
});

test('leaving with changes asks, and a draft outlives a lost connection and a closed app', async ({
  world,
  open,
}) => {
  const {page, ui, saved} = await onStoreTab(open, await world.owner(), t);
  await ui.edit('about');
  await ui.field('name').fill('Thrown away');
  await page.goBack();
  await ui.button('Keep editing').click();
  await expect(ui.field('name')).toHaveValue('Thrown away');
  await ui.back();
  await ui.button('Discard').click();
  await ui.edit('about');
  await expect(ui.field('name')).toHaveValue('Al Noor Grocery');

  await page.context().setOffline(true);
  await ui.field('name').fill('Al Noor Market');
  await ui.pressSave();
  await expect(page.getByRole('alert')).toContainText(t('saving.kept'));
  await ui.button('Finish later').click();
  await expect(ui.card('about')).toContainText('Al Noor Grocery');

  await page.context().setOffline(false);
  await page.reload();
  await ui.openTab();
  await ui.button('Continue editing').click();
  await expect(ui.field('name')).toHaveValue('Al Noor Market');
  await ui.save();
  await expect(ui.button('Continue editing')).toBeHidden();
  expect((await saved()).name).toBe('Al Noor Market');
  await expect.poll(ui.deviceStorage).not.toContain('store-draft');
});

test('a failed logo upload loses neither the picture nor anything else', async ({
  world,
  open,
}) => {
  const {page, ui, saved} = await onStoreTab(open, await world.owner(), t);
  await ui.edit('logo');
  await ui.button(t('store.logo.add')).click();
  await ui.pickLogo({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('no picture'),
  });
  await expect(ui.dialog).toContainText(t('common.photo.failed'));
  await ui.pickLogo(await logoFile());
  await page.getByTestId('shop-logo').waitFor();
  await page.route('**/media?*', route => route.abort(), {times: 1});
  await ui.pressSave();
  await ui.button('Finish later').click();

  await ui.edit('terms');
  await ui.field('dueDay').fill('7');
  await ui.save();
  expect(await saved()).toMatchObject({defaultDueDay: 7, logoKey: null});

  await page.reload();
  await ui.openTab();
  await ui.button('Continue editing').click();
  await ui.save();
  await expect(ui.card('about').getByTestId('shop-logo')).toBeVisible();
  await expect
    .poll(() => ui.deviceStorage('credit-book-photos'))
    .not.toContain('data:image');

  await ui.edit('logo');
  await ui.button('Remove').click();
  await ui.save();
  await expect(ui.card('about').getByTestId('shop-initials')).toHaveText('NG');
  expect(await saved()).toMatchObject({defaultDueDay: 7, logoKey: null});
});

test('a save over another phone’s newer save shows both, and keeps the rest of each', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const {page, ui, saved} = await onStoreTab(open, owner, t);
  const {ui: other} = await onStoreTab(open, owner, t);
  await ui.edit('about');
  await ui.field('name').fill('Name from here');
  await ui.field('altName').fill('النور');
  await ui.field('phone').fill('50000002');

  await other.edit('about');
  await other.field('name').fill('Name from there');
  await other.field('phone').fill('50000003');
  await other.save();
  await other.edit('terms');
  await other.field('dueDay').fill('20');
  await other.save();

  await ui.pressSave();
  const names = page
    .getByRole('radiogroup', {name: 'Shop name'})
    .getByRole('radio');
  await expect(names).toContainText(['Name from here', 'Name from there']);
  await expect(ui.dialog.getByRole('radiogroup')).toHaveCount(2);
  await ui.button('Cancel').click();
  expect((await saved()).altName).toBeNull();

  await ui.pressSave();
  await names.last().click();
  await ui.button('Keep chosen').click();
  await expect(other.card('about')).toContainText('النور');
  expect(await saved()).toMatchObject({
    name: 'Name from there',
    altName: 'النور',
    phone: '+96550000002',
    defaultDueDay: 20,
  });
});

test('a mode needs its key, and a key is neither shown again nor left on the device', async ({
  world,
  open,
}) => {
  const {page, ui, saved} = await onStoreTab(open, await world.owner(), t);
  const printed = [];
  page.on('console', line => printed.push(line.text()));
  const testKey = page.getByLabel('Test secret key');
  await ui.edit('payments');
  await expect(ui.radio('Test')).toBeDisabled();
  await testKey.fill(' sk_test_made_up ');
  await ui.radio('Test').click();
  await expect(ui.radio('Live')).toBeDisabled();

  await page.route('**/stores/me/payment', route => route.abort(), {times: 1});
  await ui.pressSave();
  await expect(page.getByRole('alert')).toContainText(
    t('errors.request.network'),
  );
  expect(await ui.deviceStorage()).not.toContain('made_up');
  await ui.save();
  expect(await saved()).toMatchObject({
    payMode: 'test',
    hasTestKeys: true,
    hasLiveKeys: false,
  });

  await ui.edit('payments');
  await expect(testKey).toHaveValue('');
  await page.getByLabel('Live secret key').fill('sk_live_made_up');
  await ui.radio('Live').click();
  await ui.save();
  await expect(ui.card('payments')).toContainText('Live');
  const everything =
    (await ui.deviceStorage()) + (await page.content()) + printed;
  expect(everything).toContain('hasLiveKeys');
  expect(everything).not.toContain('made_up');

  await ui.edit('payments');
  await ui.button('Remove the live key').click();
  await expect(ui.dialog).toContainText('Card payments will be turned off.');
  await ui.button('Remove').click();
  await expect(ui.radio('Off')).toBeChecked();
  expect(await saved()).toMatchObject({
    payMode: 'none',
    hasTestKeys: true,
    hasLiveKeys: false,
  });
});

test.describe('on a server without a card provider', () => {
  test.use({serverEnv: {PAYMENT_GATEWAY: undefined}});

  test('Live stays off and says why', async ({world, open}) => {
    const {page, ui} = await onStoreTab(open, await world.owner(), t);
    await ui.edit('payments');
    await page.getByLabel('Live secret key').fill('sk_live_made_up');
    await expect(
      page.getByText(t('errors.request.live_unavailable')),
    ).toBeVisible();
    await expect(ui.radio('Live')).toBeDisabled();
  });
});
