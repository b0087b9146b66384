import {expect, test} from '@jest/globals';
import {parseServerAddress} from './serverAddress';

test.each([
  [' Book.Example.com ', 'https://book.example.com'],
  ['HTTPS://book.example.com:443/app/', 'https://book.example.com'],
  ['book.example.com:٨٤٤٣/credit/', 'https://book.example.com:8443/credit'],
  ['127.0.0.1:3000', 'http://127.0.0.1:3000'],
])('%j has one spelling', (text, value) => {
  expect(parseServerAddress(text, false)).toEqual({ok: true, value});
});

test.each([
  ['http://book.example.com', 'needs_https'],
  ['https://user@book.example.com', 'invalid_server'],
  ['ftp://book.example.com', 'invalid_server'],
  ['', 'invalid_server'],
])('%j is refused', (text, reason) => {
  expect(parseServerAddress(text, false)).toEqual({ok: false, reason});
});
