import {addDays, numberStyleFor, shopPosition} from '@credit-book/core';
import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {createTranslator} from '@/i18n';
import {createFormat} from '@/i18n/format';
import {madeUpShop, madeUpUser, today} from '@/testing/madeUp';
import {press, renderApp, seen, signIn} from '@/testing/renderApp';
import {shopWords} from './shopWords';

function inArabic() {
  const style = numberStyleFor('ar', {decimalMark: '.'});
  const {t} = createTranslator('ar', style);
  return {
    t,
    words: shopWords(t, {
      format: createFormat(t, 'ar', 'KW', style),
    }),
  };
}

test('on a phone, a pull refreshes the list and a row opens its shop', async () => {
  const server = renderApp({
    user: madeUpUser({displayName: 'Sara Demo', roles: ['customer']}),
    shops: [madeUpShop({balance: '5.000'})],
  });
  await signIn();
  await seen('You owe at 1 shop');

  server.book.shops = [madeUpShop({balance: '-3.500'})];
  await act(() =>
    screen.getByTestId('shops').props.refreshControl.props.onRefresh(),
  );
  await seen('Nothing to pay');

  await press(/you are KD\s3\.500 in credit/);
  await seen('No entries yet.');
  expect(screen.getByTestId('balance')).toHaveTextContent('KD 3.500');
});

test('Arabic counts shops in four forms', () => {
  const {t} = inArabic();
  expect(
    [2, 3, 11, 100].map(count => t('shops.summary.youOwe', {count})),
  ).toEqual(
    ['محلّين', '٣ محلات', '١١ محلًا', '١٠٠ محل'].map(
      shops => `عليك عند ${shops}`,
    ),
  );
});

test('Arabic says "in credit" with no minus', () => {
  const sentence = inArabic().words.sentence(
    shopPosition(madeUpShop({balance: '-3.500'}), Date.now()),
    null,
  );
  expect(sentence).toContain('لك ٣٫٥٠٠');
  expect(sentence).not.toMatch(/[-−]/);
});

test.each([
  [0, 'موعدها اليوم'],
  [1, 'موعدها غدًا'],
  [2, 'موعدها بعد يومين'],
  [3, 'موعدها بعد ٣ أيام'],
  [11, 'موعدها بعد ١١ يومًا'],
])('Arabic words a date %i days away', (days, phrase) => {
  const account = madeUpShop({
    balance: '1.000',
    nextDueDate: addDays(today(), days),
  });
  const [fact] = inArabic().words.dues(
    shopPosition(account, Date.parse(account.createdAt)),
  );
  expect(fact.text).toContain(phrase);
});
