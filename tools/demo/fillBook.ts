import {DAY_MS, HOMELANDS, type Account} from '@credit-book/core';
import {GROCERY, REGULARS, SHOPS, type DemoShop, type Terms} from './cast';
import {dice, dueDayOf, HISTORY_DAYS, planHistory} from './history';
import {finish, mistakeIn, payByCard, record, type Ledger} from './ledgers';
import {logoForm} from './logos';
import type {Person, Stage} from './stage';

export interface DemoBook {
  /** Runs the grocery. */
  owner: Person;
  /** Has a shop in every state. */
  customer: Person;
}

interface Step {
  at: number;
  run(): Promise<unknown>;
}

const phoneOf = (shop: DemoShop, serial: number): string =>
  `${shop.area.currency === 'KWD' ? '+9655' : '+9733'}${String(serial).padStart(7, '0')}`;

async function openShop(
  stage: Stage,
  shop: DemoShop,
  serial: number,
): Promise<Person> {
  const owner = await stage.person(
    {displayName: 'Omar Demo', roles: ['owner']},
    shop === GROCERY ? 'owner@example.com' : `shop${serial}@example.com`,
  );
  const {
    name,
    altName,
    category,
    hours,
    payMode,
    area: {currency, ...area},
    at: [lat, lng],
  } = shop;
  const logo =
    shop.logo &&
    (await owner.call<{key: string}>(
      'POST',
      '/media',
      await logoForm(shop.logo),
    ));
  await owner.call('PUT', '/stores/me', {
    ...{name, altName, category, hours, area, lat, lng, currency},
    timeZone: HOMELANDS[currency].timeZone,
    phone: phoneOf(shop, serial),
    addressText: `Made-up shop, Block ${serial}, ${area.en}`,
    logoKey: logo?.key,
    defaultCreditLimit: '50',
  });
  if (payMode) {
    await owner.call('PUT', '/stores/me/payment', {
      [`${payMode}SecretKey`]: `${payMode}_made_up_key`,
      payMode,
    });
  }
  return owner;
}

async function openLedger(
  owner: Person,
  who: Person | string,
  terms: object,
): Promise<Ledger> {
  if (typeof who === 'string') {
    const {id} = await owner.call<Account>('POST', '/accounts', {
      name: who,
      ...terms,
    });
    return {owner, accountId: id};
  }
  const {id} = await owner.call<Account>('POST', '/accounts/link', {
    qrToken: who.user.qrToken,
  });
  await owner.call('PATCH', `/accounts/${id}`, terms);
  return {owner, customer: who, accountId: id};
}

/** Lives through the months up to `now` on an empty book, and leaves the clock there. */
export async function fillBook(stage: Stage, now: number): Promise<DemoBook> {
  const start = now - HISTORY_DAYS * DAY_MS;
  const steps: Step[] = [];
  let accounts = 0;

  async function plan(
    shop: DemoShop,
    owner: Person,
    who: Person | string,
    {limit, habit, mistake, ending}: Terms,
  ): Promise<void> {
    if (!habit) {
      steps.push({
        at: now,
        async run() {
          const terms = {creditLimit: limit, dueDay: 25};
          const ledger = await openLedger(owner, who, terms);
          if (ending) await finish(ledger, ending);
        },
      });
      return;
    }
    const ledger = await openLedger(owner, who, {
      creditLimit: limit,
      dueDay: dueDayOf(habit, now),
    });
    const {customer, accountId} = ledger;
    const roll = dice(++accounts);
    for (const {at, type, amount} of planHistory(habit, now, roll)) {
      const note =
        type === 'charge'
          ? shop.notes?.[Math.floor(roll() * shop.notes.length)]
          : '';
      const byCard = customer && type === 'payment' && shop.payMode === 'live';
      steps.push({
        at,
        run: () =>
          byCard
            ? payByCard(customer, accountId, amount)
            : record(ledger, type, amount, note),
      });
    }
    if (mistake) {
      const {make, correct} = mistakeIn(ledger);
      steps.push(
        {at: now - 6 * DAY_MS, run: make},
        {at: now - 3 * DAY_MS, run: correct},
      );
    }
    steps.push({at: now, run: () => finish(ledger, ending)});
  }

  stage.setTime(start);
  const customer = await stage.person(
    {displayName: 'Sara Demo', roles: ['customer']},
    'customer@example.com',
  );
  const owner = await openShop(stage, GROCERY, 1);
  for (const [index, shop] of SHOPS.entries()) {
    const keeper =
      shop === GROCERY ? owner : await openShop(stage, shop, index + 1);
    if (shop.terms) await plan(shop, keeper, customer, shop.terms);
  }
  for (const regular of REGULARS)
    await plan(GROCERY, owner, regular.name, regular);

  let reached = start;
  for (const {at, run} of steps.sort((a, b) => a.at - b.at)) {
    if (at > reached) stage.setTime((reached = at));
    await run();
  }
  return {owner, customer};
}
