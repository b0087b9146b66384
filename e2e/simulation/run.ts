import {signedAmount, toAmount, toFils, type Entry} from '@credit-book/core';
import type {TestServer} from '@credit-book/server/testing/testServer';
import {expect} from 'vitest';
import type {Fault, Tab} from './device';
import {randomFrom, Scheduler} from './scheduler';
import {NOT_A_PHOTO, openShop, PHOTO} from './shop';
import {checkEnd, checkScreen, POWERS, type Saved} from './truth';

const FAULTS: Fault[] = [
  'dropped',
  'reply lost',
  'reply lost',
  'late',
  'done, then 502',
  408,
  429,
  503,
];
const STEPS = 700;
/** About one charge in five is over it. */
const LIMIT = toAmount(2 * 5 ** 12);

/** One owner's day on a phone and in two browser tabs. `count` tallies what happened. */
export async function simulate(
  server: TestServer,
  seed: number,
  count: (what: string) => void,
) {
  const random = randomFrom(seed);
  const scheduler = new Scheduler(random);
  let faultOdds = random.pick([0.1, 0.3, 0.6]);
  let diskOdds = random.pick([0, 0.01, 0.05]);
  const saved: Saved[] = [];
  const stored: string[] = [];
  const posted: string[] = [];

  const shop = await openShop(server, scheduler, {
    fault() {
      if (!random.chance(faultOdds)) return undefined;
      count('network faults');
      return random.pick(FAULTS);
    },
    storageFails() {
      const fails = random.chance(diskOdds);
      if (fails) count('storage faults');
      return fails;
    },
    onServed({url, data}, status) {
      if (status === 401) count('401s');
      if (url !== '/entries') return;
      if (status === 200) count('repeats answered');
      if (status !== 201) return;
      posted.push(data.id);
      const event = {storeId: shop.store.id, accountId: data.accountId};
      for (const tab of tabs())
        if (random.chance(0.6))
          scheduler.later(tab, () => void tab.follow(event));
    },
  });
  const accounts = [
    await shop.owner.addAccount({creditLimit: LIMIT}),
    await shop.owner.addAccount({creditLimit: LIMIT}),
  ];
  const unused = new Map(accounts.map(({id}) => [id, [...POWERS]]));
  const devices = [await shop.newDevice(), await shop.newDevice()];
  const tabs = () => devices.flatMap(device => device.tabs);
  for (const device of devices) device.savedLists.push(accounts);
  [devices[0], devices[1], devices[1]].forEach(device => device.open(accounts));

  function freshAmount(accountId: string) {
    const amounts = unused.get(accountId);
    return amounts.splice(random.below(amounts.length), 1)[0];
  }

  /** While a call is under way it may or may not take effect. Its answer settles which. */
  function attempt(
    entry: Saved,
    outcomes: number[],
    call: Promise<boolean | void>,
  ) {
    const before = entry.outcomes;
    Object.assign(entry, {outcomes: [...before, ...outcomes], busy: true});
    void call
      .catch(() => false)
      .then(done =>
        Object.assign(entry, {
          outcomes: done === false ? before : outcomes,
          busy: false,
        }),
      );
  }

  function save(tab: Tab) {
    const account = random.pick(accounts);
    const amount = tab.shown(account.id) && freshAmount(account.id);
    if (!amount) return;
    const photo = random.pick([
      null,
      null,
      null,
      null,
      null,
      null,
      PHOTO,
      PHOTO,
      NOT_A_PHOTO,
    ]);
    const type = random.chance(0.7) ? 'charge' : 'payment';
    const input = shop.input(account, type, toAmount(amount), {photo});
    const entry: Saved = {
      id: input.id,
      accountId: account.id,
      type,
      device: tab.device,
      amounts: [amount],
      outcomes: [0],
      needsPhoto: photo === PHOTO,
      knownTo: new WeakSet(),
      mayBeLate: false,
      busy: false,
    };
    saved.push(entry);
    attempt(entry, [amount], tab.outbox.save(input));
  }

  /** Tries any item that the tab shows, also one that the screen would not offer. */
  function fix(tab: Tab) {
    const item = random.pick(tab.items);
    const entry = saved.find(({id}) => id === item?.id);
    if (!entry || entry.busy) return;
    entry.mayBeLate = true;
    count('fixes and discards');
    if (random.chance(0.25))
      return attempt(entry, [0], tab.outbox.discard(entry.id));
    const amount = random.chance(0.4) && freshAmount(entry.accountId);
    if (amount) entry.amounts.push(amount);
    const change = amount
      ? {amount: toAmount(amount)}
      : {overLimitConfirmed: true, photo: entry.needsPhoto ? PHOTO : null};
    attempt(
      entry,
      amount ? [amount] : entry.outcomes,
      tab.outbox.amend(entry.id, change),
    );
  }

  function restart(tab: Tab) {
    count('restarts');
    tab.crash();
    const {device} = tab;
    const next = device.open(random.pick([...device.savedLists, undefined]));
    for (const entry of saved)
      if (entry.device === device && stored.includes(entry.id))
        entry.knownTo.add(next);
    void next.refetch();
  }

  const archiveOrRestore = () =>
    shop.owner.call('PATCH', `/accounts/${random.pick(accounts).id}`, {
      status: random.pick(['archived', 'active', 'active']),
    });

  /** Not within a request, where a 401 straight after a refresh rightly ends the session. */
  function expireTokens() {
    if (tabs().every(tab => tab.requestsUnderWay === 0))
      server.clock.advance({minutes: 61});
  }

  const ACTIONS: [number, (tab: Tab) => unknown][] = [
    [0.035, save],
    [0.02, fix],
    [0.01, restart],
    [0.01, tab => void tab.refetch()],
    [0.01, tab => void tab.outbox.sendNow()],
    [0.02, tab => tab.device.deliverLateRequests()],
    [0.02, expireTokens],
    [0.003, archiveOrRestore],
  ];

  function look() {
    for (const device of devices)
      for (const text of device.shelf.values())
        for (const {id} of saved)
          if (!stored.includes(id) && text.includes(id)) stored.push(id);
    for (const tab of tabs())
      for (const {id} of accounts) checkScreen(tab, id, saved, posted);
  }

  for (let step = 0; step < STEPS; step++) {
    for (const [odds, act] of ACTIONS)
      if (random.chance(odds)) await act(random.pick(tabs()));
    await scheduler.step();
    look();
  }

  // Once the faults stop, everything must go by itself.
  faultOdds = diskOdds = 0;
  await scheduler.runUntil(() => false, look);
  for (const tab of tabs()) {
    void tab.refetch();
    void tab.outbox.tidy();
  }
  await scheduler.runUntil(() => false, look);

  const history = await shop.owner.list<Entry>('/history');
  saved.forEach(entry => checkEnd(entry, history));
  expect(history.map(({id}) => id).sort()).toEqual([...posted].sort());
  for (const device of devices) {
    const inTurn = id =>
      posted.includes(id) &&
      saved.some(
        entry => entry.id === id && entry.device === device && !entry.mayBeLate,
      );
    expect(posted.filter(inTurn)).toEqual(stored.filter(inTurn));
  }
  for (const {id} of accounts) {
    const sum = history
      .filter(entry => entry.accountId === id)
      .reduce(
        (total, {type, amount}) =>
          total + signedAmount({type, amount: toFils(amount)}),
        0,
      );
    const balances = [
      await shop.owner.account({id}),
      ...tabs().map(tab => tab.shown(id)),
    ].map(account => account.balance);
    expect(balances).toEqual(Array(4).fill(toAmount(sum)));
  }
  expect(tabs().filter(tab => tab.signedOut)).toHaveLength(0);

  posted.forEach(() => count('entries posted'));
  devices.forEach(device =>
    device.tabs[0].items.forEach(() => count('entries left parked')),
  );
}
