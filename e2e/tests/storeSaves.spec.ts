import {expect, test, wordsIn} from '../harness';
import {ownerAt} from '../harness/ownerSteps';
import {faultsOn, stopEvents} from '../harness/storeFaults';
import {storeScreens} from '../harness/storeScreens';

const t = wordsIn('en');
const DAILY = 'Mo-Su 08:00-23:00';

async function phoneOf(owner, open, {events}) {
  const page = await open(owner);
  if (!events) await stopEvents(page);
  const saved = () => owner.call('GET', '/stores/me');
  const ui = storeScreens(page, t);
  const alert = page.getByRole('alert');
  return {
    page,
    ui,
    saved,
    alert,
    at: ownerAt(page),
    store: faultsOn(page, '**/stores/me'),
    elsewhere: async change =>
      owner.call('PUT', '/stores/me', {...(await saved()), ...change}),
    async saveUnanswered(button = t('common.save')) {
      await ui.button(button).click();
      await expect(alert).toContainText(t('saving.unsure'));
    },
  };
}

for (const events of [true, false]) {
  test.describe(events ? 'with live updates' : 'on a stale copy', () => {
    test('a phone and hours typed back after a lost reply are stored', async ({
      world,
      open,
    }) => {
      const {ui, saved, store, elsewhere, saveUnanswered} = await phoneOf(
        await world.owner({hours: DAILY}),
        open,
        {events},
      );
      await ui.openTab();
      await ui.edit('about');
      const before = await ui.field('phone').inputValue();
      await ui.field('phone').fill('50000002');
      await store.loseReply();
      await saveUnanswered();
      expect(await elsewhere({name: 'From there'})).toMatchObject({
        phone: '+96550000002',
      });
      await ui.field('phone').fill(before);
      await ui.save();
      expect(await saved()).toMatchObject({
        phone: '+96550000001',
        name: 'From there',
      });

      await ui.edit('hours');
      await ui.unfold('Friday');
      await ui.radio('Closed').click();
      await store.loseReply();
      await saveUnanswered();
      await ui.radio('Open').click();
      await ui.save();
      expect((await saved()).hours).toBe(DAILY);
    });

    test('an entry and a limit typed back after a lost reply are stored', async ({
      world,
      open,
    }) => {
      const owner = await world.owner();
      const account = await owner.addByHand();
      const {entry} = await owner.record(account, 'charge', '7');
      const {page, at, saveUnanswered} = await phoneOf(owner, open, {events});
      await at.openCustomer('Khaled');
      await at.tap('Settings');
      await at.field('Credit limit').fill('250');
      await faultsOn(page, `**/accounts/${account.id}`).loseReply();
      await saveUnanswered();
      await owner.call('PATCH', `/accounts/${account.id}`, {dueDay: 20});
      await at.field('Credit limit').fill('100.000');
      await at.tap('Save');
      await expect(at.field('Credit limit')).toBeHidden();
      expect(await owner.call('GET', `/accounts/${account.id}`)).toMatchObject({
        creditLimit: '100.000',
        dueDay: 20,
      });

      await at.shown('entry').click();
      await at.tap('Edit');
      await at.field('Amount').fill('9');
      await faultsOn(page, `**/entries/${entry.id}`).loseReply();
      await saveUnanswered();
      await owner.call('PATCH', `/entries/${entry.id}`, {note: 'From there'});
      await at.field('Amount').fill('7');
      await at.tap('Save');
      await expect(at.field('Amount')).toBeHidden();
      expect(await owner.call('GET', `/entries/${entry.id}`)).toMatchObject({
        amount: '7.000',
        note: 'From there',
      });
    });

    test('set-up stores what was changed after a lost reply', async ({
      world,
      open,
    }) => {
      const owner = await world.person({
        displayName: 'Omar Demo',
        roles: ['owner'],
      });
      const {page, ui, saved, store} = await phoneOf(owner, open, {events});
      await ui.toLastStep('29.3375, 48.0756', '50000001');
      // Reads fail too, as they do when a connection drops.
      await page.route('**/stores/me', route => route.abort());
      await store.loseReply();
      await ui.button(t('store.setup.finish')).click();
      await expect(page.getByRole('alert')).toContainText(t('saving.unsure'));
      expect((await saved()).listed).toBe(true);
      await page.getByRole('switch').click();
      await ui.field('dueDay').fill('25');
      await page.unroute('**/stores/me');
      if (events) {
        // The store that the first try made must not end set-up.
        await expect.poll(ui.deviceStorage).toContain('25');
        await page.reload();
        await ui.field('name').fill('Al Noor Market');
        await ui.next();
        await ui.next();
      }
      await ui.button(t('store.setup.finish')).click();
      await expect(page.getByRole('status')).toHaveText(t('store.setup.ready'));
      await expect(page.getByText(/No customers yet/)).toBeVisible();
      expect(await saved()).toMatchObject({
        listed: false,
        defaultDueDay: 25,
        name: events ? 'Al Noor Market' : 'Al Noor Grocery',
      });
    });
  });
}

