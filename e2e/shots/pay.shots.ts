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
  await payer.heading('pay.ending.declined.title').waitFor();
  await snap(page, 'pay-declined');

  await payer.press(t('common.retry'));
  await payer.toCard();
  await payer.formButton('Approve').waitFor();
  await page.route('**/cancel', route => route.abort(), {times: 1});
  await payer.press(t('common.back'));
  await payer.press(t('pay.leave.confirm'));
  await page.getByText(t('pay.notCancelled')).waitFor();
  await snap(page, 'pay-not-cancelled');
  await payer.press(t('common.back'));
  await page.getByRole('button', {name: t('pay.resume')}).waitFor();
  await snap(page, 'pay-in-progress');
  await payer.press(t('shops.row.pay'));
  await snap(page, 'pay-covered');
  await payer.backToShop();
  await payer.press(t('pay.resume'));
  await payer.formButton('Approve').waitFor();
  world.setTime(world.now() + 31 * 60_000);
  await payer.heading('pay.ending.timed_out.title').waitFor();
  await snap(page, 'pay-timed-out');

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
