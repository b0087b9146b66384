import type {Transaction} from '../database';

const CODE_COLUMNS = [
  ['codeSerial', 'integer', 0],
  ['madeAt', 'bigint', 0],
  ['isLong', 'smallint', 0],
  ['unsent', 'smallint', 0],
] as const;

export async function upgradeSignIn(tx: Transaction): Promise<void> {
  for (const [name, type, value] of CODE_COLUMNS) {
    await tx.once(db =>
      db.schema
        .alterTable('signInCodes')
        .addColumn(name, type, column => column.notNull().defaultTo(value)),
    );
  }
  await tx.once(db =>
    db.schema.alterTable('signInCodes').addColumn('sealedCode', 'text'),
  );
  // In format 1, each letter carried a code of its own.
  await tx.once(db =>
    db
      .updateTable('signInCodes')
      .set(eb => ({codeSerial: eb.ref('serial'), madeAt: eb.ref('createdAt')})),
  );
  await tx.once(db => db.schema.alterTable('users').addColumn('side', 'text'));
  await tx.once(db =>
    db.schema
      .alterTable('users')
      .addColumn('revision', 'integer', column =>
        column.notNull().defaultTo(0),
      ),
  );
}
