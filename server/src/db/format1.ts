import {sql, type ColumnDefinitionBuilder as Column} from 'kysely';
import type {Transaction} from './database';

const required = (column: Column): Column => column.notNull();
const primary = (column: Column): Column => column.notNull().primaryKey();
const mayRefer = (target: string) => (column: Column) =>
  column.references(target);
const refers = (target: string) => (column: Column) =>
  column.notNull().references(target);
const partOf = (target: string) => (column: Column) =>
  refers(target)(column).onDelete('cascade');

export async function createFormat1(tx: Transaction): Promise<void> {
  await createPeople(tx);
  await createStores(tx);
  await createLedgers(tx);
  await createIndexes(tx);
}

async function createPeople(tx: Transaction): Promise<void> {
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('users')
      .addColumn('id', keyType, primary)
      .addColumn('email', keyType, column => column.notNull().unique())
      .addColumn('displayName', 'text', required)
      .addColumn('phone', 'text')
      .addColumn('roles', 'text', required)
      .addColumn('locale', 'text', required)
      .addColumn('qrToken', keyType, column => column.notNull().unique())
      .addColumn('createdAt', 'bigint', required),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('signInCodes')
      .addColumn('emailHash', keyType, required)
      .addColumn('serial', 'integer', required)
      .addColumn('ipHash', keyType, required)
      .addColumn('codeHash', 'text', required)
      .addColumn('wrongTries', 'integer', required)
      .addColumn('used', 'smallint', required)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('signInCodes_pkey', ['emailHash', 'serial']),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('sessions')
      .addColumn('id', keyType, primary)
      .addColumn('userId', keyType, partOf('users.id'))
      .addColumn('refreshHash', keyType, column => column.notNull().unique())
      .addColumn('formerRefreshHash', keyType, column => column.unique())
      .addColumn('refreshedAt', 'bigint', required),
  );
  await tx.once((db, _, {keyType, bytesType}) =>
    db.schema
      .createTable('media')
      .addColumn('key', keyType, primary)
      .addColumn('uploaderId', keyType, refers('users.id'))
      .addColumn('sweepAt', 'bigint')
      .addColumn('thumb', bytesType, required)
      .addColumn('full', bytesType, required),
  );
}

async function createStores(tx: Transaction): Promise<void> {
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('stores')
      .addColumn('id', keyType, primary)
      .addColumn('ownerId', keyType, column =>
        column.references('users.id').unique(),
      )
      .addColumn('name', 'text', required)
      .addColumn('altName', 'text')
      .addColumn('category', 'text', required)
      .addColumn('phone', 'text', required)
      .addColumn('addressText', 'text', required)
      .addColumn('area', 'text')
      .addColumn('hours', 'text', required)
      .addColumn('logoKey', keyType, mayRefer('media.key'))
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('currency', 'text', required)
      .addColumn('timeZone', 'text', required)
      .addColumn('formerZones', 'text', required)
      .addColumn('defaultCreditLimit', 'bigint', required)
      .addColumn('defaultDueDay', 'smallint', required)
      .addColumn('listed', 'smallint', required)
      .addColumn('payMode', 'text', required)
      .addColumn('rolledTo', keyType, required)
      .addColumn('version', 'integer', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('closedAt', 'bigint'),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('storeSecrets')
      .addColumn('storeId', keyType, column =>
        partOf('stores.id')(column).primaryKey(),
      )
      .addColumn('testSecretKey', 'text')
      .addColumn('liveSecretKey', 'text'),
  );
}

