import type {Transaction} from '../database';

/** A table of its own, since filling a new column of `media` would rewrite every picture on SQLite. */
export async function upgradePictures(tx: Transaction): Promise<void> {
  await tx.once((db, _, {keyType}) =>
    db.schema
      .createTable('storePictures')
      .addColumn('key', keyType, column =>
        column
          .notNull()
          .primaryKey()
          .references('media.key')
          .onDelete('cascade'),
      )
      .addColumn('storeId', keyType, column =>
        column.notNull().references('stores.id'),
      ),
  );
  await tx.once(db =>
    db.schema
      .createIndex('storePictures_storeId')
      .on('storePictures')
      .column('storeId'),
  );
  // In format 1 a store could use only its owner's uploads.
  await tx.once(db =>
    db
      .insertInto('storePictures')
      .columns(['key', 'storeId'])
      .expression(
        db
          .selectFrom('media')
          .innerJoin('stores', 'stores.ownerId', 'media.uploaderId')
          .select(['media.key', 'stores.id']),
      ),
  );
}
