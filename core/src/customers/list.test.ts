import {expect, test} from 'vitest';
import {projectAccount} from '../standing/accountStanding';
import {closestTo} from './duplicates';
import {customerPosition, FILTER_TESTS, summariseBook, tellApart} from './list';

const account = (id, more = {}) => ({
  id,
  name: 'Ali',
  phone: null,
  creditLimit: '100',
  dueDay: 10,
  asOf: '2027-03-03',
  nextDueDate: '2027-03-10',
  balance: '0',
  pastDue: '0',
  arrears: [],
  penalty: 0,
  givenToday: '0',
  collectedToday: '0',
  status: 'active',
  ...more,
});
const position = (id, more) =>
  customerPosition(account(id, more), more?.name ?? 'ali');

test('what is owed holds an archived debt, and no credit lowers it', () => {
  const summary = summariseBook([
    position('a', {balance: '10', pastDue: '4', givenToday: '6'}),
    position('b', {balance: '-3', collectedToday: '3'}),
    position('c', {balance: '2', pastDue: '2', status: 'archived'}),
  ]);
  expect(summary).toEqual({
    owed: 12_000,
    overdue: 6000,
    today: {given: 6000, collected: 3000},
    counts: {all: 2, overdue: 2, dueSoon: 1, owing: 2, archived: 1},
  });
});

test('due soon reaches seven days ahead', () => {
  const soon = asOf =>
    FILTER_TESTS.dueSoon(position('a', {balance: '1', asOf}));
  expect(['2027-03-02', '2027-03-03', '2027-03-10'].map(soon)).toEqual([
    false,
    true,
    true,
  ]);
});

test('a saved copy without a day’s takings claims none for its own day', () => {
  const saved = account('a', {
    givenToday: undefined,
    collectedToday: undefined,
  });
  const on = day =>
    summariseBook([
      customerPosition(
        projectAccount(saved, day, [{type: 'charge', amount: 500, day}]),
        'ali',
      ),
    ]).today;
  expect(on('2027-03-03')).toBeNull();
  expect(on('2027-03-04')).toEqual({given: 500, collected: 0});
});

test('namesakes are told apart by what they do not share', () => {
  const apart = tellApart([
    position('note', {privateNote: 'Flat 1', phone: '+1'}),
    position('phone', {privateNote: 'Flat 2', phone: '+2'}),
    position('twin', {privateNote: 'Flat 2', phone: '+1'}),
    position('bare'),
    position('alone', {name: 'mona'}),
  ]);
  expect(Object.fromEntries(apart)).toEqual({
    note: 'note',
    phone: 'phone',
    twin: 'added',
    bare: 'added',
  });
});

test('the closest customer shares both, then the phone, then the name', () => {
  const book = [
    {name: 'علي', phone: null},
    {name: 'Mona', phone: '+1'},
    {name: 'على', phone: '+1'},
  ];
  const wanted = {name: 'عَلي', phone: '+1'};
  expect(
    [3, 2, 1, 0].map(size => closestTo(wanted, book.slice(0, size))?.shares),
  ).toEqual(['both', 'phone', 'name', undefined]);
  expect(closestTo({name: 'Raju', phone: null}, book)).toBeNull();
});
