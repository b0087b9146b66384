import sharp from 'sharp';
import {expect, test, wordsIn} from '../harness';
import {wideSign} from '../harness/mapSign';
import {storeScreens} from '../harness/storeScreens';

/** The colours at the top middle, middle left and middle right of a square picture. */
async function coloursOf(picture: Buffer) {
  const side = 100;
  const pixels = await sharp(picture)
    .resize(side, side, {fit: 'fill'})
    .removeAlpha()
    .raw()
    .toBuffer();
  return [
    [50, 10],
    [5, 50],
    [95, 50],
  ].map(([x, y]) => {
    const [red, , blue] = pixels.subarray((y * side + x) * 3);
    return red < 128 ? 'blue' : blue < 128 ? 'red' : 'white';
  });
}

async function withSignChosen(world, open, language = 'en') {
  const t = wordsIn(language);
  const owner = await world.owner();
  const page = await open(owner, {language});
  const ui = storeScreens(page, t);
  await ui.openTab();
  await ui.edit('logo');
  await ui.button(t('store.logo.add')).click();
  await ui.pickLogo(await wideSign());
  const stage = page.getByRole('img', {name: t('map.crop.stage')});
  await stage.waitFor();
  await expect(ui.dialog).toBeHidden();
  return {
    t,
    page,
    ui,
    stage,
    shows: colours =>
      expect
        .poll(async () => coloursOf(await stage.screenshot()))
        .toEqual(colours),
    async stored() {
      const {logoKey} = await owner.call('GET', '/stores/me');
      const {accessToken} = await world.signIn(owner.email);
      const path = `/media/${logoKey}?size=thumb`;
      const reply = await world.request('GET', path, undefined, accessToken);
      const body = Buffer.from(await reply.arrayBuffer());
      const {width, height} = await sharp(body).metadata();
      return {width, height, colours: await coloursOf(body)};
    },
  };
}

test('a wide sign is kept whole unless the owner crops it', async ({
  world,
  open,
}) => {
  const {ui, shows, stored} = await withSignChosen(world, open);
  const colours = ['white', 'red', 'blue'];
  await shows(colours);
  await ui.save();
  expect(await stored()).toEqual({width: 256, height: 256, colours});
});

for (const language of ['en', 'ar']) {
  test(`the square dragged onto a sign's emblem outlives a failed upload and a reload, and is stored sharp (${language})`, async ({
    world,
    open,
  }) => {
    const {t, page, ui, stage, shows, stored} = await withSignChosen(
      world,
      open,
      language,
    );
    await ui.radio(t('map.crop.fill')).click();
    await shows(['blue', 'blue', 'blue']);
    for (let drags = 0; drags < 2; drags++) {
      const {x, y} = await stage.boundingBox();
      await page.mouse.move(x + 10, y + 110);
      await page.mouse.down();
      await page.mouse.move(x + 260, y + 110, {steps: 25});
      await page.mouse.up();
    }
    const colours = ['red', 'red', 'red'];
    await shows(colours);

    await page.route(/\/media\?/, route => route.abort(), {times: 1});
    await ui.pressSave();
    await page.getByRole('alert').waitFor();
    await page.reload();
    await ui.openTab();
    await ui.edit('logo');
    await shows(colours);
    await ui.save();
    expect(await stored()).toEqual({width: 256, height: 256, colours});
  });
}

test('after a lost reply, the square of the sign that shows at Save is the one stored', async ({
  world,
  open,
}) => {
  const {t, page, ui, stored} = await withSignChosen(world, open);
  await page.route('**/stores/me', async route => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await ui.pressSave();
  await page.getByRole('alert').waitFor();
  await page.unroute('**/stores/me');
  await ui.radio(t('map.crop.fill')).click();
  await ui.save();
  expect((await stored()).colours).toEqual(['blue', 'blue', 'blue']);
});

test('the zoom buttons go from the whole sign to a part of it, and stop at each end', async ({
  world,
  open,
}) => {
  const {t, ui, shows, stored} = await withSignChosen(world, open);
  const zoomIn = ui.button(t('map.zoomIn'));
  const zoomOut = ui.button(t('map.zoomOut'));
  await expect(zoomOut).toBeDisabled();
  await zoomIn.click();
  await zoomOut.click();
  await expect(ui.radio(t('map.crop.whole'))).toBeChecked();
  for (let presses = 0; presses < 10; presses++) await zoomIn.click();
  await expect(zoomIn).toBeDisabled();
  for (let presses = 0; presses < 6; presses++) await zoomOut.click();
  const colours = ['white', 'blue', 'blue'];
  await shows(colours);
  await ui.save();
  expect((await stored()).colours).toEqual(colours);
});