test('set-up ends by itself when an unanswered save turns out to be stored', async ({
  world,
  open,
}) => {
  const owner = await world.person({
    displayName: 'Omar Demo',
    roles: ['owner'],
  });
  const {page, ui, store, saveUnanswered} = await phoneOf(owner, open, {
    events: false,
  });
  await ui.toLastStep('29.3375, 48.0756', '50000001');
  await store.loseReply();
  await saveUnanswered(t('store.setup.finish'));
  await page.reload();
  await expect(page.getByText(/No customers yet/)).toBeVisible();
  await expect.poll(ui.deviceStorage).not.toContain('store-draft');
});

test('set-up stays open for a change made while it was saving', async ({
  world,
  open,
}) => {
  const owner = await world.person({
    displayName: 'Omar Demo',
    roles: ['owner'],
  });
  const {page, ui, store, saved} = await phoneOf(owner, open, {events: false});
  await ui.toLastStep('29.3375, 48.0756', '50000001');
  const {arrived, release} = await store.holdReply();
  await ui.button(t('store.setup.finish')).click();
  await arrived;
  await page.getByRole('switch').click();
  release();
  await expect(page.getByText(t('saving.overtaken'))).toBeVisible();
  await ui.button(t('store.setup.finish')).click();
  await expect(page.getByText(/No customers yet/)).toBeVisible();
  expect((await saved()).listed).toBe(false);
});

test('the user’s own name typed back is stored, even in a form opened again', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const {page, at, saveUnanswered} = await phoneOf(owner, open, {
    events: false,
  });
  const openProfile = () =>
    page.getByRole('button', {name: /Omar Demo/}).click();
  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await openProfile();
  await at.field(t('auth.name')).fill('Wrong');
  await page.route('**/me', route =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await faultsOn(page, '**/me').loseReply();
  await saveUnanswered();
  await owner.call('PATCH', '/me', {phone: '+96550000009'});
  await at.back();
  await at.tap(t('saving.leave.confirm'));
  await openProfile();
  await expect(at.field(t('auth.name'))).toHaveValue('Omar Demo');
  await at.tap('Save');
  await expect(at.field(t('auth.name'))).toBeHidden();
  expect(await owner.call('GET', '/me')).toMatchObject({
    displayName: 'Omar Demo',
    phone: '+96550000009',
  });
});

test('an own retry after a 502 and a restart is not blamed on another device', async ({
  world,
  open,
}) => {
  const {page, ui, saved, alert, store, saveUnanswered} = await phoneOf(
    await world.owner(),
    open,
    {events: true},
  );
  await ui.openTab();
  await ui.edit('about');
  await ui.field('name').fill('First try');
  await store.loseReply(502);
  await saveUnanswered();
  await expect(alert).toContainText(t('errors.request.server_down'));
  await ui.field('name').fill('Second try');
  await ui.button('Finish later').click();
  await expect(page.getByText(/may not all be saved/)).toBeVisible();
  await page.reload();
  await ui.openTab();
  await ui.button('Continue editing').click();
  await ui.save();
  expect((await saved()).name).toBe('Second try');
});

