import type {Page} from '@playwright/test';
import {expect, wordsIn} from './index';

/** Waits until every map on the page has stopped moving and drawn its tiles. */
export async function mapsDrawn(page: Page) {
  await page.locator('.maplibregl-canvas').last().waitFor();
  await page.evaluate(
    () =>
      new Promise(done =>
        requestAnimationFrame(() => requestAnimationFrame(done)),
      ),
  );
  await expect(
    page.locator('.maplibregl-map[aria-busy=true]:visible'),
  ).toHaveCount(0, {timeout: 60_000});
}

/** An owner's hands on the pin picker. */
export function pickerOn(page: Page, language = 'en') {
  const t = wordsIn(language);
  const dialog = page.getByRole('dialog', {name: t('map.picker.title')});
  const button = key => page.getByRole('button', {name: t(key), exact: true});
  const box = dialog.getByLabel(t('map.picker.search'));
  const pin = dialog.getByRole('img', {name: t('map.pin')});
  const figures = dialog.getByText(/\d\.\d{6}, -?\d+\.\d{6}/);

  return {
    dialog,
    button,
    box,
    pin,
    figures,
    /** From the owner's home screen. */
    async open() {
      await page.getByRole('tab', {name: t('common.tabs.store')}).click();
      const section = t('store.section.location');
      await page
        .getByRole('button', {name: t('store.edit.open', {section})})
        .click();
      await button('store.location.move').click();
      await pin.waitFor();
      await mapsDrawn(page);
    },
    async enter(text) {
      await box.fill(text);
      await box.press('Enter');
      await expect(box).toHaveValue('');
      await mapsDrawn(page);
    },
    /** A spot on the screen, so many pixels from the middle of the map. */
    async spot(right, down) {
      const {x, y, width, height} = await dialog
        .locator('canvas')
        .boundingBox();
      return {
        x: Math.round(x + width / 2 + right),
        y: Math.round(y + height / 2 + down),
      };
    },
    /** Where on the screen the pin's tip is. */
    async tip() {
      const {x, y, width, height} = await pin.boundingBox();
      return {x: x + width / 2, y: y + height};
    },
    async drag(from, to) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, {steps: 4});
      await page.mouse.up();
    },
    /** The coordinates that the picker shows. */
    async point() {
      const [lat, lng] = (await figures.textContent())
        .match(/-?\d+\.\d+/g)
        .map(Number);
      return {lat, lng};
    },
  };
}
