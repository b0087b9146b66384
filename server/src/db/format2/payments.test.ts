import {expect, test} from 'vitest';
import {fixtureFiles} from '../../systemTests/testing/fixtures';
import {readPages} from '../../operator/backupFile';
import {withDatabase} from '../../operator/storage';
import type {DataTable} from '../../operator/tables';
import {readSettings} from '../../settings';
import {freshBook} from '../../testing/testServer';
import {migrateWithin, MIGRATIONS} from '../migrate';

const PAYMENTS = [
  ['initiated', 1, 'open', 1],
  ['cancelled', 1, 'pending', 1],
  ['failed', 1, 'pending', 1],
  ['captured', null, 'paid', 0],
  ['failed', null, 'declined', 0],
  ['cancelled', null, 'cancelled', 0],
] as const;

test('a payment of format 1 is in view if the server was still asking about it', async () => {
  const upgraded = await withDatabase(readSettings(await freshBook()), db =>
    db.transaction(async tx => {
      await migrateWithin(tx, 'check', MIGRATIONS.slice(0, 1));
      await readPages(fixtureFiles(1).backup, ({table, rows}) =>
        tx.insertAll(table as DataTable, rows as never[]),
      );
      const [model] = await tx.once(book =>
        book.selectFrom('payments').selectAll(),
      );
      await tx.insertAll(
        'payments',
        PAYMENTS.map(([state, askAt], n) => ({
          ...model!,
          id: `${n}`,
          amount: 1,
          state,
          askAt,
        })),
      );
      await migrateWithin(tx, 'check');
      return tx.once(book =>
        book
          .selectFrom('payments')
          .select(['state', 'askAt', 'stage', 'inView'])
          .where('amount', '=', 1)
          .orderBy('id'),
      );
    }),
  );
  expect(upgraded.map(row => Object.values(row))).toEqual(PAYMENTS);
});
