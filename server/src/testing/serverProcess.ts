import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {Client, Person} from './client';

type Env = Record<string, string>;

/** The `credit-book` command, from source. */
export const FROM_SOURCE = [
  process.execPath,
  `--import=${import.meta.resolve('tsx')}`,
  fileURLToPath(new URL('../operator/main.ts', import.meta.url)),
];

export interface Ending {
  code: number | null;
  /** Standard output and standard error together. */
  output: string;
}

export interface Child {
  pid: number;
  ended: Promise<Ending>;
  /** Resolves with the pattern's first group once the output matches. */
  printed(pattern: RegExp): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<Ending>;
}

export interface ServerProcess extends Child {
  url: string;
  nobody: Client;
  /** With the code that the server prints. */
  signIn(email: string): Promise<Person>;
}

/** Runs a command with these settings and none of the developer's own. */
export function launch([program = '', ...words]: string[], env: Env): Child {
  const child = spawn(program, words, {
    env: {PATH: process.env.PATH, ...env},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const takeAlong = () => child.kill('SIGKILL');
  process.once('exit', takeAlong);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', takeAlong);
    return {code, output};
  });
  return {
    pid: child.pid ?? NaN,
    ended,
    async printed(pattern) {
      for (;;) {
        const found = pattern.exec(output);
        if (found) return found[1] ?? found[0];
        if ('code' in (await Promise.race([once(child, 'output'), ended]))) {
          throw new Error(`It ended without printing ${pattern}:\n${output}`);
        }
      }
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Such as `credit-book check`, to its end. */
export function runCommand(words: string[], env: Env): Promise<Ending> {
  return launch([...FROM_SOURCE, ...words], env).ended;
}

/** Settings under which a process's clock starts at that instant. */
export function clockAt(iso: string): Env {
  const shift = Date.parse(iso) - Date.now();
  const code = `const {now} = Date; Date.now = () => now() + ${shift};`;
  return {
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(code)}`,
  };
}

/** A server in a process of its own, on a free loopback port. */
export async function serverProcess(
  env: Env,
  command = FROM_SOURCE,
): Promise<ServerProcess> {
  const child = launch(command, {...env, PORT: '0'});
  const url = await child.printed(/running at (\S+)\/app\/\n/);
  const nobody = new Client(url);
  return {
    ...child,
    url,
    nobody,
    async signIn(email) {
      await nobody.call('POST', '/auth/code', {email});
      const code = await child.printed(new RegExp(`${email}: (\\d{6})\n`));
      return new Person(
        url,
        await nobody.call('POST', '/auth/verify', {email, code}),
      );
    },
  };
}
