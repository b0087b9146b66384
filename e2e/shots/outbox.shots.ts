import {addByHand} from '../harness/addByHand';
import {ownerAt} from '../harness/ownerSteps';
import {scenes} from '../harness/scenes';

scenes('outbox', async ({world, open, snap, t, language}) => {
  const owner = await world.owner();
  const page = await open(owner);
  const at = ownerAt(page, language);
  await at.text(t('owner.customers.empty')).waitFor();
  await page.context().setOffline(true);
  const salem = {name: 'سالم التجريبي', phone: '50000007'};
  await addByHand(page, {...salem, opening: '12'}, language);
  await owner.addByHand(salem);
  await page.context().setOffline(false);
  await at.text(t('owner.outbox.customerParked')).click();
  await at.button(t('owner.outbox.join')).waitFor();
  await snap(page, 'outbox-duplicate');
});
