import {owingByCard, payerAt} from '../harness/paySteps';
import {scenes} from '../harness/scenes';

scenes('pay', async ({world, open, snap, t, language}) => {
  const {customer, shop} = await owingByCard(world, '12.5');
  await world.passDays(7);
  await shop.enter('charge', '27.5');
  const page = await open(customer);
  const payer = payerAt(page, language);
  async function payAgain() {
    await payer.backToShop();
    await payer.press(t('shops.row.pay'));
  }

  await payer.payFromList();
  await snap(page, 'pay');
  await payer.otherAmount('45');
  await payer.toCard();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await snap(page, 'pay-other');
  await payer.otherAmount('15');
  await payer.toCard();
  await payer.formButton('Approve').waitFor();
  await snap(page, 'pay-form');
  await payer.press(t('common.back'));
  await snap(page, 'pay-leave');
  await payer.press(t('pay.leave.cancel'));
  await payer.formButton('Approve').click();
  await payer.heading('pay.succeeded').waitFor();
  await snap(page, 'pay-success');

  await payAgain();
  await payer.toCard();
  await payer.formButton('Decline').click();
  await payer.heading('pay.failed').waitFor();
  await snap(page, 'pay-failed');

  await shop.call('PUT', '/stores/me/payment', {payMode: 'test'});
  await customer.call('POST', '/payments', {
    accountId: shop.account.id,
    amount: '5',
  });
  await payAgain();
  await page.getByText(t('pay.testMode')).waitFor();
  await snap(page, 'pay-test');
  await payer.toCard();
  await payer.formButton('Approve').click();
  await payer.heading('pay.testSucceeded').waitFor();
  await snap(page, 'pay-test-success');

  await payAgain();
  await page.route('**/payments', route => route.abort());
  await payer.toCard();
  await payer.heading('pay.failed').waitFor();
  await snap(page, 'pay-unreachable');

  await payAgain();
  await shop.enter('payment', '24.95');
  await page.getByRole('button', {name: t('pay.backToShop')}).waitFor();
  await snap(page, 'pay-at-shop');
});
