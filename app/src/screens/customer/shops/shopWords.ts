import {
  creditUse,
  dueWording,
  newsWording,
  PENALTY,
  scoreOf,
  scoreOutlook,
  type CreditUse,
  type Due,
  type DueMark,
  type NewsKind,
  type ShopPosition,
  type Urgency,
} from '@credit-book/core';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/Icon';
import {kindOf} from '../../../components/ledger/entryLine';
import {useReader, type Reader} from '../../../context/Reader';
import type {Tone} from '../../../theme/palette';
import {isolate} from '../../../utils/isolate';

export interface Fact {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export const URGENCY_LOOK = {
  overdue: {icon: 'error', tone: 'danger'},
  dueToday: {icon: 'alarm', tone: 'warning'},
  upcoming: {icon: 'event', tone: undefined},
  inCredit: {icon: 'account-balance-wallet', tone: 'success'},
  settled: {icon: 'check-circle', tone: 'neutral'},
  closed: {icon: 'lock', tone: 'neutral'},
} as const satisfies Record<Urgency, Omit<Fact, 'text'>>;

const CREDIT_TONES: Record<CreditUse['wording'], Tone> = {
  room: 'neutral',
  advance: 'neutral',
  nearLimit: 'warning',
  atLimit: 'warning',
  overLimit: 'danger',
  none: 'neutral',
  stopped: 'neutral',
};

export interface ShopWords {
  /** Phrases run together, without the missing ones. */
  join(...phrases: (string | null | undefined)[]): string;
  name(shop: ShopPosition): string;
  /** What the shop sells, and where. */
  place(shop: ShopPosition): string | null;
  overdue(shop: ShopPosition, due: Due): Fact;
  /** The shop, or how many. */
  who(mark: DueMark): string;
  /** All that falls due on one date, a sum for each currency. */
  mark(mark: DueMark): Fact;
  /** A closed shop's last balance. */
  frozen(shop: ShopPosition): string;
  /** What is owed by when, and any payment under way. */
  dues(shop: ShopPosition): Fact[];
  /** `share` is null where there is no limit to draw. */
  credit(
    shop: ShopPosition,
  ): {text: string; tone: Tone; share: number | null} | null;
  news(shop: ShopPosition): string | null;
  latest(shop: ShopPosition): string;
  /** Every kind of change, and the new entry itself. */
  changes(shop: ShopPosition, news: readonly NewsKind[]): string;
  /** A whole row for a screen reader, the most pressing facts first. */
  sentence(shop: ShopPosition, openLine: string | undefined): string;
  score(shop: ShopPosition): {why: string; next: string};
}

export function shopWords(
  t: TFunction,
  {format, language}: Pick<Reader, 'format' | 'language'>,
): ShopWords {
  const dated = (
    {account}: ShopPosition,
    {amount, day}: Pick<Due, 'amount' | 'day'>,
  ) => ({
    amount: format.money(amount, account.currency),
    date: format.date(day),
  });

  const coming = (due: Due, amount: string): Fact => ({
    ...URGENCY_LOOK[due.days === 0 ? 'dueToday' : 'upcoming'],
    text: t(`shops.row.due.${dueWording(due)}`, {
      amount,
      date: format.date(due.day),
      count: due.days,
    }),
  });
  const balanceOf = ({balance, account}: ShopPosition): string =>
    t(balance < 0 ? 'shops.row.inCredit' : 'shops.row.owe', {
      amount: format.money(balance, account.currency),
    });

  const words: ShopWords = {
    join: (...phrases) => phrases.filter(Boolean).join(t('shops.row.comma')),
    name: shop => format.storeName(shop.account.store),
    place: ({account: {store}}) =>
      store.closed
        ? null
        : [t(`store.category.${store.category}`), store.area?.[language]]
            .filter(Boolean)
            .join(t('store.card.and')),
    overdue: (shop, due) => ({
      ...URGENCY_LOOK.overdue,
      text: t('shops.row.overdue', dated(shop, due)),
    }),
    who: ({dues}) =>
      dues.length > 1
        ? t('shops.summary.shops', {count: dues.length})
        : words.name(dues[0].shop),
    mark: ({dues, sums}) =>
      coming(
        dues[0].due,
        sums
          .map(sum => format.money(sum.amount, sum.currency))
          .join(t('shops.summary.and')),
      ),
    frozen: shop => t('shops.detail.closed', {balance: balanceOf(shop)}),

    dues(shop) {
      const {account, overdue} = shop;
      if (account.store.closed)
        return [{...URGENCY_LOOK.closed, text: t('shops.row.closed')}];
      const facts: Fact[] = [];
      if (overdue) facts.push(words.overdue(shop, overdue));
      if (shop.coming)
        facts.push(
          coming(
            shop.coming,
            format.money(shop.coming.amount, account.currency),
          ),
        );
      if (facts.length === 0) {
        const text = t('shops.row.nothingDue', {
          date: format.date(account.nextDueDate),
        });
        facts.push({...URGENCY_LOOK.settled, text});
      }
      if (account.openPayment) {
        const amount = format.money(
          account.openPayment.amount,
          account.currency,
        );
        facts.push({
          icon: 'hourglass-top',
          tone: 'accent',
          text: t('shops.row.paying', {amount}),
        });
      }
      return facts;
    },

    credit({account}) {
      if (account.store.closed) return null;
      const {wording, share, excess} = creditUse(account);
      return {
        text: t(`shops.credit.${wording}`, {
          available: format.money(account.available, account.currency),
          limit: format.amount(account.creditLimit),
          excess: format.money(excess, account.currency),
        }),
        tone: CREDIT_TONES[wording],
        share: wording === 'none' || wording === 'stopped' ? null : share,
      };
    },

    news({account}) {
      const kind = newsWording(account.news);
      return kind && t(`shops.news.${kind}`);
    },

    latest({account: {lastEntry, asOf, currency, store}}) {
      if (!lastEntry) return t('shops.row.noEntries');
      return t('shops.row.latest', {
        day: store.closed
          ? format.date(lastEntry.day)
          : format.day(lastEntry.day, asOf),
        kind: kindOf(lastEntry, t),
        amount: format.money(lastEntry.amount, currency),
      });
    },

    changes(shop, news) {
      const changes = words
        .join(...news.map(kind => t(`shops.news.${kind}`)))
        .toLowerCase();
      const said = t('shops.detail.changed', {changes});
      return news.includes('entry') ? `${said}\n${words.latest(shop)}` : said;
    },

    sentence(shop, openLine) {
      return words.join(
        isolate(words.name(shop)),
        shop.balance === 0 ? null : balanceOf(shop),
        ...words.dues(shop).map(fact => fact.text),
        words.credit(shop)?.text,
        words.news(shop),
        words.latest(shop),
        words.place(shop)?.replace(t('store.card.and'), t('shops.row.comma')),
        openLine,
      );
    },

    score(shop) {
      const outlook = scoreOutlook(shop);
      const figures = {...PENALTY, best: scoreOf(0), score: shop.account.score};
      if (outlook.trend === 'full') {
        return {
          why: t('shops.score.full', figures),
          next: outlook.coming
            ? t('shops.score.keep', dated(shop, outlook.coming))
            : '',
        };
      }
      const provided = outlook.provided
        ? ` ${t('shops.score.provided', dated(shop, outlook.provided))}`
        : '';
      const recovery = {
        ...figures,
        ...dated(shop, {
          amount: shop.overdue?.amount ?? 0,
          day: outlook.fullOn,
        }),
      };
      return outlook.trend === 'rising'
        ? {
            why: t('shops.score.rising', figures),
            next: t('shops.score.backOn', recovery) + provided,
          }
        : {
            why: t(`shops.score.${outlook.trend}`, {
              ...figures,
              ...dated(shop, outlook.overdue),
            }),
            next: t('shops.score.ifPaid', recovery) + provided,
          };
    },
  };
  return words;
}

export function useShopWords(): ShopWords {
  const {t} = useTranslation();
  const reader = useReader();
  return useMemo(() => shopWords(t, reader), [t, reader]);
}