test('leaving after a lost reply never calls the change unsaved, and shows what is stored', async ({
  world,
  open,
}) => {
  const {page, ui, store, saveUnanswered} = await phoneOf(
    await world.owner(),
    open,
    {events: false},
  );
  await ui.openTab();
  await ui.edit('terms');
  await ui.field('dueDay').fill('7');
  await store.loseReply();
  await saveUnanswered();
  await ui.back();
  await expect(ui.dialog).toContainText(t('saving.leave.message'));
  await ui.button(t('saving.leave.confirm')).click();
  await expect(ui.card('terms')).toContainText('Day 7');

  await ui.edit('terms');
  await ui.field('dueDay').fill('8');
  await store.loseReply();
  await saveUnanswered();
  await ui.button('Finish later').click();
  await expect(ui.card('terms')).toContainText('Day 8');
  await expect(ui.button('Continue editing')).toBeHidden();
  await expect.poll(ui.deviceStorage).not.toContain('store-draft');

  await store.loseReply();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(page.getByRole('switch')).toBeEnabled();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('text typed during a slow save stays, and is saved next', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const {entry} = await owner.record(await owner.addByHand(), 'charge', '7');
  const {page, ui, at, saved, store} = await phoneOf(owner, open, {
    events: true,
  });
  async function overtake(faults, field) {
    await field.fill('Sent');
    const {arrived, release} = await faults.holdReply();
    await ui.pressSave();
    await arrived;
    await field.fill('Sent, and more');
    release();
    await expect(page.getByText(t('saving.overtaken'))).toBeVisible();
    await expect(field).toHaveValue('Sent, and more');
    await ui.pressSave();
    await expect(field).toBeHidden();
  }
  await at.openCustomer('Khaled');
  await at.shown('entry').click();
  await at.tap('Edit');
  await overtake(faultsOn(page, `**/entries/${entry.id}`), at.field('Note'));
  expect((await owner.call('GET', `/entries/${entry.id}`)).note).toBe(
    'Sent, and more',
  );

  await page.reload();
  await ui.openTab();
  await ui.edit('about');
  await overtake(store, ui.field('name'));
  expect((await saved()).name).toBe('Sent, and more');
});

test('hours from two devices clash only on a day that both changed', async ({
  world,
  open,
}) => {
  const {page, ui, saved, elsewhere} = await phoneOf(
    await world.owner({hours: DAILY}),
    open,
    {events: false},
  );
  const eid = '2027 Mar 09-2027 Mar 11 off "Eid al-Fitr"';
  await ui.openTab();
  await ui.edit('hours');
  await ui.button('Add Eid al-Fitr').click();
  await elsewhere({hours: 'Mo-Sa 08:00-23:00'});
  await ui.save();
  expect((await saved()).hours).toBe(`Sa,Mo-Fr 08:00-23:00; ${eid}`);

  await ui.edit('hours');
  for (const day of ['Monday', 'Friday'])
    await ui.radio('Closed', await ui.unfold(day)).click();
  await elsewhere({hours: `Mo-Sa 08:00-23:00; Fr 13:00-23:00; ${eid}`});
  await ui.pressSave();
  const versions = page
    .getByRole('radiogroup', {name: 'Friday'})
    .getByRole('radio');
  await expect(ui.dialog.getByRole('radiogroup')).toHaveCount(1);
  await versions.filter({hasText: '1 pm – 11 pm'}).click();
  await ui.button('Keep chosen').click();
  await expect
    .poll(async () => (await saved()).hours)
    .toBe(`Sa,Tu-Th 08:00-23:00; Fr 13:00-23:00; ${eid}`);
});

test('when both move the pin, an address that only the other device edited stays', async ({
  world,
  open,
}) => {
  const {ui, saved, elsewhere} = await phoneOf(await world.owner(), open, {
    events: true,
  });
  await ui.openTab();
  await ui.edit('location');
  await ui.button(t('store.location.move')).click();
  await ui.pinAt('29.3381, 48.0751');
  await elsewhere({lat: 29.337, addressText: 'From there'});
  await ui.pressSave();
  await expect(ui.dialog.getByRole('radiogroup')).toHaveCount(1);
  await ui.button('Keep chosen').click();
  await expect
    .poll(saved)
    .toMatchObject({lat: 29.3381, addressText: 'From there'});
});

test('card payments turned off again after a lost reply are off', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.call('PUT', '/stores/me/payment', {
    testSecretKey: 'sk_test_made_up',
  });
  const {page, ui, saved, saveUnanswered} = await phoneOf(owner, open, {
    events: false,
  });
  await ui.openTab();
  await ui.edit('payments');
  await ui.radio('Test').click();
  await faultsOn(page, '**/stores/me/payment').loseReply();
  await saveUnanswered();
  expect((await saved()).payMode).toBe('test');
  await ui.radio('Off').click();
  await ui.save();
  expect((await saved()).payMode).toBe('none');
});

test('a hung save that reaches the server after a later one changes nothing', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  await owner.call('PUT', '/stores/me/payment', {
    testSecretKey: 'sk_test_made_up',
  });
  const account = await owner.addByHand();
  const {entry} = await owner.record(account, 'charge', '7');
  const {page, ui, at, saveUnanswered} = await phoneOf(owner, open, {
    events: false,
  });
  async function overtakeHung(path, change, changeBack) {
    await change();
    const arrive = await faultsOn(page, `**${path}`).hang();
    await saveUnanswered();
    await changeBack();
    await ui.pressSave();
    await expect(ui.button(t('common.save'))).toBeHidden();
    expect.soft(await arrive(), path).toBe(409);
  }
  async function retype(path, field, text) {
    const before = await field.inputValue();
    await overtakeHung(
      path,
      () => field.fill(text),
      () => field.fill(before),
    );
  }
  // The phone's copies are a change behind.
  await owner.call('PATCH', '/me', {phone: '+96550000009'});
  await at.openCustomer('Khaled');
  await at.tap('Settings');
  await owner.call('PATCH', `/accounts/${account.id}`, {dueDay: 20});

  await retype(`/accounts/${account.id}`, at.field('Credit limit'), '250');
  await at.shown('entry').click();
  await at.tap('Edit');
  await retype(`/entries/${entry.id}`, at.field('Amount'), '9');
  await page.reload();
  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await page.getByRole('button', {name: /Omar Demo/}).click();
  await retype('/me', at.field(t('auth.name')), 'Wrong');
  await ui.openTab();
  await ui.edit('payments');
  await overtakeHung(
    '/stores/me/payment',
    () => ui.radio('Test').click(),
    () => ui.radio('Off').click(),
  );

  for (const [path, stored] of Object.entries({
    [`/accounts/${account.id}`]: {creditLimit: '100.000', dueDay: 20},
    [`/entries/${entry.id}`]: {amount: '7.000', edited: false},
    '/me': {displayName: 'Omar Demo', phone: '+96550000009'},
    '/stores/me': {payMode: 'none'},
  }))
    expect(await owner.call('GET', path)).toMatchObject(stored);
});
