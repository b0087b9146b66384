import {expect, test} from 'vitest';
import {planBuild} from './buildPlan';

const release = {
  CREDIT_BOOK_SERVER: 'https://book.example.com',
  CREDIT_BOOK_MAP_AREA: '29.3,48.0',
};

test('a debug build needs no settings', () => {
  expect(planBuild(['android', 'debug'], {})).toEqual([]);
  expect(planBuild(['ios', 'debug'], {})).toEqual(['--ios']);
});

test('only a debug build for iOS may draw one small area', () => {
  expect(planBuild(['ios', 'debug'], release)).toEqual([
    '--ios',
    '--ios-area',
    '29.3,48.0',
  ]);
  expect(planBuild(['ios', 'release'], release)).toEqual([
    '--ios',
    '--require-streets',
  ]);
});

test('a release needs streets', () => {
  expect(planBuild(['android', 'release'], release)).toEqual([
    '--require-streets',
  ]);
});

test.each([
  undefined,
  '',
  'http://book.example.com',
  'book.example.com',
  ' https://book.example.com',
])('a release refuses the server address %j', CREDIT_BOOK_SERVER => {
  expect(() => planBuild(['android', 'release'], {CREDIT_BOOK_SERVER})).toThrow(
    'CREDIT_BOOK_SERVER',
  );
});

test('an unknown mode is not taken for debug', () => {
  expect(() => planBuild(['ios', 'staging'], release)).toThrow('Usage');
});
