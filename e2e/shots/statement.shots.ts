import {receipt} from '../harness/ownerSteps';
import {scenes} from '../harness/scenes';
import {bothAtLedger, linkedPair} from '../harness/statements';

scenes('statement', async ({world, open, snap, t, language}) => {
  const pair = await linkedPair(world);
  const notes =
    language === 'ar'
      ? ['سكر وشاي', 'أرز وزيت وحليب للأطفال', 'لم أشترِ شيئًا يومها']
      : [
          'Sugar and tea',
          'Rice, oil and baby milk',
          'I bought nothing that day',
        ];
  await pair.enter('charge', '40', {kind: 'opening', day: '2027-01-15'});
  const wrong = await pair.enter('charge', '50', {note: notes[0]});
  await world.passDays(3);
  await pair.reverse(wrong, {amount: '5', note: notes[0]});
  await pair.enter('payment', '0.5', {kind: 'write_off'});
  const form = new FormData();
  form.set('file', new Blob([await receipt()]), 'receipt.jpg');
  const {key} = await pair.owner.call('POST', '/media', form);
  const asked = await pair.enter('charge', '12.75', {
    note: notes[1],
    photoKey: key,
  });
  await world.passDays(1);
  await pair.enter('payment', '20', {method: 'bank'});
  await pair.ask(asked, notes[2]);

  const {shop, buyer} = await bothAtLedger(
    pair,
    person => open(person),
    language,
  );
  await shop.shown('entry').first().waitFor();
  await snap(shop.page, 'statement-shop');
  await shop.shown('entry').first().click();
  await snap(shop.page, 'statement-receipt');
  await shop.back();
  await shop
    .shown('entry')
    .filter({hasText: t('book.fate.corrected')})
    .click();
  await shop.shown('linked-entry').nth(1).waitFor();
  await snap(shop.page, 'statement-corrected');
  await shop.back();
  await shop.back();
  await shop.shown('questions').click();
  await shop.shown('question').waitFor();
  await snap(shop.page, 'statement-queue');

  await pair.owner.call('POST', `/entries/${asked.id}/answer`, {
    text: notes[1],
  });
  await buyer.shown('linked-entry').waitFor();
  await snap(buyer.page, 'statement-customer');
  await buyer.shown('linked-entry').click();
  await buyer.tap(t('entry.question.again'));
  await snap(buyer.page, 'statement-question');
  await shop.back();
  await shop.tap(t('common.tabs.history'));
  await shop.shown('entry').first().waitFor();
  await snap(shop.page, 'statement-history');
});
