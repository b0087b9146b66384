import {expect, signIn, test} from '../harness';

const email = 'new@example.com';
const tab = (page, name) => page.getByRole('tab', {name});
const button = (page, name) => page.getByRole('button', {name, exact: true});
const codeField = page => page.getByLabel('Code', {exact: true});

async function askForCode(page) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
}

async function enter(page, code) {
  await codeField(page).fill(code);
  await button(page, 'Sign in').click();
}

async function asStranger(world, times, path, body) {
  for (let done = 0; done < times; done++) {
    await fetch(world.url + path, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
  }
}

test('a burnt code is called spent, and one more letter signs in despite the stranger', async ({
  world,
  open,
}) => {
  const page = await open();
  await askForCode(page);
  await enter(page, '000000000000');
  await page.getByText('That code is wrong. Check it').waitFor();
  const guess = {email, code: '000000000000'};
  await asStranger(world, 4, '/auth/verify', guess);
  const burnt = world.codeFor(email);
  await enter(page, burnt);
  await page.getByText('That code no longer works').waitFor();

  let letters = 0;
  page.on(
    'request',
    request => request.url().endsWith('/auth/code') && letters++,
  );
  await button(page, 'Send again').dblclick({delay: 60});
  await page.getByText('Sent. Use the code').waitFor();
  await expect(page.getByText('That code no longer works')).toBeHidden();
  await expect(codeField(page)).toHaveValue('');

  await asStranger(world, 40, '/auth/verify', guess);
  await enter(page, burnt);
  await page.getByText('Use the 12-digit code').waitFor();
  await enter(page, world.codeFor(email));
  await page.getByLabel('Your name').waitFor();
  expect(letters).toBe(1);
});

test('when a stranger has used up the letters, the code in the inbox signs in', async ({
  world,
  open,
}) => {
  await asStranger(world, 6, '/auth/code', {email});
  const page = await open();
  await askForCode(page);
  await page.getByText('a code that still works').waitFor();
  await enter(page, world.codeFor(email));
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a wait says how long it is', async ({open}) => {
  const page = await open();
  await page.route('**/auth/code', route =>
    route.fulfill({
      status: 429,
      headers: {'retry-after': '420'},
      json: {error: {code: 'rate_limited', liveCode: 'none'}},
    }),
  );
  await askForCode(page);
  await expect(page.getByRole('alert')).toContainText('7 minutes');
});

test('the code step survives a restart, until it is left or done', async ({
  world,
  open,
}) => {
  const page = await open();
  await askForCode(page);
  await button(page, 'Use another address').click();
  await page.getByLabel('E-mail address').waitFor();
  await page.reload();
  await askForCode(page);
  await codeField(page).waitFor();
  await page.reload();
  await enter(page, world.codeFor(email));
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
});

test('a second device takes the language chosen at the first sign-in', async ({
  world,
  open,
}) => {
  const first = await open();
  await button(first, 'العربية').click();
  await signIn(first, world, email, 'ar');
  await first.getByLabel('اسمك').fill('سارة');
  await first.getByRole('button', {name: 'أنا زبون'}).click();
  await tab(first, 'محلاتي').waitFor();
  const second = await open();
  await signIn(second, world, email);
  await expect(tab(second, 'محلاتي')).toBeVisible();
});

test('a second device opens on the side in use, and not on an abandoned set-up', async ({
  world,
  open,
}) => {
  const curious = await world.customer({
    roles: ['customer', 'owner'],
    side: 'owner',
  });
  await expect(tab(await open(curious), 'My shops')).toBeVisible();

  const owner = await world.owner();
  const first = await open(owner);
  for (const [action, home] of [
    ['Switch to customer', 'My shops'],
    ['Switch to my shop', 'Customers'],
  ]) {
    await tab(first, 'Settings').click();
    const told = first.waitForResponse(
      reply => reply.request().method() === 'PATCH',
    );
    await first.getByRole('button', {name: action}).click();
    await told;
    await expect(tab(await open(owner), home)).toBeVisible();
  }
});

test('Settings opens from Role choice and store set-up, and keeps what was typed', async ({
  world,
  open,
}) => {
  const page = await open();
  await signIn(page, world, email);
  await page.getByLabel('Your name').fill('Omar');
  await button(page, 'Settings').click();
  await page.getByRole('button', {name: 'Delete my data'}).waitFor();
  await expect(page.getByRole('button', {name: /Switch to/})).toBeHidden();
  await button(page, 'Back').click();
  await page.getByRole('button', {name: 'I run a shop'}).click();

  await page.getByRole('heading', {name: 'Set up your store'}).waitFor();
  await button(page, 'Settings').click();
  await page.getByRole('button', {name: 'Omar'}).waitFor();
  await page.getByRole('button', {name: 'Delete my data'}).click();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete for good').click();
  await page.getByLabel('E-mail address').waitFor();
});
