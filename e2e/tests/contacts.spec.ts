import {expect, test} from '../harness';

test('a browser offers contacts only if it has a picker, and those picked become customers', async ({
  world,
  open,
}) => {
  const owner = await world.owner();
  const page = await open(owner);
  const settings = page.getByRole('tab', {name: 'Settings'});
  const offer = page.getByRole('button', {name: 'From contacts'});
  await settings.click();
  await expect(page.getByText('Export the book')).toBeVisible();
  await expect(offer).toBeHidden();

  // Only Chrome on Android has the real one.
  await page.addInitScript(() => {
    const answers = [
      [],
      [
        {name: ['أبو سالم'], tel: ['٦٠٠٠ ٠٠٠١']},
        {name: ['Mona Demo'], tel: []},
      ],
    ];
    navigator.contacts = {select: async () => answers.shift()};
  });
  await page.reload();
  await settings.click();
  await offer.click();
  await offer.click();
  await page.getByRole('button', {name: 'Add 2 customers'}).click();
  await expect(page.getByText('2 customers added')).toBeVisible();
  const {items} = await owner.call('GET', '/accounts');
  expect(items.map(({name, phone}) => [name, phone]).sort()).toEqual([
    ['Mona Demo', null],
    ['أبو سالم', '+96560000001'],
  ]);
});
