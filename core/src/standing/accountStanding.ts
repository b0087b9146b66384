import type {Account} from '../api/accounts';
import {toAmount, toFils, type Fils} from '../money/fils';
import {nextDueDate, type Day} from '../time/days';
import {availableCredit} from './credit';
import {scoreOf} from './score';
import {
  applyMovement,
  pastDueOf,
  rollStanding,
  type Movement,
  type Standing,
} from './standing';

export type AccountFigures = Pick<
  Account,
  | 'asOf'
  | 'balance'
  | 'available'
  | 'pastDue'
  | 'arrears'
  | 'penalty'
  | 'score'
  | 'nextDueDate'
>;

/** A standing as an account shows it on the wire. */
export function accountFigures(
  standing: Standing,
  creditLimit: Fils,
  dueDay: number,
): AccountFigures {
  return {
    asOf: standing.asOf,
    balance: toAmount(standing.balance),
    available: toAmount(availableCredit(creditLimit, standing.balance)),
    pastDue: toAmount(pastDueOf(standing)),
    arrears: standing.arrears.map(({since, amount}) => ({
      since,
      amount: toAmount(amount),
    })),
    penalty: standing.penalty,
    score: scoreOf(standing.penalty),
    nextDueDate: nextDueDate(standing.asOf, dueDay),
  };
}

/** A saved account as it stands on a later day, with any entries that the server lacks. */
export function projectAccount<Saved extends Account>(
  account: Saved,
  today: Day,
  pending: readonly (Movement & {day: Day})[] = [],
): Saved {
  if (today <= account.asOf && pending.length === 0) return account;
  let standing: Standing = {
    asOf: account.asOf,
    balance: toFils(account.balance),
    arrears: account.arrears.map(({since, amount}) => ({
      since,
      amount: toFils(amount),
    })),
    penalty: account.penalty,
  };
  for (const movement of pending) {
    standing = applyMovement(
      rollStanding(standing, account.dueDay, movement.day),
      movement,
    );
  }
  standing = rollStanding(standing, account.dueDay, today);
  return {
    ...account,
    ...accountFigures(standing, toFils(account.creditLimit), account.dueDay),
  };
}
