import type {Page} from '@playwright/test';
import {wordsIn} from './index';
import {ownerAt} from './ownerSteps';

/** From Owner home to the new customer's ledger. */
export async function addByHand(
  page: Page,
  {name, phone = '', opening = ''},
  language = 'en',
) {
  const t = wordsIn(language);
  const at = ownerAt(page, language);
  await at.tap(t('owner.customers.add'));
  await at.choose(t('owner.add.byHand'));
  await at.field(t('owner.add.name')).fill(name);
  await at.field(t('owner.add.phone')).fill(phone);
  await at.field(t('owner.add.opening')).fill(opening);
  await at.tap(t('common.save'));
  await at.shown('standing').waitFor();
}
