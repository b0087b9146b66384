import type {ShopAccount} from '../../api/shopList';
import {HOMELANDS, type Currency} from '../../money/currencies';
import {toFils} from '../../money/fils';
import {accountFigures} from '../../standing/accountStanding';
import {shopPosition, type ShopPosition} from '../position';

export const TODAY = '2027-06-05';
export const NOON = Date.parse(`${TODAY}T12:00:00+03:00`);

export interface Terms {
  balance?: string;
  /** Amounts by the date that they fell due, oldest first. */
  arrears?: Record<string, string>;
  dueDay?: number;
  penalty?: number;
  currency?: Currency;
  createdAt?: string;
  store?: Partial<ShopAccount['store']>;
}

/** A made-up account as the server would give it on `TODAY`. */
function accountAt(name: string, terms: Terms = {}): ShopAccount {
  const {
    balance = '0',
    arrears = {},
    dueDay = 10,
    penalty = 0,
    currency = 'KWD',
  } = terms;
  const standing = {
    asOf: TODAY,
    balance: toFils(balance),
    arrears: Object.entries(arrears).map(([since, amount]) => ({
      since,
      amount: toFils(amount),
    })),
    penalty,
  };
  return {
    ...accountFigures(standing, 100_000, dueDay),
    id: name,
    storeId: name,
    customerUserId: 'customer',
    customerDeleted: false,
    name: 'Customer',
    phone: null,
    currency,
    creditLimit: '100.000',
    dueDay,
    writtenOff: '0.000',
    openQuestions: 0,
    givenToday: '0.000',
    collectedToday: '0.000',
    lastEntryAt: null,
    status: 'active',
    revision: 1,
    createdAt: terms.createdAt ?? '2027-01-01T00:00:00.000Z',
    lastEntry: null,
    news: [],
    changes: [],
    openPayment: null,
    payments: [],
    store: {
      id: name,
      name,
      altName: null,
      category: 'grocery',
      phone: '+96550000001',
      addressText: '',
      area: null,
      hours: '',
      logoKey: null,
      lat: 29.3,
      lng: 48,
      currency,
      timeZone: HOMELANDS[currency].timeZone,
      payMode: 'none',
      closed: false,
      ...terms.store,
    },
  };
}

export function shopAt(
  name: string,
  terms: Terms = {},
  now = NOON,
): ShopPosition {
  return shopPosition(accountAt(name, terms), now);
}
