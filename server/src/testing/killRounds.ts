import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {
  toAmount,
  toFils,
  type Account,
  type Entry,
  type EntryRequest,
} from '@credit-book/core';
import {entryFor, type Person} from './client';
import {runCommand, serverProcess, type ServerProcess} from './serverProcess';

const WRITERS = 16;
const ACCOUNTS_A_ROUND = 4;

export interface KillCounts {
  kills: number;
  acknowledged: number;
  /** Under way at a kill, and sent again after it. */
  unanswered: number;
  /** Of those, the ones that the killed server had committed. */
  unansweredButKept: number;
}

interface Round {
  accounts: Account[];
  acknowledged: EntryRequest[];
  unanswered: EntryRequest[];
}

/** The moment of the kill is left to chance, since timing would defeat a seed anyway. */
async function writeUntilKilled(
  server: ServerProcess,
  owner: Person,
): Promise<Round> {
  const accounts = await Promise.all(
    Array.from({length: ACCOUNTS_A_ROUND}, () => owner.addAccount()),
  );
  const round: Round = {accounts, acknowledged: [], unanswered: []};
  const enough = randomInt(20, 400);
  let killing: Promise<unknown> | undefined;

  async function write(): Promise<void> {
    for (;;) {
      const entry = entryFor(
        accounts[randomInt(accounts.length)]!,
        randomInt(3) ? 'charge' : 'payment',
        toAmount(randomInt(1, 20_000)),
        {overLimitConfirmed: true},
      );
      const outcome = await owner
        .outcome('POST', '/entries', entry)
        .catch(error => {
          if (!killing) throw error;
        });
      if (!outcome) return void round.unanswered.push(entry);
      assert.equal(outcome, '201');
      if (round.acknowledged.push(entry) === enough) {
        killing = pause(randomInt(25)).then(() => server.stop('SIGKILL'));
      }
    }
  }
  await Promise.all(Array.from({length: WRITERS}, write));
  await killing;
  return round;
}

const summary = ({id, accountId, type, amount}: EntryRequest | Entry): string =>
  [id, accountId, type, amount].join(' ');

/** The ledgers' entries, once each balance is seen to be their sum. */
async function balancedEntries(
  owner: Person,
  accounts: Account[],
): Promise<string[]> {
  const stored: string[] = [];
  for (const account of accounts) {
    const entries = await owner.list<Entry>(`/accounts/${account.id}/entries`);
    const sum = entries.reduce(
      (total, {type, amount}) =>
        total + (type === 'charge' ? 1 : -1) * toFils(amount),
      0,
    );
    assert.equal(toFils((await owner.account(account)).balance), sum);
    stored.push(...entries.map(summary));
  }
  return stored.sort();
}

/** Returns how many of the unanswered entries were there. They are then sent again, as the outbox does. */
async function recover(owner: Person, round: Round): Promise<number> {
  const stored = new Set(await balancedEntries(owner, round.accounts));
  const lost = round.acknowledged.filter(entry => !stored.has(summary(entry)));
  assert.deepEqual(lost, [], 'Acknowledged entries were lost');
  for (const entry of round.unanswered) {
    assert.equal(
      await owner.outcome('POST', '/entries', entry),
      stored.has(summary(entry)) ? '200' : '201',
    );
  }
  return stored.size - round.acknowledged.length;
}

/** Kills a server under write load again and again, and throws if its book is ever wrong. */
export async function killRounds(
  book: Record<string, string>,
  kills: number,
): Promise<KillCounts> {
  const env = {...book, RATE_LIMIT_PER_MINUTE: '0'};
  const counts = {kills, acknowledged: 0, unanswered: 0, unansweredButKept: 0};
  const rounds: Round[] = [];
  let server = await serverProcess(env);
  try {
    const owner = await server.signIn('owner@example.com');
    await owner.saveStore();
    while (rounds.length < kills) {
      const round = await writeUntilKilled(server, owner);
      rounds.push(round);
      server = await serverProcess(env);
      owner.url = server.url;
      counts.unansweredButKept += await recover(owner, round);
      counts.acknowledged += round.acknowledged.length;
      counts.unanswered += round.unanswered.length;
    }
    // No later kill may have harmed an earlier round.
    for (const {accounts, acknowledged, unanswered} of rounds) {
      assert.deepEqual(
        await balancedEntries(owner, accounts),
        [...acknowledged, ...unanswered].map(summary).sort(),
      );
    }
  } finally {
    await server.stop('SIGKILL');
  }
  const {code, output} = await runCommand(['check'], env);
  assert.equal(code, 0, output);
  return counts;
}
