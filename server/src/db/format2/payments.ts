import {sql} from 'kysely';
import type {Transaction} from '../database';

export async function upgradePayments(tx: Transaction): Promise<void> {
  for (const [table, column] of [
    ['payments', 'formUrl'],
    ['storeSecrets', 'testKeyFault'],
    ['storeSecrets', 'liveKeyFault'],
  ] as const) {
    await tx.once(db => db.schema.alterTable(table).addColumn(column, 'text'));
  }
  await tx.once(db =>
    db.schema
      .alterTable('payments')
      .addColumn('stage', 'text', column => column.notNull().defaultTo('open')),
  );
  await tx.once(db =>
    db.schema
      .alterTable('payments')
      .addColumn('inView', 'integer', column => column.notNull().defaultTo(0)),
  );
  await tx.once(db =>
    db.updateTable('payments').set({
      stage: sql`case
        when state = 'initiated' then 'open'
        when "askAt" is not null then 'pending'
        when state = 'captured' then 'paid'
        when state = 'failed' then 'declined'
        else 'cancelled' end`,
      inView: sql`case when "askAt" is null then 0 else 1 end`,
    }),
  );
  await tx.once(db =>
    db.schema
      .createIndex('payments_inView')
      .on('payments')
      .column('accountId')
      .where(sql.ref('inView'), '=', 1),
  );
}
