import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {freePort} from '../testing/postgres';
import {serverProcess} from '../testing/serverProcess';
import {freshBook, testServer, type TestServer} from '../testing/testServer';
import {certificate} from './testing/certificate';

const email = 'someone@example.com';
const MAIL_FROM = 'Credit Book <book@example.com>';

interface Letter {
  to: string[];
  secure: boolean;
  raw: string;
}

async function mailServer(
  options: SMTPServerOptions = {},
): Promise<{url: string; letters: Letter[]}> {
  const letters: Letter[] = [];
  const smtp = new SMTPServer({
    hideSTARTTLS: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, done) =>
      password === 'p@ss word'
        ? done(null, {user: username})
        : done(new Error('Wrong password')),
    async onData(stream, {envelope, secure}, done) {
      const to = envelope.rcptTo.map(({address}) => address);
      letters.push({to, secure, raw: await text(stream)});
      done();
    },
    ...options,
  });
  // A client that hangs up shows in the server's reply, which each test checks.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtp.close(resolve)));
  const {port} = smtp.server.address() as AddressInfo;
  return {url: `smtp://book:p%40ss%20word@127.0.0.1:${port}`, letters};
}

function partOf({raw}: Letter, type: string): string {
  const part = new RegExp(
    `${type}; charset=utf-8\r\nContent-Transfer-Encoding: (.+)\r\n\r\n([^]+?)\r\n--`,
  );
  const [, encoding, body = ''] = part.exec(raw) ?? [];
  return encoding === 'base64'
    ? Buffer.from(body, 'base64').toString()
    : decodeURIComponent(
        body.replace(/=\r\n/g, '').replace(/%/g, '%25').replace(/=/g, '%'),
      );
}

const mailingBy = (SMTP_URL: string): Promise<TestServer> =>
  testServer(
    {SMTP_URL, MAIL_FROM},
    {deliverCode: undefined, makeCode: () => '907314'},
  );

test('a code goes over STARTTLS in Arabic and English, signs in, and is not printed', async () => {
  const {TLS_CERT, TLS_KEY} = await certificate();
  const {url, letters} = await mailServer({
    hideSTARTTLS: false,
    cert: readFileSync(TLS_CERT),
    key: readFileSync(TLS_KEY),
  });
  const server = await serverProcess({
    ...(await freshBook()),
    SMTP_URL: url,
    MAIL_FROM,
    NODE_EXTRA_CA_CERTS: TLS_CERT,
  });
  onTestFinished(async () => void (await server.stop()));
  await server.nobody.call('POST', '/auth/code', {email});

  expect(letters).toMatchObject([
    {
      to: [email],
      secure: true,
      raw: expect.stringContaining(`From: ${MAIL_FROM}`),
    },
  ]);
  const plain = partOf(letters[0]!, 'text/plain');
  const code = /\d{6}/.exec(plain)![0];
  expect(plain).toMatch(
    new RegExp(`رمز الدخول.*\\s+${code}[^]+sign-in code.*\\s+${code}`),
  );
  expect(partOf(letters[0]!, 'text/html')).toMatch(
    new RegExp(`lang="ar" dir="rtl".+${code}.+lang="en".+${code}`),
  );
  expect(
    await server.nobody.outcome('POST', '/auth/verify', {email, code}),
  ).toBe('200');
  expect((await server.stop()).output).not.toContain(code);
});

const refusal = (message: string) =>
  Object.assign(new Error(message), {responseCode: 550});

test.each<[string, () => Promise<string>]>([
  ['is down', async () => `smtp://127.0.0.1:${await freePort()}`],
  [
    'refuses the password',
    async () => (await mailServer()).url.replace('word', 'wrong'),
  ],
  [
    'will not relay',
    async () =>
      (
        await mailServer({
          onRcptTo: ({address}, _session, done) =>
            done(refusal(`5.7.1 No relay to ${address}`)),
        })
      ).url,
  ],
  [
    'never greets',
    async () =>
      `${(await mailServer({onConnect() {}, closeTimeout: 1})).url}?greetingTimeout=50`,
  ],
  [
    'shows a certificate that nobody vouches for',
    async () => {
      const {TLS_CERT, TLS_KEY} = await certificate();
      const tls = {cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY)};
      return (await mailServer({hideSTARTTLS: false, ...tls})).url;
    },
  ],
])(
  'a mail server that %s gives a 503, and a log line with nothing private',
  async (_name, smtpUrl) => {
    const {nobody, logged} = await mailingBy(await smtpUrl());
    expect(await nobody.outcome('POST', '/auth/code', {email})).toBe(
      '503 mail_unavailable',
    );
    expect(
      await nobody.outcome('POST', '/auth/verify', {email, code: '907314'}),
    ).toBe('400 wrong_code');
    expect(logged).toEqual([expect.stringContaining('was not sent')]);
    expect(logged[0]).not.toMatch(/someone|"907314|p@ss|p%40ss/);
  },
);

test('an address that the mail server refuses is named as the cause, and counts', async () => {
  const {url} = await mailServer({
    onRcptTo: ({address}, _session, done) => done(refusal(`No ${address}`)),
  });
  const {nobody, clock, logged} = await mailingBy(url);
  const ask = () => nobody.send('POST', '/auth/code', {email});
  for (let tries = 0; tries < 5; tries++) {
    expect(await ask()).toMatchObject({
      status: 400,
      error: {code: 'address_refused'},
    });
  }
  expect((await ask()).error).toMatchObject({
    code: 'rate_limited',
    liveCode: 'none',
  });
  expect(
    await nobody.outcome('POST', '/auth/verify', {email, code: '907314'}),
  ).toBe('400 wrong_code');
  clock.advance({minutes: 10, ms: 1});
  expect((await ask()).status).toBe(400);
  expect(logged.join()).not.toContain('someone');
});

test('mail that failed uses up none of an address’s codes', async () => {
  let working = false;
  const {url, letters} = await mailServer({
    onMailFrom: (_from, _session, done) =>
      done(working ? null : refusal('Try later')),
  });
  const {nobody} = await mailingBy(url);
  for (let tries = 0; tries < 6; tries++) {
    expect(await nobody.outcome('POST', '/auth/code', {email})).toBe(
      '503 mail_unavailable',
    );
  }
  working = true;
  expect(await nobody.outcome('POST', '/auth/code', {email})).toBe('204');
  expect(letters).toHaveLength(1);
});
