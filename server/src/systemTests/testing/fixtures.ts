import {createHash} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import type {Client} from '../../testing/client';

export const FIXTURE_SECRET = 'the secret of the made-up books in fixtures';

/** What a release's server answered about its fixture, at `now`. */
export interface Answers {
  now: number;
  /** The body for each path, by the name of the user who asked. Images are their SHA-256. */
  replies: Record<string, Record<string, unknown>>;
  refreshToken: string;
}

export function fixtureFiles(
  format: number,
): Record<'book' | 'backup' | 'answers', string> {
  const file = (name: string): string =>
    fileURLToPath(
      new URL(`../fixtures/format${format}/${name}`, import.meta.url),
    );
  return {
    book: file('book.sqlite.gz'),
    backup: file('backup.jsonl.gz'),
    answers: file('answers.json'),
  };
}

export async function repliesTo(
  client: Client,
  paths: string[],
): Promise<Record<string, unknown>> {
  const replies: Record<string, unknown> = {};
  for (const path of paths) {
    const body = await client.get(path);
    replies[path] = Buffer.isBuffer(body)
      ? createHash('sha256').update(body).digest('hex')
      : body;
  }
  return replies;
}
