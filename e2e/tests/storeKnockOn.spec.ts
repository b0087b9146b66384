import {expect, test, wordsIn} from '../harness';
import {onStoreTab} from '../harness/storeScreens';

const t = wordsIn('en');

test('small hours added after Thursday’s evening are that night’s', async ({
  world,
  open,
}) => {
  world.setTime('2027-03-05T01:00:00+03:00');
  const {page, ui, saved} = await onStoreTab(
    open,
    await world.owner({hours: 'Sa-Th 18:00-23:00'}),
    t,
  );
  await expect(ui.card('hours')).toContainText('Opens tomorrow 6 pm');
  await ui.edit('hours');
  await ui.unfold('Thursday');
  await ui.button('Add a shift').click();
  await ui.pickTime(ui.picker('Closes').first(), '11');
  await ui.pickTime(ui.picker('Opens').last(), '12', '30', 'am');
  await ui.pickTime(ui.picker('Closes').last(), '3', 'am');
  await expect(page.getByText(t('store.hours.thatNight'))).toBeVisible();
  await ui.save();
  expect((await saved()).hours).toBe(
    'Sa-Th 18:00-23:00, Fr 00:30-03:00 open "night"',
  );
  await expect(ui.card('hours')).toContainText('Open until 3 am');
  await expect(ui.card('hours')).toContainText(
    /Thursday6 pm – 11 pm\s12:30 am – 3 amFridayClosed/,
  );
});

test('a new currency keeps the limits’ worth, and going back restores the typed one', async ({
  world,
  open,
}) => {
  const owner = await world.owner({defaultCreditLimit: '75.5'});
  const {id} = await owner.addByHand({creditLimit: '50'});
  const {page, ui, saved} = await onStoreTab(open, owner, t);
  await ui.edit('terms');
  await ui.choose('Currency', 'Iraqi dinar');
  await expect(ui.field('limit')).toHaveValue('302,000.000');
  await ui.choose('Currency', 'Kuwaiti dinar');
  await expect(ui.field('limit')).toHaveValue('75.500');
  await ui.back();

  await ui.edit('location');
  await ui.button(t('store.location.move')).click();
  await ui.pinAt('33.3152, 44.3661');
  await ui.button(t('map.doubt.keep')).click();
  await expect(page.getByText(/The pin moved \d+/)).toBeVisible();
  await expect(ui.field('limit')).toHaveAccessibleDescription(
    t('store.terms.converted'),
  );
  await ui.save();
  expect(await saved()).toMatchObject({
    currency: 'IQD',
    defaultCreditLimit: '302000.000',
  });
  expect(await owner.call('GET', `/accounts/${id}`)).toMatchObject({
    currency: 'IQD',
    creditLimit: '200000.000',
  });
});

test('a long move offers to mend the area in the address', async ({
  world,
  open,
}) => {
  const owner = await world.owner({
    addressText: 'Salmiya, Block 4',
    area: {en: 'Salmiya', ar: 'السالمية'},
  });
  const {page, ui, saved} = await onStoreTab(open, owner, t);
  await ui.edit('location');
  await ui.button(t('store.location.move')).click();
  await ui.pinAt('29.0825, 48.1303');
  await ui.button(t('map.doubt.keep')).click();
  await expect(page.getByText(/The address still says/)).toBeVisible();
  await page.getByRole('button', {name: /^Change it to/}).click();
  await expect(page.getByText(/The address still says/)).toBeHidden();
  await ui.save();
  const {area, addressText} = await saved();
  expect(area.en).not.toBe('Salmiya');
  expect(addressText).toBe(`${area.en}, Block 4`);
});

test('a chosen zone outlives the pin picker, and leaves the phone’s country alone', async ({
  world,
  open,
}) => {
  const {ui, saved} = await onStoreTab(open, await world.owner(), t);
  await ui.edit('location');
  await ui.choose('Time zone', 'Bahrain time');
  await ui.button(t('store.location.move')).click();
  await ui.button(t('map.picker.confirm')).click();
  await expect(ui.picker('Time zone')).toContainText('Bahrain time');
  await ui.save();
  await ui.edit('about');
  await ui.field('phone').fill('6600 1234');
  await ui.save();
  expect(await saved()).toMatchObject({
    timeZone: 'Asia/Bahrain',
    currency: 'KWD',
    phone: '+96566001234',
  });
});

test('a second English name is not taken for the Arabic one', async ({
  world,
  open,
}) => {
  const {page, ui, saved} = await onStoreTab(
    open,
    await world.owner({altName: 'Noor'}),
    t,
  );
  await page.getByRole('button', {name: 'Add the name in Arabic'}).click();
  await ui.field('altName').fill('Noor Market');
  await ui.pressSave();
  await expect(ui.field('altName')).toHaveAccessibleDescription(
    t('store.about.sameScript.en'),
  );
  await ui.field('altName').fill('النور');
  await ui.save();
  expect((await saved()).altName).toBe('النور');
});