async function createLedgers(tx: Transaction): Promise<void> {
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('accounts')
      .addColumn('id', keyType, primary)
      .addColumn('storeId', keyType, refers('stores.id'))
      .addColumn('customerUserId', keyType, mayRefer('users.id'))
      .addColumn('customerDeleted', 'smallint', required)
      .addColumn('name', 'text', required)
      .addColumn('phone', keyType)
      .addColumn('nameFromUserId', keyType, mayRefer('users.id'))
      .addColumn('phoneFromUserId', keyType, mayRefer('users.id'))
      .addColumn('creditLimit', 'bigint', required)
      .addColumn('dueDay', 'smallint', required)
      .addColumn('dueTerms', 'text', required)
      .addColumn('status', keyType, required)
      .addColumn('archivedAt', 'bigint')
      .addColumn('asOf', keyType, required)
      .addColumn('balance', 'bigint', required)
      .addColumn('arrears', 'text', required)
      .addColumn('penalty', 'smallint', required)
      .addColumn('tally', 'text', required)
      .addColumn('news', 'text', required)
      .addColumn('revision', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addUniqueConstraint('accounts_customer', ['customerUserId', 'storeId']),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('payments')
      .addColumn('id', keyType, primary)
      .addColumn('accountId', keyType, partOf('accounts.id'))
      .addColumn('storeId', keyType, refers('stores.id'))
      .addColumn('payerId', keyType, mayRefer('users.id'))
      .addColumn('amount', 'bigint', required)
      .addColumn('currency', 'text', required)
      .addColumn('mode', 'text', required)
      .addColumn('gateway', 'text', required)
      .addColumn('secretKey', 'text')
      .addColumn('providerChargeId', 'text')
      .addColumn('state', 'text', required)
      .addColumn('askAt', 'bigint')
      .addColumn('createdAt', 'bigint', required),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('sandboxCharges')
      .addColumn('id', keyType, primary)
      .addColumn('amount', 'bigint', required)
      .addColumn('currency', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('entries')
      .addColumn('id', keyType, primary)
      .addColumn('accountId', keyType, partOf('accounts.id'))
      .addColumn('storeId', keyType, required)
      .addColumn('position', 'integer', required)
      .addColumn('type', 'text', required)
      .addColumn('amount', 'bigint', column =>
        column.notNull().check(sql`amount > 0`),
      )
      .addColumn('firstAmount', 'bigint', required)
      .addColumn('note', 'text', required)
      .addColumn('photoKey', keyType, mayRefer('media.key'))
      .addColumn('paymentId', keyType, mayRefer('payments.id'))
      .addColumn('createdBy', keyType)
      .addColumn('overLimit', 'smallint', required)
      .addColumn('isTest', 'smallint', required)
      .addColumn('edits', 'integer', required)
      .addColumn('day', keyType, required)
      .addColumn('occurredAt', 'bigint', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('deletedAt', 'bigint'),
  );
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('entryRevisions')
      .addColumn('entryId', keyType, partOf('entries.id'))
      .addColumn('edit', 'integer', required)
      .addColumn('amount', 'bigint', required)
      .addColumn('note', 'text', required)
      .addColumn('photoKey', keyType, mayRefer('media.key'))
      .addColumn('replacedAt', 'bigint', required)
      .addPrimaryKeyConstraint('entryRevisions_pkey', ['entryId', 'edit']),
  );
}

const INDEXES: [table: string, ...columns: string[]][] = [
  ['signInCodes', 'ipHash', 'createdAt'],
  ['sessions', 'userId'],
  ['media', 'uploaderId'],
  ['stores', 'listed', 'lat', 'lng', 'id'],
  ['accounts', 'storeId', 'status', 'createdAt', 'id'],
  ['accounts', 'storeId', 'phone'],
  ['payments', 'accountId'],
  ['payments', 'storeId'],
  ['entries', 'accountId', 'occurredAt', 'position'],
  ['entries', 'storeId', 'day', 'occurredAt', 'position', 'id'],
];

/** On columns that are mostly null, and indexed only where they are not. */
const SPARSE_INDEXES: [table: string, column: string, unique?: 'unique'][] = [
  ['media', 'sweepAt'],
  ['stores', 'logoKey'],
  ['accounts', 'nameFromUserId'],
  ['accounts', 'phoneFromUserId'],
  ['payments', 'payerId'],
  ['payments', 'askAt'],
  ['entries', 'photoKey'],
  ['entries', 'paymentId', 'unique'],
  ['entryRevisions', 'photoKey'],
];

async function createIndexes(tx: Transaction): Promise<void> {
  for (const [table, ...columns] of INDEXES) {
    await tx.once(db =>
      db.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns),
    );
  }
  for (const [table, column, unique] of SPARSE_INDEXES) {
    await tx.once(db =>
      db.schema
        .createIndex(`${table}_${column}`)
        .on(table)
        .column(column)
        .where(sql.ref(column), 'is not', null)
        .$call(index => (unique ? index.unique() : index)),
    );
  }
  await tx.once(db =>
    db.schema
      .createIndex('payments_open')
      .unique()
      .on('payments')
      .column('accountId')
      .where(sql.ref('state'), '=', 'initiated'),
  );
}
