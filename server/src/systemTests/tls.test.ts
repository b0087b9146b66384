import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import type {IncomingMessage} from 'node:http';
import {get} from 'node:https';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {readSettings} from '../settings';
import {testServer} from '../testing/testServer';
import {certificate} from './testing/certificate';

const MAIL = {SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: 'book@example.com'};

test('with its own certificate it speaks HTTPS only, and tells browsers to keep to it', async () => {
  const tls = await certificate();
  const {url} = await testServer(tls);
  expect(url).toMatch(/^https:/);

  const request = get(`${url}/health`, {ca: readFileSync(tls.TLS_CERT)});
  const [reply] = (await once(request, 'response')) as [IncomingMessage];
  expect(await text(reply)).toBe('{"status":"ok"}');
  expect(reply.headers['strict-transport-security']).toMatch(/^max-age=\d{8}/);
  await expect(
    fetch(`${url.replace('https', 'http')}/health`),
  ).rejects.toThrow();
});

test('a certificate and SMTP allow any address, and the key must be the certificate’s own', async () => {
  const [tls, other] = await Promise.all([certificate(), certificate()]);
  const env = {...tls, ...MAIL, HOST: '0.0.0.0'};
  expect(readSettings(env).host).toBe('0.0.0.0');
  expect(() => readSettings({...env, TLS_KEY: other.TLS_KEY})).toThrow(
    'its own key',
  );
});

test.each([
  ['believed of a trusted proxy', '127.0.0.1', 200],
  ['ignored from anyone else', '127.0.0.2', 429],
])('a forwarded client address is %s', async (_name, TRUST_PROXY, status) => {
  const {nobody} = await testServer({
    TRUST_PROXY,
    ...MAIL,
    RATE_LIMIT_PER_MINUTE: '1',
  });
  const from = async (chain: string): Promise<number> =>
    (
      await nobody.fetch('/payments/return', {
        method: 'HEAD',
        headers: {'x-forwarded-for': chain},
      })
    ).status;

  for (let allowed = 0; allowed < 5; allowed++)
    expect(await from('192.0.2.1')).toBe(200);
  // A client may write the header's beginning, and the proxy adds its end.
  expect(await from('192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await from('192.0.2.2')).toBe(status);
});
