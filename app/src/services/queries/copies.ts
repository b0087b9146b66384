import type {QueryClient, QueryKey} from '@tanstack/react-query';

/** The `meta` of a query that is never written to the device. */
export const UNSAVED = {saved: false};

/** Puts a reply on every screen, ahead of any older copy still on its way. */
export async function replaceCopy(
  queries: QueryClient,
  queryKey: QueryKey,
  reply: unknown,
): Promise<void> {
  await queries.cancelQueries({queryKey});
  queries.setQueryData(queryKey, reply);
}

/**
 * Fetches again what is under a key, or everything. A fetch already under way may
 * predate the change, so one more follows it, shared by a burst of changes.
 */
export async function refresh(
  queries: QueryClient,
  queryKey?: QueryKey,
): Promise<void> {
  const fetchAgain = (): Promise<void> =>
    queries.invalidateQueries({queryKey}, {cancelRefetch: false});
  if (queries.isFetching({queryKey})) await fetchAgain();
  await fetchAgain();
}
