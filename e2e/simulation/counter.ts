import type {Entry} from '@credit-book/core';
import {testServer} from '@credit-book/server/testing/testServer';
import type {Conditions} from './device';
import {randomFrom, Scheduler} from './scheduler';
import {openShop} from './shop';

export const offline = () => 'dropped' as const;
export const online = () => undefined;

/** One tab, and one customer with a limit of 100. */
export async function counter() {
  const server = await testServer();
  const scheduler = new Scheduler(randomFrom(1));
  const served: string[] = [];
  const conditions: Conditions = {
    fault: online,
    storageFails: () => false,
    onServed: ({method, url}, status) =>
      void (method && served.push(`${url} ${status}`)),
  };
  const shop = await openShop(server, scheduler, conditions);
  const account = await shop.owner.addAccount({phone: '5000 0002'});
  const device = await shop.newDevice();
  const tab = device.open([account]);

  async function finish<Result>(call: Promise<Result>) {
    let done = false;
    call.catch(() => {}).finally(() => (done = true));
    await scheduler.runUntil(() => done);
    return call;
  }

  return {
    server,
    scheduler,
    served,
    conditions,
    shop,
    account,
    device,
    tab,
    finish,
    async save(type, amount, more?) {
      const input = shop.input(account, type, amount, more);
      await finish(tab.outbox.save(input));
      return input.id;
    },
    async record(type, amount, more?) {
      const input = shop.input(account, type, amount, more);
      await finish(tab.outbox.save(input));
      return input;
    },
    rest: () => scheduler.runUntil(() => false),
    /** Oldest first. */
    ledger: async () =>
      (
        await shop.owner.list<Entry>(`/accounts/${account.id}/entries`)
      ).reverse(),
  };
}
