import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import type {IncomingMessage} from 'node:http';
import {get} from 'node:https';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {readSettings} from '../settings';
import {testServer} from '../testing/testServer';
import {certificate} from './testing/certificate';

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
  const env = {
    ...tls,
    HOST: '0.0.0.0',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'book@example.com',
  };
  expect(readSettings(env).host).toBe('0.0.0.0');
  expect(() => readSettings({...env, TLS_KEY: other.TLS_KEY})).toThrow(
    'its own key',
  );
});
