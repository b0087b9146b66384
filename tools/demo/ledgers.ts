import {randomUUID} from 'node:crypto';
import {
  toAmount,
  toFils,
  type Account,
  type EntryType,
  type Fils,
  type PaymentStart,
  type Posting,
} from '@credit-book/core';
import type {Ending} from './cast';
import type {Person} from './stage';

export interface Ledger {
  accountId: string;
  owner: Person;
  /** None for a customer entered by hand. */
  customer?: Person;
}

export function record(
  {owner, accountId}: Ledger,
  type: EntryType,
  amount: Fils,
  note = '',
): Promise<Posting> {
  return owner.call('POST', '/entries', {
    id: randomUUID(),
    accountId,
    type,
    amount: toAmount(amount),
    note,
    overLimitConfirmed: true,
  });
}

function startPayment(
  customer: Person,
  accountId: string,
  amount: Fils,
): Promise<PaymentStart> {
  return customer.call('POST', '/payments', {
    accountId,
    amount: toAmount(amount),
  });
}

/** Through the sandbox's form, which takes no card. */
export async function payByCard(
  customer: Person,
  accountId: string,
  amount: Fils,
): Promise<void> {
  const {paymentId, formUrl} = await startPayment(customer, accountId, amount);
  const form = await fetch(formUrl, {
    method: 'POST',
    body: new URLSearchParams({outcome: 'captured'}),
  });
  await form.arrayBuffer();
  await customer.call('GET', `/payments/${paymentId}`);
  await customer.call('POST', `/payments/${paymentId}/seen`);
}

/** The customer looks at the account, and then its ending happens. */
export async function finish(
  ledger: Ledger,
  ending: Ending | undefined,
): Promise<void> {
  const {owner, customer, accountId} = ledger;
  const path = `/accounts/${accountId}`;
  const account = await owner.call<Account>('GET', path);
  await customer?.call('POST', `${path}/seen`, {revision: account.revision});

  const endings: Record<Ending, () => Promise<unknown> | undefined> = {
    charge: () => record(ledger, 'charge', 1750, 'Milk, eggs, bread'),
    overLimit: () =>
      record(ledger, 'charge', toFils(account.available) + 4500, 'ذبيحة'),
    async edit() {
      const {entry} = await record(ledger, 'charge', 1500, 'Ironing');
      await owner.call('PATCH', `/entries/${entry.id}`, {amount: '0.750'});
    },
    limit: () =>
      owner.call('PATCH', path, {
        creditLimit: toAmount(toFils(account.creditLimit) + 25_000),
      }),
    paying: () => customer && startPayment(customer, accountId, 1000),
    archive: () => owner.call('PATCH', path, {status: 'archived'}),
    close: () => owner.call('DELETE', '/me'),
  };
  if (ending) await endings[ending]();
}
