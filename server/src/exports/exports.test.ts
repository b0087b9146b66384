import {randomUUID} from 'node:crypto';
import {get} from 'node:http';
import {XLSX_ROWS} from '@credit-book/core';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';
import {expect, onTestFinished, test, vi} from 'vitest';
import {Database} from '../db/database';
import {testServer} from '../testing/testServer';
import {EXPORT_MS, EXPORTS_AT_ONCE} from './routes';
import {copyEntry} from './testing/copyEntry';

const file = (owner, what, format, more = '') =>
  owner.get(`/export?what=${what}&format=${format}${more}`);
const csvRows = async (owner, what, more = '') =>
  Papa.parse((await file(owner, what, 'csv', more)).toString(), {
    skipEmptyLines: true,
  }).data;
const xmlOf = bytes =>
  Object.values(unzipSync(bytes))
    .map(part => strFromU8(part))
    .join('');

async function smallBook() {
  const server = await testServer();
  const owner = await server.person({displayName: 'Owner'});
  await owner.saveStore();
  const gone = await owner.addAccount({name: 'Gone'});
  await owner.call('PATCH', `/accounts/${gone.id}`, {status: 'archived'});
  const salem = await owner.addAccount({name: 'أبو سالم', phone: '5000 0002'});
  server.clock.advance({ms: 1});
  const odd = await owner.addAccount({name: '=1+1'});
  const first = await owner.record(salem, 'charge', '12.5', {
    note: 'Rice, "best";=2',
  });
  server.clock.advance({days: 2});
  await owner.record(odd, 'payment', '3.005', {
    method: 'bank',
    note: 'constructor',
  });
  const other = await server.shop();
  await other.owner.record(other.account, 'charge', '77');
  server.clock.advance({days: 10});
  return {server, owner, salem, first: first.entry};
}

test('customers as CSV: today’s figures, in a form that Excel keeps', async () => {
  const {owner} = await smallBook();
  const {headers, body} = await owner.send(
    'GET',
    '/export?what=customers&format=csv',
  );
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-length')).toBe(String(body.length));
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="customers_2027-03-13.csv"',
  );
  expect(body.toString().split('\r\n')).toEqual([
    '\ufeffName,Phone,Balance,Overdue,Currency,Credit limit,Due day,Score,Status,Note',
    'أبو سالم,00965-50000002,12.500,12.500,KWD,100.000,10,94,Active,',
    "'=1+1,,-3.005,0.000,KWD,100.000,10,100,Active,",
    'Gone,,0.000,0.000,KWD,100.000,10,100,Archived,',
    '',
  ]);
});

test('entries keep to the period, leave out the deleted, and show a reversal on its own day', async () => {
  const {server, owner, salem, first} = await smallBook();
  const {entry} = await owner.record(salem, 'charge', '9');
  await owner.call('DELETE', `/entries/${entry.id}`);
  server.clock.advance({minutes: 5});
  const id = randomUUID();
  await owner.call('POST', `/entries/${first.id}/reverse`, {id});

  const [, ...rows] = await csvRows(owner, 'entries');
  expect(rows.map(row => row.join('|'))).toEqual([
    `2027-03-01|أبو سالم|00965-50000002|Purchase||12.500||12.500|KWD|Rice, "best";=2|Reversed|Owner|2027-03-01 12:00|${first.id}|`,
    expect.stringContaining(
      "2027-03-03|'=1+1||Payment|Bank transfer||3.005|-3.005|",
    ),
    `2027-03-13|أبو سالم|00965-50000002|Reversal: Purchase|||12.500|0.000|KWD|||Owner|2027-03-13 12:05|${id}|${first.id}`,
  ]);
  expect(
    (await csvRows(owner, 'entries', '&from=2027-03-03&to=2027-03-03')).slice(
      1,
    ),
  ).toEqual([rows[1]]);
  expect(await csvRows(owner, 'entries', '&from=2027-04-01')).toHaveLength(1);
  expect(
    await owner.outcome(
      'GET',
      '/export?what=entries&format=csv&from=2027-03-04&to=2027-03-03',
    ),
  ).toBe('400 invalid_request');
});

