import {join} from 'node:path';
import {requireReadable} from '../db/migrate';
import {readSecret, SECRET_FILE, writeSecret} from '../db/secretFile';
import {StartupError} from '../errors';
import type {Settings} from '../settings';
import {SECRET_LEAST, secretAfter, Vault} from '../vault';
import {findBook} from './storage';

/**
 * Replaces an empty or short secret, and returns its file's path. The book follows at
 * the server's next start, so a server that still runs seals nothing that is then lost.
 */
export async function replaceShortSecret(settings: Settings): Promise<string> {
  const file = join(settings.dataDir, SECRET_FILE);
  const secret = settings.secretKey ?? readSecret(settings.dataDir);
  if (secret === undefined) {
    throw new StartupError(
      `There is no ${file}. Give this command the server's DATA_DIR.`,
    );
  }
  if (secret.length >= SECRET_LEAST) {
    throw new StartupError(
      'The secret is long enough already, and was not changed.',
    );
  }
  const meta = await findBook(settings);
  if (meta) requireReadable(meta, new Vault(secret).check);
  await writeSecret(settings.dataDir, secretAfter(secret));
  return file;
}
