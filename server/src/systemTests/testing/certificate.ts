import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {tempDir} from '../../testing/testServer';

/** The files of a self-signed certificate for 127.0.0.1, removed when the test ends. */
export async function certificate(): Promise<{
  TLS_CERT: string;
  TLS_KEY: string;
}> {
  const cwd = await tempDir();
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -keyout key.pem -out cert.pem -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';
  await promisify(execFile)('openssl', request.split(' '), {cwd});
  return {TLS_CERT: join(cwd, 'cert.pem'), TLS_KEY: join(cwd, 'key.pem')};
}
