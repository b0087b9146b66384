#!/usr/bin/env node
import {version} from '../../../package.json';
import {StorageError} from '../db/driver';
import {StartupError} from '../errors';

const HELP = `Usage: credit-book [command]

  serve          Run the API and the browser app (the default)
  backup FILE    Write the whole book to a new file, even while it is served.
                 Given a folder, write a dated file in it
  restore FILE   Fill a new or empty book from a backup of either database,
                 and sign every device out
    --keep-sessions   Sign nobody out: for a move, with no use since the backup
  check          Recompute every standing from its entries; exit 1 on a fault
  new-secret     Replace a secret file that is empty or too short
  give-up ID     End a card payment that has waited 7 days for its provider
  --help, --version

Settings come from the environment:

  DATA_DIR                    The SQLite book and its secret (./data)
  DATABASE_URL, SECRET_KEY    A PostgreSQL book in its place
  HOST, PORT, PUBLIC_URL      Where to listen (127.0.0.1, 3000)
  SMTP_URL, MAIL_FROM         Mail for sign-in codes; without it they are printed
  TLS_CERT, TLS_KEY           PEM files, or TRUST_PROXY behind a TLS proxy
  PAYMENT_GATEWAY             A card provider's module
  RATE_LIMIT_PER_MINUTE       For each user (1200; 0 is off)

docs/server.md has the rest.`;

const KEEP_SESSIONS = '--keep-sessions';

const [name = 'serve', ...given] = process.argv.slice(2);
const words = given.filter(
  word => name !== 'restore' || word !== KEEP_SESSIONS,
);

const operator = () => import('./commands');

/** Each is loaded when it is chosen. A function's length is the number of words that it takes. */
const COMMANDS = new Map<string, (file: string) => Promise<void> | void>([
  ['serve', async () => (await import('../serve')).serve()],
  ['backup', async file => (await operator()).backupCommand(file)],
  [
    'restore',
    async file =>
      (await operator()).restoreCommand(file, given.includes(KEEP_SESSIONS)),
  ],
  ['check', async () => (await operator()).checkCommand()],
  ['new-secret', async () => (await operator()).newSecretCommand()],
  ['give-up', async id => (await operator()).giveUpCommand(id)],
  ['--version', () => console.log(version)],
]);

/** Of the storage, the system or the operator, as against a fault of ours, which keeps its stack. */
const isExpected = (error: unknown): error is Error =>
  error instanceof StartupError ||
  error instanceof StorageError ||
  (error instanceof Error &&
    ('syscall' in error || error.name === 'AbortError'));

const command = COMMANDS.get(name);
if (
  name === 'help' ||
  [name, ...words].some(word => /^(-h|--help)$/.test(word))
) {
  console.log(HELP);
} else if (
  command?.length !== words.length ||
  words.some(word => word === '' || word.startsWith('-'))
) {
  console.error(`Not understood: ${[name, ...words].join(' ')}\n\n${HELP}`);
  process.exitCode = 2;
} else {
  try {
    await command(words[0] ?? '');
  } catch (error) {
    if (!isExpected(error)) throw error;
    console.error(`credit-book ${name} failed.\n${error.message}`);
    process.exitCode = 1;
  }
}