test('a workbook has numbers, dates and text, no formula, and runs right to left in Arabic', async () => {
  const {owner} = await smallBook();
  const bytes = await file(owner, 'entries', 'xlsx', '&lang=ar');
  const [, charge, payment] = await readSheet(bytes, 'العمليات');
  expect(charge.slice(0, 8)).toEqual([
    new Date('2027-03-01'),
    'أبو سالم',
    '+96550000002',
    'شراء',
    null,
    12.5,
    null,
    12.5,
  ]);
  expect(payment.slice(1, 10)).toEqual([
    '=1+1',
    null,
    'تسديد',
    'تحويل بنكي',
    null,
    3.005,
    -3.005,
    'KWD',
    'constructor',
  ]);
  const xml = xmlOf(bytes);
  expect(xml).toContain('rightToLeft="1"');
  expect(xml).toContain('#,##0.000');
  expect(xml).not.toMatch(/<f>|\0/);
  expect(xmlOf(await file(owner, 'customers', 'xlsx'))).not.toContain(
    'rightToLeft="1"',
  );
});

test('a customer who deleted their data is not named', async () => {
  const {owner, customer, account} = await (await testServer()).shop();
  await owner.record(account, 'charge', '5', {note: 'Private'});
  await customer.call('DELETE', '/me');
  const [, row] = await csvRows(owner, 'entries', '&lang=ar');
  expect(row[1]).toBe(`زبون محذوف ${account.id.slice(0, 8)}`);
  expect(row).not.toContain('Private');
});

async function largeBook(count, note = '') {
  const server = await testServer();
  const {owner, account} = await server.shop();
  const {entry} = await owner.record(account, 'charge', '1', {note});
  await copyEntry(server.runtime.db, entry.id, count - 1);
  return {server, owner};
}

test('past its limit a workbook is refused, and CSV has every entry once', async () => {
  const {owner} = await largeBook(XLSX_ROWS + 1);
  expect(await owner.outcome('GET', '/export?what=entries&format=xlsx')).toBe(
    '413 too_large',
  );
  const [, ...rows] = await csvRows(owner, 'entries');
  expect(rows).toHaveLength(XLSX_ROWS + 1);
  expect(new Set(rows.map(row => row[13])).size).toBe(XLSX_ROWS + 1);
}, 60_000);

test('readers who stall hold no snapshot, are few, and are cut off in the end', async () => {
  // More than a connection's buffers take.
  const {server, owner} = await largeBook(20_000, 'ن'.repeat(200));
  const snapshots = vi.spyOn(Database.prototype, 'snapshot');
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => void vi.restoreAllMocks());
  const path = '/export?what=entries&format=csv';
  const headers = {authorization: `Bearer ${owner.accessToken}`};
  const stalled = [];
  for (let n = 0; n < EXPORTS_AT_ONCE; n++) {
    stalled.push(
      await new Promise(begun => get(server.url + path, {headers}, begun)),
    );
  }
  expect(snapshots.mock.settledResults.map(({type}) => type)).toEqual(
    Array(EXPORTS_AT_ONCE).fill('fulfilled'),
  );
  expect(await owner.outcome('GET', path)).toBe('429 rate_limited');

  for (const [expire, ms] of timers.mock.calls) if (ms === EXPORT_MS) expire();
  for (const response of stalled)
    await expect(response.toArray()).rejects.toThrow('aborted');
  expect(await owner.outcome('GET', '/export?what=customers&format=csv')).toBe(
    '200',
  );
}, 60_000);

test('a reader who leaves ends the work, and nothing is logged', async () => {
  const {server, owner} = await largeBook(20_000);
  const leaving = new AbortController();
  const {snapshot} = Database.prototype;
  const snapshots = vi
    .spyOn(Database.prototype, 'snapshot')
    .mockImplementation(function (work) {
      leaving.abort();
      return snapshot.call(this, work);
    });
  onTestFinished(() => snapshots.mockRestore());
  await expect(
    owner.fetch('/export?what=entries&format=csv', {signal: leaving.signal}),
  ).rejects.toThrow();
  await expect(snapshots.mock.results[0].value).rejects.toMatchObject({
    name: 'AbortError',
  });
  await owner.get('/me');
  expect(server.logged).toEqual([]);
}, 60_000);
