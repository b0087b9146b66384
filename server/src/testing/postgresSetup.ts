import {startCluster} from './postgres';

/** Vitest's global set-up under `npm run test:postgres`. */
export async function setup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL) return undefined;
  // Each test makes and drops a database, which is slow with fsync on.
  const cluster = await startCluster({fsync: 'off'});
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.destroy;
}
