import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, onTestFinished, test} from 'vitest';
import {tempDir} from '../testing/testServer';
import {shredderFor} from './sqliteShredder';

test('copies that secure_delete leaves behind in pages are removed', async () => {
  const file = join(await tempDir(), 'rows.sqlite');
  const handle = new Sqlite(file);
  onTestFinished(() => void handle.close());
  handle.pragma('journal_mode = WAL');
  handle.pragma('secure_delete = ON');
  // Rows that grow and shrink move from page to page, as accounts do.
  handle.exec(`
    create table people (name text, figures text);
    with recursive n(i) as (select 1 union all select i + 1 from n where i < 2000)
      insert into people select iif(i % 2, 'gone-', 'kept-') || i, '' from n;
    update people set figures = zeroblob(rowid * 37 % 300);
    update people set figures = zeroblob(rowid * 91 % 400);
    delete from people where name like 'gone-%'`);
  const shredder = shredderFor(handle);
  const filesHold = (text: string): boolean =>
    [file, `${file}-wal`].some(path => readFileSync(path).includes(text));

  shredder.afterCommit();
  expect(filesHold('gone-')).toBe(true);
  shredder.request();
  shredder.afterCommit();
  expect([filesHold('gone-'), filesHold('kept-')]).toEqual([false, true]);
});
