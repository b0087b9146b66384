import type {Backend} from './backend';

/** Keeps an address only once a server has answered there. */
export async function moveToServer(
  server: string,
  backend: Backend,
  keep: () => void,
): Promise<void> {
  await backend.reach(server);
  keep();
}
