import type {ShopAccount} from '../api/shopList';
import {toFils, type Fils} from '../money/fils';
import type {Due} from './position';

// Which phrase a figure gets. The app holds the phrases themselves.

export function dueWording({days}: Due): 'today' | 'tomorrow' | 'inDays' {
  if (days === 0) return 'today';
  return days === 1 ? 'tomorrow' : 'inDays';
}

/** For changes that moved a balance to where it now is. With credit at either end, the move is not what there is to pay. */
export function moveWording(
  move: Fils,
  balance: Fils,
): 'same' | 'more' | 'less' | 'against' | 'inFavour' {
  if (move === 0) return 'same';
  if (Math.min(balance, balance - move) < 0)
    return move > 0 ? 'against' : 'inFavour';
  return move > 0 ? 'more' : 'less';
}

export interface CreditUse {
  /** `stopped`: the shop has archived the account. `advance`: credit adds to the limit. `none`: the limit is 0. */
  wording:
    | 'room'
    | 'advance'
    | 'nearLimit'
    | 'atLimit'
    | 'overLimit'
    | 'none'
    | 'stopped';
  /** Of the limit, from 0 to 1. */
  share: number;
  /** By how much the balance passes the limit. */
  excess: Fils;
}

const NEAR_LIMIT = 0.9;

export function creditUse(
  account: Pick<ShopAccount, 'balance' | 'creditLimit' | 'status'>,
): CreditUse {
  const balance = toFils(account.balance);
  const limit = toFils(account.creditLimit);
  const share = balance <= 0 ? 0 : Math.min(1, balance / limit);
  const excess = Math.max(0, balance - limit);
  const use = (wording: CreditUse['wording']): CreditUse => ({
    wording,
    share,
    excess,
  });
  if (account.status === 'archived') return use('stopped');
  if (balance < 0) return use('advance');
  if (limit === 0) return use('none');
  if (balance >= limit) return use(excess > 0 ? 'overLimit' : 'atLimit');
  return use(share >= NEAR_LIMIT ? 'nearLimit' : 'room');
}
