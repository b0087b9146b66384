import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {expect, wordsIn} from './index';

/** A made-up till receipt. */
export function receipt() {
  const lines = [140, 190, 240, 290, 340]
    .map(
      y =>
        `<path d="M50 ${y}h${y % 100 ? 130 + (y % 100) : 150}M300 ${y}h50" stroke="#777" stroke-width="12"/>`,
    )
    .join('');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="520"><rect width="400" height="520" fill="#f3ecd9"/><path d="M110 70h180M50 440h90M270 440h80" stroke="#333" stroke-width="22"/>${lines}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
}

/** What an owner does and sees. Screens further down the stack are left out. */
export function ownerAt(page: Page, language = 'en') {
  const t = wordsIn(language);
  const shown = (id: string) => page.getByTestId(id).filter({visible: true});
  const button = (name: string) =>
    page.getByRole('button', {name, exact: true});
  const field = (name: string) => page.getByRole('textbox', {name});
  const steps = {
    shown,
    button,
    field,
    tap: (name: string) => button(name).click(),
    text: (words: string | RegExp) =>
      page.getByText(words).filter({visible: true}),
    back: () => button(t('common.back')).click(),
    openCustomer: (name: string) =>
      shown('customer').filter({hasText: name}).click(),
    openOutbox: () => steps.text(t('owner.outbox.open')).click(),

    async addPhoto() {
      await steps.tap(t('owner.entry.addPhoto'));
      const chooser = page.waitForEvent('filechooser');
      await page.getByRole('button', {name: t('common.photo.gallery')}).click();
      await (
        await chooser
      ).setFiles({
        name: 'receipt.jpg',
        mimeType: 'image/jpeg',
        buffer: await receipt(),
      });
      await button(t('owner.entry.removePhoto')).waitFor();
    },

    async fillEntry(type, amount: string, {note = '', photo = false} = {}) {
      await steps.tap(t(`book.${type}`));
      await field(t('owner.entry.amount')).fill(amount);
      if (note) await field(t('owner.entry.note')).fill(note);
      if (photo) await steps.addPhoto();
    },

    /** Presses the app's own keys. */
    async key(keys: string) {
      for (const key of keys) await shown(`key-${key}`).click();
    },

    choose: (name: string) => page.getByRole('radio', {name}).click(),

    async chooseKind(choice: string) {
      await shown('kind').click();
      await steps.choose(t(`owner.entry.choices.${choice}.title`));
    },

    /** Agrees if a payment is more than is owed. */
    async record(type, amount: string, more?) {
      await steps.fillEntry(type, amount, more);
      await steps.tap(t('common.save'));
      const asked = page.getByRole('dialog', {
        name: t('owner.entry.overDebt.title'),
      });
      await expect
        .poll(
          async () =>
            (await asked.isVisible()) ||
            (await field(t('owner.entry.amount')).isHidden()),
        )
        .toBe(true);
      if (await asked.isVisible())
        await asked.getByRole('button').last().click();
      await expect(field(t('owner.entry.amount'))).toBeHidden();
    },
  };
  return steps;
}

/** An owner looking at the ledger of a customer with a limit of 100, due on the 10th. */
export async function atLedger({world, open}, balance?: string) {
  const owner = await world.owner();
  const account = await owner.addByHand();
  if (balance) await owner.record(account, 'charge', balance);
  const page = await open(owner);
  const at = ownerAt(page);
  await at.openCustomer('Khaled');
  const entries = async () =>
    (await owner.call('GET', `/accounts/${account.id}/entries`)).items;
  return {owner, account, page, at, entries};
}
