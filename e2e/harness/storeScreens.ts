import type {Locator, Page} from '@playwright/test';
import sharp from 'sharp';

/** A made-up logo, wider than it is high. */
export async function logoFile(colour = '#0b6e4f') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">
    <rect width="600" height="400" fill="${colour}"/>
    <circle cx="300" cy="200" r="120" fill="#ffd166"/>
    <circle cx="345" cy="170" r="100" fill="${colour}"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return {name: 'logo.png', mimeType: 'image/png', buffer};
}

/** What an owner does on the store's screens, in the words of `t`. */
export function storeScreens(page: Page, t) {
  const button = (name, within: Page | Locator = page) =>
    within.getByRole('button', {name, exact: true});
  const radio = (name, within: Page | Locator = page) =>
    within.getByRole('radio', {name, exact: true});
  /** A field that opens a picker is named "Label: value". */
  const picker = (label, within: Page | Locator = page) =>
    within.getByRole('button', {name: `${label}: `});
  const editButton = section =>
    button(t('store.edit.open', {section: t(`store.section.${section}`)}));
  const dialog = page.getByRole('dialog');

  return {
    button,
    radio,
    picker,
    dialog,
    field: part => page.getByRole('textbox', {name: t(`store.part.${part}`)}),
    card: section => page.getByTestId(`store-${section}`),
    openTab: () =>
      page.getByRole('tab', {name: t('common.tabs.store')}).click(),
    edit: section => editButton(section).click(),
    back: () => button(t('common.back')).click(),
    next: () => button(t('common.continue')).click(),
    pressSave: () => button(t('common.save')).click(),
    async save() {
      await button(t('common.save')).click();
      await editButton('about').waitFor();
    },
    mapDrawn: () =>
      page
        .locator('.maplibregl-map[aria-busy=false]:visible')
        .first()
        .waitFor(),

    /** The picker must be open. */
    async pinAt(text) {
      const search = page.getByLabel(t('map.picker.search'));
      await search.fill(text);
      await search.press('Enter');
      await button(t('map.picker.confirm')).click();
    },

    /** From the first step of set-up. */
    async toLastStep(pin, phone) {
      await this.field('name').fill('Al Noor Grocery');
      await this.next();
      await button(t('store.location.place')).click();
      await this.pinAt(pin);
      await this.field('phone').fill(phone);
      await this.next();
    },

    async choose(label, option) {
      await picker(label).click();
      await dialog.getByRole('radio', {name: option}).click();
    },

    async pickTime(field, ...keys) {
      await field.click();
      for (const key of keys) await radio(key, dialog).click();
      await button(t('common.done')).click();
    },

    async pickLogo(file) {
      const choosing = page.waitForEvent('filechooser');
      await page.getByRole('button', {name: t('common.photo.gallery')}).click();
      await (await choosing).setFiles(file);
    },

    /** All that the app keeps in the browser, or in one of its databases, as text. */
    async deviceStorage(database?: string) {
      const {origins} = await page.context().storageState({indexedDB: true});
      return JSON.stringify(
        database
          ? origins
              .flatMap(origin => origin.indexedDB)
              .filter(({name}) => name === database)
          : origins,
      );
    },

    /** Unfolds a line of the timetable. */
    async unfold(name) {
      const line = page.getByRole('group', {name, exact: true});
      await line.getByRole('button').first().click();
      return line;
    },
  };
}

/** A phone on an owner's Store tab. `saved` reads the store from the server. */
export async function onStoreTab(open, owner, t) {
  const page: Page = await open(owner);
  const ui = storeScreens(page, t);
  await ui.openTab();
  return {page, ui, saved: () => owner.call('GET', '/stores/me')};
}
