import type {Page} from '@playwright/test';
import {wordsIn} from './index';
import {shopOf} from './shopLists';
import type {World} from './world';

/** A customer who owes this much at a shop that takes cards. */
export async function owingByCard(world: World, owed, payMode = 'live') {
  const customer = await world.customer();
  const shop = await shopOf(world, customer, {altName: 'بقالة النور'});
  await shop.call('PUT', '/stores/me/payment', {
    testSecretKey: 'sk_test_made_up',
    liveSecretKey: 'sk_live_made_up',
    payMode,
  });
  await shop.enter('charge', owed);
  return {customer, shop};
}

const ARABIC_BUTTONS = {
  Approve: 'قبول البطاقة',
  Decline: 'رفض البطاقة',
  Cancel: 'إلغاء',
};

export function payerAt(page: Page, language = 'en') {
  const t = wordsIn(language);
  const press = name => page.getByRole('button', {name, exact: true}).click();
  return {
    press,
    payFromList: () =>
      page
        .getByTestId('shop')
        .getByRole('button', {name: new RegExp(`^${t('shops.row.pay')}`)})
        .click(),
    openShop: () => page.getByTestId('shop-name').click(),
    async otherAmount(typed) {
      await page.getByRole('radio', {name: t('pay.choice.other')}).click();
      await page.getByLabel(t('pay.amount'), {exact: true}).fill(typed);
    },
    toCard: () => press(t('pay.toCard')),
    formButton: (name: 'Approve' | 'Decline' | 'Cancel') =>
      page.frameLocator('iframe').getByRole('button', {
        name: language === 'ar' ? ARABIC_BUTTONS[name] : name,
      }),
    heading: key => page.getByRole('heading', {name: t(key)}),
    backToShop: () => press(t('pay.backToShop')),
  };
}
