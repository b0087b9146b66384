import {expect, test} from 'vitest';
import {cardShop, sandboxServer} from '../../payments/testing/cardShop';
import {upgradeErasure} from './erasure';

test('an unlinked account of format 1 was last its last payer’s, or else its first scan’s', async () => {
  const server = await sandboxServer();
  const {owner, customer, account, start} = await cardShop(server);
  const scanned = await server.person({displayName: 'Scanned'});
  const byScan = await owner.link(scanned);
  await owner.link(await server.person({displayName: 'Still linked'}));
  await owner.addAccount();
  await start('5');
  await owner.call('PATCH', `/accounts/${account.id}`, {name: 'Renamed'});
  for (const {id} of [account, byScan]) {
    await owner.call('DELETE', `/accounts/${id}/link`);
  }

  const [links, erasures] = await server.runtime.db.transaction(async tx => {
    for (const table of ['formerLinks', 'erasures']) {
      await tx.once(db => db.schema.dropTable(table));
    }
    await upgradeErasure(tx);
    return [
      await tx.once(db => db.selectFrom('formerLinks').selectAll()),
      await tx.once(db => db.selectFrom('erasures').select('scrubbed')),
    ] as const;
  });
  expect(
    Object.fromEntries(links.map(link => [link.accountId, link.userId])),
  ).toEqual({
    [account.id]: customer.user.id,
    [byScan.id]: scanned.user.id,
  });
  expect(erasures).toEqual([{scrubbed: 0}]);
});
