import {ownerAt} from '../harness/ownerSteps';
import {scenes} from '../harness/scenes';

scenes('counter', async ({world, open, snap, t, language}) => {
  const owner = await world.owner();
  const name = language === 'ar' ? 'خالد التجريبي' : 'Khaled Demo';
  const notes =
    language === 'ar' ? ['خبز', 'حليب', 'غاز'] : ['Bread', 'Milk', 'Gas'];
  await owner.addByHand({name: 'Mona Demo', phone: '50000003'});
  const khaled = await owner.addByHand({name});
  for (const note of notes) await owner.record(khaled, 'charge', '6', {note});
  await world.passDays(8);
  for (const note of notes)
    await owner.record(khaled, 'charge', '3.35', {note});
  await world.passDays(2);
  const page = await open(owner, {viewport: {width: 360, height: 640}});
  const at = ownerAt(page, language);

  await at.shown('quick-entry').first().click();
  await at.button(notes[0]).waitFor();
  await snap(page, 'counter-empty');
  await at.key('.1+.15+.25+2×.125+.075+.5+3×.35+1.25');
  await at.tap(notes[0]);
  await snap(page, 'counter-sum');
  await at.tap(t('common.save'));
  await at.button(t('owner.entry.undo')).waitFor();
  await snap(page, 'counter-undo');

  await at.openCustomer(name);
  await at.tap(t('book.payment'));
  await at.key('750');
  await snap(page, 'counter-payment');
  await at.shown('kind').click();
  await snap(page, 'counter-kinds');
  await at.choose(t('owner.entry.choices.bank.title'));
  await at.shown('day').click();
  await page.getByRole('checkbox').first().waitFor();
  await snap(page, 'counter-day');
  await at.choose(t('common.yesterday'));
  await at.tap(t('common.save'));
  await page.getByRole('dialog').waitFor();
  await snap(page, 'counter-fils');
  await page.getByRole('dialog').getByRole('button').first().click();

  await at.shown('entry').filter({hasText: notes[2]}).first().click();
  await at.tap(t('entry.correct'));
  await at.shown('whose').waitFor();
  await snap(page, 'counter-correct');
  await at.shown('whose').click();
  await snap(page, 'counter-whose');
});
