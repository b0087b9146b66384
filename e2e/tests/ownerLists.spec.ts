import {expect, test} from '../harness';
import {ownerAt} from '../harness/ownerSteps';

test('History goes by the store’s date, and a range includes both its days', async ({
  world,
  open,
}) => {
  world.setTime('2027-01-20T09:00:00+03:00');
  const owner = await world.owner();
  const account = await owner.addByHand();
  world.setTime('2027-03-15T09:00:00+03:00');
  await owner.record(account, 'charge', '1', {
    occurredAt: '2027-01-31T23:59:00+03:00',
  });
  await owner.record(account, 'charge', '2', {
    occurredAt: '2027-02-01T00:00:00+03:00',
  });
  await owner.record(account, 'payment', '3', {
    occurredAt: '2027-03-10T21:30:00Z',
  });
  const page = await open(owner, {timezoneId: 'America/Los_Angeles'});
  const at = ownerAt(page);
  await at.tap('History');
  await expect(at.shown('entry')).toHaveCount(3);
  await page.getByRole('radio', {name: 'Payments'}).click();
  await expect(at.shown('entry')).toHaveCount(1);
  await expect(at.shown('entries').getByRole('heading')).toHaveText('11 March');
  await at.tap('Any date');
  await at.tap('Previous month');
  await at.tap('Previous month');
  for (const day of [31, 1])
    await page
      .getByRole('checkbox', {name: `${day} January 2027`, exact: true})
      .click();
  await at.tap('Show entries');
  await expect(at.text('No entries match these filters.')).toBeVisible();
  await page.getByRole('radio', {name: 'All'}).click();
  await expect(at.shown('entry')).toHaveText([/11:59 pm.*1\.000/]);
});

test('long lists mount few rows, and one change fetches little', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const inBatches = async (count, make) => {
    for (let done = 0; done < count; done += 50)
      await Promise.all(
        Array.from({length: 50}, (_, index) => make(done + index)),
      );
  };
  const account = await owner.addByHand({
    name: 'Aaa Demo',
    creditLimit: '9000',
  });
  await inBatches(450, index => owner.addByHand({name: `Customer ${index}`}));
  const {entry: oldest} = await owner.record(account, 'charge', '7', {
    note: 'The oldest',
  });
  await inBatches(300, () => owner.record(account, 'charge', '1'));
  const page = await open(owner);
  const at = ownerAt(page);
  await page.getByLabel('Search by name').fill('449');
  await expect(at.shown('customer')).toHaveCount(1);
  await at.tap('Clear');
  await at.openCustomer('Aaa');
  await expect(async () => {
    await at
      .shown('entries')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(at.text('The oldest')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});
  await expect
    .poll(() => page.getByTestId(/^(entry|customer)$/).count())
    .toBeLessThan(100);

  const fetched: string[] = [];
  page.on('request', request => fetched.push(new URL(request.url()).pathname));
  await owner.call('PATCH', `/entries/${oldest.id}`, {
    note: 'Changed elsewhere',
  });
  await expect(at.text('Changed elsewhere')).toBeVisible();
  await expect(at.shown('balance')).toHaveText('KD 307.000');
  expect(fetched).not.toContain('/accounts');
  expect(
    fetched.filter(path => path.endsWith('/entries')).length,
  ).toBeLessThanOrEqual(3);
});

test('History draws every row after fast scrolling and a change of filter', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const account = await owner.addByHand({creditLimit: '9000'});
  for (let n = 0; n < 180; n++)
    await owner.record(account, n % 2 ? 'charge' : 'payment', '1', {
      note: `No. ${n}.`,
    });
  const page = await open(owner);
  const at = ownerAt(page);
  await at.tap('History');
  const list = at.shown('entries');
  for (const [filter, newest, oldest] of [
    ['All', 179, 0],
    ['Payments', 178, 0],
    ['All', 179, 0],
    ['Charges', 179, 1],
  ]) {
    await page.getByRole('radio', {name: filter}).dispatchEvent('click');
    await expect(at.text(`No. ${newest}.`)).toBeInViewport();
    await expect(async () => {
      await list.evaluate(view => (view.scrollTop = view.scrollHeight));
      await expect(at.text(`No. ${oldest}.`)).toBeInViewport({timeout: 200});
    }).toPass({intervals: [50], timeout: 30_000});
  }
});
