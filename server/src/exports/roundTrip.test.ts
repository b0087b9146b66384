import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {formWith} from '../testing/client';
import {testServer} from '../testing/testServer';

// prettier-ignore
const PEOPLE = [
  ['أبو سالم', '5000 0002', '12.500'],
  ['=1+1', '+973 3600 0001', '1.000'],
  ["'=1+1", '+216 20 123 456', '-3.005'],
  ['-Ali', '+964 770 123 4567', '999999999.999'],
  ['@home', null, '0.001'],
  ['Sara, "the tailor"; 2', '+962 7 9012 3456', '1234.567'],
  ['constructor', null, '0.000'],
  ['Total', null, '5.000'],
  ['007', null, '250.000'],
  ['<b>&amp;', null, '-1000.000'],
];

const held = accounts =>
  accounts
    .map(({name, phone, balance, creditLimit, dueDay, privateNote}) =>
      [name, phone, balance, creditLimit, dueDay, privateNote].join('|'),
    )
    .sort();

test('the customers file imports again to the same names, phones, balances and terms', async () => {
  const server = await testServer();
  const owner = await server.person();
  await owner.saveStore();
  for (const [name, phone, balance] of PEOPLE) {
    server.clock.advance({ms: 1});
    const account = await owner.addAccount({
      name,
      phone,
      creditLimit: '75.25',
      dueDay: 7,
    });
    await owner.call('PATCH', `/accounts/${account.id}`, {
      privateNote: `+ ${name}`,
    });
    if (Number(balance) === 0) continue;
    const type = Number(balance) > 0 ? 'charge' : 'payment';
    await owner.record(account, type, balance.replace('-', ''), {
      kind: 'opening',
    });
  }
  server.clock.advance({days: 20});
  const before = held(await owner.list('/accounts'));

  for (const as of [
    'csv&lang=en',
    'csv&lang=ar',
    'xlsx&lang=en',
    'xlsx&lang=ar',
  ]) {
    const heir = await server.person();
    await heir.saveStore();
    const file = await owner.get(`/export?what=customers&format=${as}`);
    const {rows, needs} = await heir.call(
      'POST',
      '/imports/preview',
      formWith(file),
    );
    expect(needs, as).toEqual([]);
    expect(
      rows.filter(row => Object.keys(row.problems).length > 0),
      as,
    ).toEqual([]);
    await heir.call('POST', '/imports', {id: randomUUID(), rows});
    expect(held(await heir.list('/accounts')), as).toEqual(before);
  }
}, 60_000);
