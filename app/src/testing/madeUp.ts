// Made-up records for the stand-ins.
import {accountFigures, dayIn, openStanding, toFils} from '@credit-book/core';

const TIME_ZONE = 'Asia/Kuwait';
const now = () => new Date().toISOString();

export const today = () => dayIn(Date.now(), TIME_ZONE);

export const madeUpUser = (more = {}) => ({
  id: 'user',
  email: 'sara@example.com',
  displayName: '',
  phone: null,
  roles: [],
  locale: 'system',
  qrToken: 'A'.repeat(22),
  revision: 0,
  createdAt: now(),
  ...more,
});

export const madeUpStore = (more = {}) => ({
  id: 'store',
  ownerId: 'user',
  name: 'Al Noor Grocery',
  altName: null,
  category: 'grocery',
  phone: '+96550000001',
  addressText: '',
  area: null,
  hours: '',
  logoKey: null,
  lat: 29.3375,
  lng: 48.0756,
  currency: 'KWD',
  timeZone: TIME_ZONE,
  defaultCreditLimit: '100.000',
  defaultDueDay: 10,
  listed: true,
  currencyLocked: false,
  payMode: 'none',
  hasTestKeys: false,
  hasLiveKeys: false,
  liveAvailable: false,
  version: 1,
  updatedAt: now(),
  ...more,
});

export const madeUpAccount = ({
  creditLimit = '100.000',
  dueDay = 10,
  ...more
} = {}) => ({
  id: 'account',
  storeId: 'store',
  customerUserId: null,
  customerDeleted: false,
  name: 'Khaled Demo',
  phone: null,
  currency: 'KWD',
  creditLimit,
  dueDay,
  status: 'active',
  writtenOff: '0.000',
  openQuestions: 0,
  revision: 0,
  createdAt: now(),
  ...accountFigures(openStanding(today()), toFils(creditLimit), dueDay),
  ...more,
});

export const madeUpShop = (more = {}) =>
  madeUpAccount({
    store: madeUpStore({closed: false}),
    lastEntry: null,
    news: [],
    changes: [],
    openPayment: null,
    payments: [],
    ...more,
  });

/** One area and no tiles, so every pin is off the map. */
export const ATLAS = {
  places: [
    {
      ar: 'السالمية',
      en: 'Salmiya',
      aliases: [],
      country: 'KW',
      kind: 'area',
      lat: 29.334,
      lng: 48.076,
    },
  ],
  outlines: [],
  tiles: {base: {}, streets: {}},
};

export const madeUpEntry = more => ({
  storeId: 'store',
  balanceAfter: more.amount,
  note: '',
  photoKey: null,
  source: 'manual',
  paymentId: null,
  createdBy: 'user',
  overLimit: false,
  isTest: false,
  edited: false,
  deleted: false,
  day: today(),
  occurredAt: now(),
  createdAt: now(),
  ...more,
});
