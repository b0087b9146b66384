import type {HistoryFilter, MediaSize, Point} from '@credit-book/core';
import type {QueryKey} from '@tanstack/react-query';

/** Every cached need. A ledger sits under its account, so invalidating that reaches both. */
export const keys = {
  user: ['user'],
  store: ['store'],
  storeDrafts: ['storeDrafts'],
  shops: ['shops'],
  customers: ['customers'],
  account: (id: string): QueryKey => ['account', id],
  ledger: (accountId: string): QueryKey => ['account', accountId, 'ledger'],
  entry: (accountId: string, id: string): QueryKey => [
    'account',
    accountId,
    'entry',
    id,
  ],
  history: (filter?: HistoryFilter): QueryKey =>
    filter ? ['history', filter] : ['history'],
  nearby: (position: Point): QueryKey => ['nearby', position],
  map: (part: 'atlas' | 'surface' | 'picker'): QueryKey => ['map', part],
  position: ['position'],
  keptPhoto: (ref: string): QueryKey => ['kept-photo', ref],
  payment: (id: string): QueryKey => ['payment', id],
  picture: (key: string, size: MediaSize): QueryKey => ['picture', key, size],
} as const;
