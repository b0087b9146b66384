import {devNull} from 'node:os';
import {expect, test} from 'vitest';
import {readSettings} from './settings';
import {testServer} from './testing/testServer';

const MAIL = {
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Book <book@example.com>',
};
const PROXIED = {
  ...MAIL,
  TRUST_PROXY: '10.0.0.0/8, ::1',
  PUBLIC_URL: 'https://book.example.com/',
};

test('the defaults are loopback and SQLite, and an empty value is unset', () => {
  expect(readSettings({PORT: '', DATABASE_URL: ' '})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    paymentGateway: undefined,
    rateLimitPerMinute: 1200,
  });
});

test('behind a trusted proxy, with SMTP, it may serve beyond loopback', () => {
  expect(readSettings({...PROXIED, HOST: '0.0.0.0'})).toMatchObject({
    publicUrl: 'https://book.example.com',
    trustProxy: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  [{PORT: '80a'}, 'PORT'],
  [{PORT: '65536'}, 'PORT'],
  [{HOST: 'a host'}, 'HOST'],
  [{PUBLIC_URL: 'book.example.com'}, 'PUBLIC_URL'],
  [{PUBLIC_URL: 'http://localhost/?a=1'}, 'PUBLIC_URL'],
  [{PUBLIC_URL: 'http://localhost/#a'}, 'PUBLIC_URL'],
  [{PUBLIC_URL: 'http://user:password@localhost'}, 'PUBLIC_URL'],
  [{RATE_LIMIT_PER_MINUTE: '-1'}, 'RATE_LIMIT_PER_MINUTE'],
  [{DATABASE_URL: 'mysql://localhost/book'}, 'DATABASE_URL'],
  [{DATABASE_URL: 'postgres://localhost/book'}, 'SECRET_KEY must be set'],
  [{SECRET_KEY: 'short'}, 'SECRET_KEY'],
  [{SMTP_URL: 'https://mail.example.com'}, 'SMTP_URL'],
  [{...MAIL, SMTP_URL: 'smtp:mail.example.com'}, 'SMTP_URL'],
  [{SMTP_URL: MAIL.SMTP_URL}, 'MAIL_FROM'],
  [{TLS_CERT: 'no-such-file.pem'}, 'TLS_CERT'],
  [{TLS_CERT: devNull, TLS_KEY: devNull}, 'TLS_CERT names an empty file'],
  [
    {TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename},
    'TLS_CERT and TLS_KEY must be a PEM',
  ],
  [{...MAIL, TRUST_PROXY: 'everyone'}, 'TRUST_PROXY'],
  [{PAYMENT_GATEWAY: './no-such-module.mjs'}, 'PAYMENT_GATEWAY'],
  [{...MAIL, HOST: '0.0.0.0'}, 'TLS_CERT'],
  [{...MAIL, HOST: '127.example.com'}, 'TLS_CERT'],
  [{...MAIL, HOST: '::', TRUST_PROXY: 'false'}, 'TLS_CERT'],
  [{TRUST_PROXY: 'true'}, 'SMTP_URL'],
  [{PUBLIC_URL: 'https://book.example.com'}, 'SMTP_URL'],
  [
    {...PROXIED, PUBLIC_URL: 'http://book.example.com'},
    'PUBLIC_URL must start with https',
  ],
  [{...PROXIED, PAYMENT_GATEWAY: 'sandbox'}, 'PAYMENT_GATEWAY=sandbox'],
])('%o stops start-up, naming %s', (env, named) => {
  expect(() => readSettings(env)).toThrow(named);
});

test('a port in use is named', async () => {
  const {url} = await testServer();
  await expect(testServer({PORT: new URL(url).port})).rejects.toThrow(
    /PORT.*EADDRINUSE/,
  );
});
