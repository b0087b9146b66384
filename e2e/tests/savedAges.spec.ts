import {expect, signIn, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';
import {goBack, openShop, shopOf} from '../harness/shopLists';

test('Record entry and Customer settings state the age of saved figures', async ({
  world,
  open,
}) => {
  const shop = await shopOf(world, await world.customer());
  await shop.enter('charge', '50');
  const owner = ownerAt(await open(shop));
  await owner.openCustomer('Sara Demo');
  await world.stop();
  const age = owner.text(/Could not refresh\. Figures as of Today/);
  await expect(age).toBeVisible();

  await owner.tap('Charge');
  await expect(owner.field('Amount')).toBeVisible();
  await expect(age).toBeVisible();
  await owner.back();
  await owner.tap('Settings');
  await expect(owner.field('Credit limit')).toBeVisible();
  await expect(age).toBeVisible();
});

test("a ledger's older entries state their own age when only the newest could be refreshed", async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  const shop = await shopOf(world, customer);
  await shop.enter('charge', '7', {note: 'The oldest'});
  for (let n = 0; n < 55; n++) await shop.enter('charge', '0.1');
  const page = await open();
  await page.clock.install({time: world.now()});
  await page.reload();
  await signIn(page, world, customer.email);
  const oldest = page.getByTestId('entry').filter({hasText: 'The oldest'});
  const scrollToOldest = () =>
    expect(async () => {
      await page.getByTestId('entries').evaluate(list => list.scrollBy(0, 900));
      await expect(oldest).toBeInViewport({timeout: 200});
    }).toPass({intervals: [0]});
  await openShop(page, 'Al Noor Grocery');
  await scrollToOldest();
  await goBack(page);

  await world.passDays(4);
  await page.clock.setSystemTime(world.now());
  await page.route(/\/entries\?.*cursor=/, route => route.abort());
  await shop.enter('payment', '2');
  await openShop(page, 'Al Noor Grocery');
  await expect(page.getByTestId('entry').first()).toContainText('Payment');
  await expect(page.getByText(/Could not refresh/)).toBeHidden();
  await scrollToOldest();
  const age = page.getByText(/Could not refresh\. Entries as of 5\sMarch/);
  await expect(age).toBeInViewport();

  await page.route(/\/entries\/[^/]+$/, route => route.abort());
  await oldest.click();
  await expect(page.getByText(/Last updated 5\sMarch/)).toBeVisible();
  await goBack(page);

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Try again'}).click();
  await expect(age).toBeHidden();
});
