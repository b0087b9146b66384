import type {AccountStatus, Day, Fils} from '@credit-book/core';
import type {Flag, Instant, Json} from './columns';

export interface AccountRow {
  id: string;
  storeId: string;
  customerUserId: string | null;
  customerDeleted: Flag;
  name: string;
  phone: string | null;
  /** The user whose profile gave the name, for as long as it is unchanged. */
  nameFromUserId: string | null;
  phoneFromUserId: string | null;
  creditLimit: Fils;
  dueDay: number;
  dueTerms: Json;
  status: AccountStatus;
  archivedAt: Instant | null;
  asOf: Day;
  balance: Fils;
  arrears: Json;
  penalty: number;
  tally: Json;
  news: Json;
  revision: number;
  createdAt: Instant;
}
