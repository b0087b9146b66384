import {expect, test} from 'vitest';
import {upgradePictures} from '../db/format2/pictures';
import {picture} from '../testing/images';
import {testServer} from '../testing/testServer';

async function withPictures() {
  const server = await testServer();
  const {db} = server.runtime;
  const [owner, other] = [await server.person(), await server.person()];
  const image = await picture();
  const logoKey = await owner.upload(image);
  const unused = await owner.upload(image);
  const storeless = await other.upload(image);
  const store = await owner.saveStore({logoKey});
  const later = await owner.upload(image);
  const held = async () => {
    const rows = await db.once(book =>
      book.selectFrom('storePictures').selectAll(),
    );
    return Object.fromEntries(rows.map(row => [row.key, row.storeId]));
  };
  const expected = {[logoKey]: store.id, [unused]: store.id, [later]: store.id};
  return {db, owner, other, storeless, held, expected};
}

test('a store holds its owner’s uploads, from before it was opened too', async () => {
  const {held, expected} = await withPictures();
  expect(await held()).toEqual(expected);
});

test('in a book of format 1, a picture goes to its uploader’s store', async () => {
  const {db, held, expected} = await withPictures();
  await db.transaction(async tx => {
    await tx.once(book => book.schema.dropTable('storePictures'));
    await upgradePictures(tx);
  });
  expect(await held()).toEqual(expected);
});

test('a deletion takes the store’s pictures, or those that no store holds', async () => {
  const {db, owner, other, storeless, held} = await withPictures();
  const keys = () => db.once(book => book.selectFrom('media').select('key'));
  await owner.call('DELETE', '/me');
  await expect.poll(keys).toEqual([{key: storeless}]);
  expect(await held()).toEqual({});
  await other.call('DELETE', '/me');
  await expect.poll(keys).toEqual([]);
});
