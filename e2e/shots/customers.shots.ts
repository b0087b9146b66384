import {ownerAt} from '../harness/ownerSteps';
import {scenes} from '../harness/scenes';
import {smallBook} from '../harness/smallBook';

scenes('customers', async ({world, open, snap, t, language}) => {
  const {owner} = await smallBook(world);
  const page = await open(owner);
  const at = ownerAt(page, language);
  await at.shown('customer').first().waitFor();
  await snap(page, 'customers-home');
  await at.openCustomer('محمد');
  await at.shown('private-note').waitFor();
  await snap(page, 'customers-contact');
  await at.back();

  const search = page.getByLabel(t('owner.customers.search'));
  await search.fill('ابو يوسف');
  await at.shown('customer').nth(2).waitFor({state: 'detached'});
  await snap(page, 'customers-search');
  await at.tap(t('owner.customers.addNamed', {name: 'ابو يوسف'}));
  await at.field(t('owner.add.opening')).fill('12.5');
  await snap(page, 'customers-add');
  await at.field(t('owner.add.phone')).fill('50000002');
  await at.tap(t('common.save'));
  await at.button(t('owner.add.same.open')).waitFor();
  await snap(page, 'customers-same');
});
