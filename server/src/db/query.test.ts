import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {readSettings} from '../settings';
import {freshBook} from '../testing/testServer';
import {openDatabase} from './open';
import {ifGiven, query} from './query';

async function open() {
  const {db} = await openDatabase(readSettings(await freshBook()));
  onTestFinished(() => db.close());
  await db.transaction(tx =>
    tx.insertAll('sandboxCharges', [
      {id: 'a', amount: 0, currency: 'KWD', state: 'failed', createdAt: 1},
      {id: 'b', amount: 5, currency: 'KWD', state: 'captured', createdAt: 2},
      {id: 'c', amount: 5, currency: 'BHD', state: 'captured', createdAt: 3},
    ]),
  );
  return db;
}

const charges = db =>
  db.selectFrom('sandboxCharges').select('id').orderBy('id');

const equals = column => (rows, value) => rows.where(column, '=', value);

test('an optional filter applies only when it is given', async () => {
  const db = await open();
  const filtered = query((book, p) =>
    charges(book)
      .$call(ifGiven(p.amount, equals('amount')))
      .where('createdAt', '>=', p.since)
      .$call(ifGiven(p.currency, equals('currency'))),
  );
  for (const [filter, ids] of [
    [{}, 'abc'],
    [{amount: 5}, 'bc'],
    [{amount: 0}, 'a'],
    [{currency: 'KWD'}, 'ab'],
    [{amount: 5, currency: 'KWD'}, 'b'],
    [{amount: undefined, since: 2}, 'bc'],
  ]) {
    const rows = await db.all(filtered, {since: 0, ...filter});
    expect(rows.map(({id}) => id).join('')).toBe(ids);
  }
});

test('a missing value is an error, and null is a value', async () => {
  const db = await open();
  const byId = query((book, p) => charges(book).where('id', '=', p.id));
  const halfOptional = query((book, p) =>
    charges(book)
      .$call(ifGiven(p.id, equals('id')))
      .where('id', '>=', p.id),
  );
  for (const source of [byId, halfOptional]) {
    await expect(db.all(source, {})).rejects.toThrow('"id" is missing');
  }
  await expect(
    db.once(book => charges(book).where('id', '=', undefined)),
  ).rejects.toThrow('A value is missing');
  expect(await db.all(byId, {id: null})).toEqual([]);
});

test.each([
  ['a template', (rows, p) => rows.where('id', 'like', `${p.id}%`)],
  ['a sum', (rows, p) => rows.limit(p.limit + 1)],
  ['a property', (rows, p) => rows.limit(p.id.length)],
  ['JSON', (rows, p) => rows.where('id', '=', JSON.stringify(p.id))],
  ['raw SQL', (rows, p) => rows.where('id', '=', sql.lit(p.id))],
  ['a spread', (rows, p) => rows.where(eb => eb.and({...p}))],
  ['in', (rows, p) => ('id' in p ? rows.limit(1) : rows)],
  ['a default', (rows, p) => rows.limit(p.limit ?? 10)],
  ['a comparison', (rows, p) => (p.id === 'a' ? rows.limit(1) : rows)],
  [
    '$if',
    (rows, p) => rows.$if(p.id !== undefined, r => r.where('id', '=', p.id)),
  ],
  ['a test of truth', (rows, {id}) => (id ? rows.where('id', '=', id) : rows)],
])('a query that puts a parameter through %s is refused', async (_, misuse) => {
  const db = await open();
  const source = query((book, p) => misuse(charges(book), p));
  await expect(db.all(source, {id: 'a', limit: 1})).rejects.toThrow(
    /^A query /,
  );
});
