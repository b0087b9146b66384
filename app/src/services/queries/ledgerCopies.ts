import {BOOK_BATCH, type Account, type NewestEntries} from '@credit-book/core';
import {hashKey} from '@tanstack/react-query';
import {backOff} from '@/utils/backOff';
import type {ReadCache} from '../readCache';
import type {Repository} from '../repository';
import {cachedCustomers, customersKey} from './customers';
import {ledgerKey} from './entries';
import {withFirstPage, type EntryPages} from './entryPages';

/** Between requests. It gathers a burst of changes, and keeps a download to a fifth of the default rate limit. */
const PAUSE_MS = 250;

/** Every entry raises its account's revision. */
const isBlank = (account: Account): boolean => account.revision === 1;

/**
 * Keeps the newest page of each active customer's ledger on the device, by fetching those whose
 * stamp is not their account's. So it resumes wherever it was stopped. Returns what stops it.
 */
export function keepLedgersSaved(
  cache: ReadCache,
  {newestEntries}: Pick<Repository, 'newestEntries'>,
): () => void {
  const {queries} = cache;
  /** The server no longer has these, and the list is about to learn it. */
  const unknown = new Set<Account>();
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let busy = false;
  let listChanged = false;
  let failures = 0;
  let batch = BOOK_BATCH.ledgers;

  async function save(account: Account, page: NewestEntries): Promise<void> {
    const queryKey = ledgerKey(account.id);
    const query = queries.getQueryCache().get(hashKey(queryKey));
    // Older pages may hold what has been erased since, so they stay only under a reader.
    const loaded = query?.getObserversCount() ? query.state.data : undefined;
    const {items, nextCursor} = page;
    await cache.save(
      queryKey,
      withFirstPage(
        loaded as EntryPages<(typeof items)[number]> | undefined,
        {items, nextCursor},
        account.stamp,
      ),
    );
  }

  async function saveAll(
    asked: Account[],
    pages: NewestEntries[],
  ): Promise<void> {
    const byId = new Map(pages.map(page => [page.accountId, page]));
    for (const account of asked) {
      const page = byId.get(account.id);
      const now = cachedCustomers(queries)?.find(({id}) => id === account.id);
      if (!page) unknown.add(account);
      // Otherwise the page may lack an entry that this device has put in since.
      else if (now?.stamp === account.stamp) await save(account, page);
    }
  }

  /** Resolves to whether there may be more to do. */
  async function step(list: Account[]): Promise<boolean> {
    const stamps = await cache.ledgerStamps();
    const listed = new Set(list.map(({id}) => id));
    for (const id of [...stamps.keys()])
      if (!listed.has(id)) await cache.forget(ledgerKey(id));

    const behind = list.filter(
      account =>
        account.stamp &&
        account.stamp !== stamps.get(account.id) &&
        (account.status === 'active' || stamps.has(account.id)) &&
        !unknown.has(account),
    );
    const blank = behind.filter(isBlank);
    await saveAll(
      blank,
      blank.map(({id}) => ({accountId: id, items: [], nextCursor: null})),
    );

    // A wrong copy matters more than a missing one.
    const others = behind.filter(account => !isBlank(account));
    const asked = [
      ...others.filter(({id}) => stamps.has(id)),
      ...others.filter(({id}) => !stamps.has(id)),
    ].slice(0, batch);
    if (asked.length === 0 || stopped) return false;
    await saveAll(asked, await newestEntries(asked.map(({id}) => id)));
    return true;
  }

  async function run(): Promise<void> {
    const list = cachedCustomers(queries);
    busy = true;
    listChanged = false;
    let wait: number | null = null;
    try {
      if ((list && (await step(list))) || listChanged) wait = PAUSE_MS;
      failures = 0;
      batch = Math.min(batch * 2, BOOK_BATCH.ledgers);
    } catch {
      // A slow connection may never finish a large reply in time.
      batch = 1;
      wait = backOff(++failures);
    }
    busy = false;
    timer = wait === null || stopped ? undefined : setTimeout(run, wait);
  }

  function wake(): void {
    listChanged = true;
    if (busy || (timer && failures === 0)) return;
    clearTimeout(timer);
    failures = 0;
    timer = setTimeout(run, PAUSE_MS);
  }

  const hash = hashKey(customersKey);
  const unsubscribe = queries.getQueryCache().subscribe(event => {
    const arrived = event.type === 'updated' && event.action.type === 'success';
    if (arrived && event.query.queryHash === hash) wake();
  });
  if (cachedCustomers(queries)) wake();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
