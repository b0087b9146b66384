import {expect, test} from '../harness';
import {bothAtLedger, linkedPair} from '../harness/statements';

async function question(buyer, note, reason) {
  await buyer.shown('entry').filter({hasText: note}).click();
  await buyer.tap('Question this');
  await buyer.field('What looks wrong?').fill(reason);
  await buyer.tap('Send');
}

test('a question is asked and settled, live on two devices', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  await pair.enter('charge', '7', {note: 'Tea'});
  await pair.enter('charge', '50', {note: 'Sugar'});
  await world.passDays(3);
  const {shop, buyer} = await bothAtLedger(pair, open);
  await shop.back();

  await question(buyer, 'Tea', 'I bought no tea');
  await expect(buyer.shown('question')).toContainText(
    'Waiting for the shop’s answer',
  );
  await expect(buyer.button('Question this')).toBeHidden();
  await expect(shop.shown('questions')).toContainText('1 question');
  await shop.shown('questions').click();
  await buyer.back();
  await question(buyer, 'Sugar', 'That was 5, not 50');
  await expect(shop.shown('question')).toHaveText([
    /Sara Demo.*7\.000.*I bought no tea/s,
    /Sara Demo.*50\.000.*That was 5, not 50/s,
  ]);
  await buyer.back();
  await buyer.back();

  await shop.button('Answer').first().click();
  await shop.field('Your answer').fill('Your son took it');
  await shop.tap('Send');
  await expect(buyer.shown('shop-news')).toHaveText(
    'The shop answered your question',
  );
  await expect(shop.shown('question')).toHaveCount(1);

  await shop.tap('Correct');
  await shop.field('Amount').fill('5');
  await shop.tap('Save');
  await expect(shop.shown('balance')).toHaveText('KD 12.000');
  await expect(buyer.shown('shop-news')).toContainText(
    'The shop corrected the entry that you questioned',
  );
  await buyer.text('Al Noor Grocery').first().click();
  await expect(buyer.shown('balance')).toHaveText('KD 12.000');
  await expect(buyer.shown('change')).toHaveText([
    /^Charge of KD\s50\.000 reversed/,
    /^New charge of KD\s5\.000/,
  ]);
  await buyer.text('The shop answered your question').click();
  await expect(buyer.shown('question')).toContainText(
    /I bought no tea.*Your son took it/,
  );
  expect((await pair.owner.call('GET', '/questions')).count).toBe(0);
});

test('a reason outlasts a failure, and a lost reply does not double it', async ({
  world,
  open,
}) => {
  const pair = await linkedPair(world);
  await pair.enter('charge', '7', {note: 'Tea'});
  const {buyer} = await bothAtLedger(pair, open);
  const reason = buyer.field('What looks wrong?');
  await question(buyer, 'Tea', '  ');
  await buyer.text('Fill this in.').waitFor();

  await buyer.page.route('**/question', route => route.abort());
  await reason.fill('I bought no tea ');
  await buyer.tap('Send');
  await buyer.text('Cannot reach the server').waitFor();
  await buyer.back();
  await buyer.tap('Keep editing');
  await expect(reason).toHaveValue('I bought no tea ');

  await buyer.page.route('**/question', route =>
    route.fetch().then(() => route.abort()),
  );
  await buyer.tap('Send');
  await expect(reason).toBeHidden();
  await expect(buyer.shown('question')).toContainText(
    /I bought no tea.*Waiting/,
  );
  expect((await pair.owner.call('GET', '/questions')).count).toBe(1);
});

test('the customer’s list names each kind of entry', async ({world, open}) => {
  const pair = await linkedPair(world);
  const seen = ({id, revision}) =>
    pair.customer.call('POST', `/accounts/${id}/seen`, {revision});
  await seen(pair.account);
  const page = await open(pair.customer);
  for (const [type, amount, kind, news] of [
    ['charge', '40', 'opening', 'Old debt of KD 40.000 recorded'],
    ['payment', '4', 'opening', 'Old credit of KD 4.000 recorded'],
    ['payment', '3', 'return', 'Return of KD 3.000 recorded'],
    ['payment', '2', 'discount', 'Discount of KD 2.000 recorded'],
    ['payment', '1', 'write_off', 'Write-off of KD 1.000 recorded'],
    ['charge', '5', 'refund', 'Refund of KD 5.000 recorded'],
  ]) {
    const {account} = await pair.owner.record(pair.account, type, amount, {
      kind,
    });
    await expect(page.getByTestId('shop-news')).toHaveText(news);
    await seen(account);
  }
  await pair.reverse(await pair.enter('payment', '6', {kind: 'discount'}));
  await expect(page.getByTestId('shop-news')).toHaveText(
    'Discount of KD 6.000 added, then reversed',
  );
});
