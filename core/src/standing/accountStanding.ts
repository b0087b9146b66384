import type {Account} from '../api/accounts';
import {ascending} from '../ascending';
import {toAmount, toFils, type Fils} from '../money/fils';
import {takingsOn, withTaken, type Takings} from '../reports/takings';
import {nextDueDate, type Day} from '../time/days';
import {availableCredit} from './credit';
import {applyPending, writtenOffBy, type PendingMovement} from './pending';
import {scoreOf} from './score';
import {pastDueOf, rollStanding, type Standing} from './standing';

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

export function takingsFigures(
  takings: Takings,
  asOf: Day,
): Pick<Account, 'givenToday' | 'collectedToday'> {
  const {given, collected} = takingsOn(takings, asOf);
  return {givenToday: toAmount(given), collectedToday: toAmount(collected)};
}

function projectTakings(
  {asOf, givenToday, collectedToday}: Account,
  day: Day,
  pending: readonly PendingMovement[],
): Partial<Account> {
  // A copy that a device saved may lack them, and they are then unknown for its day.
  if (givenToday === undefined && day === asOf) return {};
  let takings = {
    day: asOf,
    given: toFils(givenToday ?? '0'),
    collected: toFils(collectedToday ?? '0'),
  };
  for (const {undo, reversedOn, ...entry} of pending) {
    takings = withTaken(takings, {
      ...entry,
      day: reversedOn ?? entry.day,
      amount: undo ? -entry.amount : entry.amount,
    });
  }
  return takingsFigures(takings, day);
}

/** A saved account as it stands on a later day, with any entries that the server lacks. */
export function projectAccount<Saved extends Account>(
  account: Saved,
  today: Day,
  pending: readonly PendingMovement[] = [],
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
  // A copy that a device saved may lack it.
  let writtenOff = toFils(account.writtenOff ?? '0');
  for (const movement of [...pending].sort((a, b) => ascending(a.day, b.day))) {
    standing = applyPending(standing, account.dueDay, movement);
    writtenOff += writtenOffBy(movement);
  }
  standing = rollStanding(standing, account.dueDay, today);
  return {
    ...account,
    ...projectTakings(account, standing.asOf, pending),
    writtenOff: toAmount(writtenOff),
    ...accountFigures(standing, toFils(account.creditLimit), account.dueDay),
  };
}
