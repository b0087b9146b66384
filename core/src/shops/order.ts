import {ascending} from '../ascending';
import {CURRENCIES, type Currency} from '../money/currencies';
import {foldText, searchFor} from '../text/search';
import type {Language} from '../text/numberStyle';
import {URGENCIES, type ShopPosition, type Urgency} from './position';

export const SHOP_SORTS = ['due', 'amount', 'name'] as const;
export type ShopSort = (typeof SHOP_SORTS)[number];

/** A list of up to this many shops needs no search or sorting. */
export const HANDFUL = 5;

export interface ShopGroup {
  /** Amounts are ranked within their own currency only. `all` is the one group of a list by name. */
  heading: Urgency | Currency | 'all';
  shops: ShopPosition[];
}

const dueDayOf = ({overdue, coming}: ShopPosition): string =>
  (overdue ?? coming)?.day ?? '';

const byAmount = (a: ShopPosition, b: ShopPosition): number =>
  CURRENCIES.indexOf(a.account.currency) -
    CURRENCIES.indexOf(b.account.currency) || b.balance - a.balance;

/** Oldest debt first, then the larger. Among settled shops, one just linked leads. */
export const byUrgency = (a: ShopPosition, b: ShopPosition): number =>
  URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency) ||
  ascending(dueDayOf(a), dueDayOf(b)) ||
  (dueDayOf(a) ? byAmount(a, b) : 0) ||
  ascending(b.account.createdAt, a.account.createdAt) ||
  ascending(a.account.id, b.account.id);

/** Those with a name, in either language, that has every word of the query. */
export function findShops(
  shops: readonly ShopPosition[],
  query: string,
): ShopPosition[] {
  const matches = searchFor(query);
  return shops.filter(({account: {store}}) =>
    matches(`${foldText(store.name)}\n${foldText(store.altName ?? '')}`),
  );
}

export interface ShopNaming {
  language: Language;
  /** The name that the reader sees. */
  nameOf(store: ShopPosition['account']['store']): string;
}

/** The list under its headings. Closed shops come last in every order. */
export function groupShops(
  shops: readonly ShopPosition[],
  sort: ShopSort,
  {language, nameOf}: ShopNaming,
): ShopGroup[] {
  const closed = shops
    .filter(shop => shop.urgency === 'closed')
    .sort(byUrgency);
  const open = shops.filter(shop => shop.urgency !== 'closed').sort(byUrgency);
  const orders: Record<ShopSort, () => ShopGroup[]> = {
    due: () => runsOf(open, shop => shop.urgency),
    amount: () => runsOf(open.sort(byAmount), shop => shop.account.currency),
    name() {
      const {compare} = new Intl.Collator(language, {numeric: true});
      open.sort((a, b) =>
        compare(nameOf(a.account.store), nameOf(b.account.store)),
      );
      return runsOf(open, () => 'all');
    },
  };
  return [...orders[sort](), ...runsOf(closed, () => 'closed')];
}

function runsOf(
  shops: readonly ShopPosition[],
  headingOf: (shop: ShopPosition) => ShopGroup['heading'],
): ShopGroup[] {
  const groups: ShopGroup[] = [];
  for (const shop of shops) {
    const heading = headingOf(shop);
    const last = groups[groups.length - 1];
    if (last?.heading === heading) last.shops.push(shop);
    else groups.push({heading, shops: [shop]});
  }
  return groups;
}
