import type * as z from 'zod';
import {parsedBy} from '../api/fields';
import type {Account} from '../api/accounts';
import type {PayMode} from '../api/vocabulary';
import {
  MIN_CARD_PAYMENT,
  toAmount,
  toFils,
  type Amount,
  type Fils,
} from '../money/fils';
import {parseAmount} from '../money/parseAmount';
import type {Parsed} from '../parsed';
import type {DecimalMark} from '../text/numberStyle';

export type CardAmountRefusal = 'below_minimum' | 'above_balance';

interface CardTerms {
  payMode: PayMode;
  closed: boolean;
}

export function takesCards(store: CardTerms): boolean {
  return store.payMode !== 'none' && !store.closed;
}

/** Whether a customer is shown Pay. Under the least card payment, that screen says to pay at the shop. */
export function showsPay(shop: {balance: Amount; store: CardTerms}): boolean {
  return takesCards(shop.store) && toFils(shop.balance) > 0;
}

/** An amount that a card may pay against this balance. */
export function checkCardAmount(
  amount: Fils,
  balance: Fils,
): Parsed<Fils, CardAmountRefusal> {
  if (amount < MIN_CARD_PAYMENT) return {ok: false, reason: 'below_minimum'};
  if (amount > balance) return {ok: false, reason: 'above_balance'};
  return {ok: true, value: amount};
}

/** A card amount as typed into a form, made ready for the wire. */
export function typedCardAmount(
  decimalMark: DecimalMark,
  balance: Amount,
): z.ZodType<Amount, string> {
  return parsedBy((typed): Parsed<Fils, string> => {
    const parsed = parseAmount(typed, decimalMark);
    return parsed.ok ? checkCardAmount(parsed.value, toFils(balance)) : parsed;
  }).transform(toAmount);
}

export interface ReadyAmount {
  kind: 'full' | 'overdue';
  amount: Amount;
}

/** What can be paid without typing. None means that a card cannot pay this balance at all. */
export function readyAmounts({
  balance,
  pastDue,
}: Pick<Account, 'balance' | 'pastDue'>): ReadyAmount[] {
  const full: ReadyAmount = {kind: 'full', amount: balance};
  const overdue: ReadyAmount = {kind: 'overdue', amount: pastDue};
  return (toFils(pastDue) < toFils(balance) ? [full, overdue] : [full]).filter(
    ({amount}) => checkCardAmount(toFils(amount), toFils(balance)).ok,
  );
}
