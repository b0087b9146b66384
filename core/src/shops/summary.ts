import {CURRENCIES, type Currency} from '../money/currencies';
import type {Fils} from '../money/fils';
import {addDays, daysBetween, type Day} from '../time/days';
import {byUrgency} from './order';
import type {Due, ShopPosition} from './position';

/** Long enough to hold every shop's next due date. */
export const STRIP_DAYS = 31;

export interface CurrencyTotal {
  currency: Currency;
  owed: Fils;
  overdue: Fils;
  shops: number;
}

export interface ShopDue {
  shop: ShopPosition;
  due: Due;
}

/** A date on which something falls due. */
export interface DueMark {
  day: Day;
  /** Days with nothing due between the mark before, or the strip's start, and this one. */
  quietBefore: number;
  /** The most pressing shop first. */
  dues: [ShopDue, ...ShopDue[]];
  sums: {currency: Currency; amount: Fils}[];
}

export interface ShopsSummary {
  /** Currencies in which something is owed, the one with most shops first. */
  totals: CurrencyTotal[];
  /** How many shops are owed something. */
  owing: number;
  /** The oldest overdue debt. */
  payFirst: ShopDue | null;
  /** Soonest first, so the first is the next payment due. */
  marks: DueMark[];
  /** Days left in the strip after its last mark. */
  quietAfter: number;
}

/** Counts debts only: credit at one shop pays nothing at another, and a closed shop cannot be paid. */
export function summariseShops(shops: readonly ShopPosition[]): ShopsSummary {
  const debts = shops
    .filter(shop => shop.overdue ?? shop.coming)
    .sort(byUrgency);
  const [first] = debts;
  return {
    totals: totalsOf(debts),
    owing: debts.length,
    payFirst: first?.overdue ? {shop: first, due: first.overdue} : null,
    ...stripOf(debts),
  };
}

function totalsOf(debts: readonly ShopPosition[]): CurrencyTotal[] {
  return CURRENCIES.map(currency => {
    const own = debts.filter(shop => shop.account.currency === currency);
    return {
      currency,
      owed: own.reduce((sum, shop) => sum + shop.balance, 0),
      overdue: own.reduce((sum, shop) => sum + (shop.overdue?.amount ?? 0), 0),
      shops: own.length,
    };
  })
    .filter(total => total.shops > 0)
    .sort((a, b) => b.shops - a.shops);
}

function sumsOf(dues: readonly ShopDue[]): DueMark['sums'] {
  return CURRENCIES.map(currency => ({
    currency,
    amount: dues
      .filter(({shop}) => shop.account.currency === currency)
      .reduce((sum, {due}) => sum + due.amount, 0),
  })).filter(sum => sum.amount > 0);
}

function stripOf(
  debts: readonly ShopPosition[],
): Pick<ShopsSummary, 'marks' | 'quietAfter'> {
  const byDay = new Map<Day, DueMark['dues']>();
  for (const shop of debts) {
    if (!shop.coming) continue;
    const due = {shop, due: shop.coming};
    const others = byDay.get(shop.coming.day);
    if (others) others.push(due);
    else byDay.set(shop.coming.day, [due]);
  }

  // Around midnight, shops in different zones are on different dates. The strip starts at the earlier.
  const [start] = debts.map(shop => shop.account.asOf).sort();
  if (!start) return {marks: [], quietAfter: STRIP_DAYS};
  let next = start;
  const marks = [...byDay]
    .sort(([a], [b]) => daysBetween(b, a))
    .map(([day, dues]) => {
      const quietBefore = daysBetween(next, day);
      next = addDays(day, 1);
      return {day, quietBefore, dues, sums: sumsOf(dues)};
    });
  return {
    marks,
    quietAfter: Math.max(0, STRIP_DAYS - daysBetween(start, next)),
  };
}
