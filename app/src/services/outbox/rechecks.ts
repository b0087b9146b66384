import type {Account, Entry} from '@credit-book/core';
import {rebased, withBases} from './bases';
import {accountsOf, entryIn, findItem, withInstead} from './contents';
import {
  EMPTY,
  type Contents,
  type CorrectionItem,
  type OutboxItem,
} from './format';
import type {OutboxPorts} from './ports';
import type {OutboxStorage} from './storage';

const inDoubt = ({items}: Contents, accountId: string): boolean =>
  items.some(
    item => item.state === 'in_doubt' && accountsOf(item).includes(accountId),
  );

/** A correction that has not left, of an entry that the figures hold. */
function waitsOnPosted(
  contents: Contents,
  item: OutboxItem | undefined,
): item is CorrectionItem {
  return (
    item?.kind === 'correction' &&
    item.state === 'queued' &&
    !item.stray &&
    !inDoubt(contents, item.payload.accountId) &&
    !contents.items.some(other => entryIn(other)?.id === item.payload.entry.id)
  );
}

/** What is left of a correction, given its entry as the server now has it. */
function following(item: CorrectionItem, entry: Entry): OutboxItem[] {
  const {payload} = item;
  if (entry.deleted || entry.reversedById) {
    const lastError = entry.deleted ? 'not_found' : 'already_reversed';
    return payload.replacement ? [{...item, state: 'parked', lastError}] : [];
  }
  const {amount} = entry;
  return [{...item, payload: {...payload, entry: {...payload.entry, amount}}}];
}

/**
 * Asks the server about what a cached account casts doubt on: the entry of a waiting
 * correction, which another device may have changed, and a basis from before a restore.
 */
export function createRechecker(
  storage: OutboxStorage,
  {repository, cache, clock}: OutboxPorts,
): () => void {
  const asking = new Set<string>();
  /** By correction, the revision of its account at which its entry was last read. */
  const checkedAt = new Map<string, number>();

  /** After a failure, the next change of the cache or the outbox asks again. */
  function ask(id: string, work: () => Promise<unknown>): void {
    if (asking.has(id)) return;
    asking.add(id);
    work().then(
      () => {
        asking.delete(id);
        recheck();
      },
      () => asking.delete(id),
    );
  }

  async function readEntry(
    {id, payload}: CorrectionItem,
    {revision}: Account,
  ): Promise<void> {
    const entry = await repository.entry(payload.entry.id);
    const stands = !entry.deleted && !entry.reversedById;
    if (stands && entry.amount === payload.entry.amount)
      return void checkedAt.set(id, revision);
    // Read after the entry, so that it holds the change.
    const account = await repository.account(payload.accountId);
    await cache.takeIn({accounts: [account], postings: []});
    await storage.update(contents => {
      const item = findItem(contents, id);
      if (!waitsOnPosted(contents, item)) return contents;
      return rebased(
        withInstead(contents, id, ...following(item, entry)),
        copyId => (copyId === account.id ? account : undefined),
        clock.now(),
      );
    });
  }

  /** Only a restore makes the server's revision lower than one that it gave before. */
  async function readAccount(id: string, before: Contents): Promise<void> {
    const {figures, notedAt} = before.bases[id]!;
    const account = await repository.account(id);
    if (account.revision >= figures.revision)
      return void (await cache.takeIn({accounts: [account], postings: []}));
    await storage.update(contents =>
      contents.bases[id]?.notedAt === notedAt && !inDoubt(contents, id)
        ? withBases(contents, [account], clock.now())
        : contents,
    );
  }

  function recheck(): void {
    const contents = storage.snapshot()?.contents ?? EMPTY;
    for (const item of contents.items) {
      if (!waitsOnPosted(contents, item)) continue;
      const copy = cache.account(item.payload.accountId);
      if (copy && checkedAt.get(item.id) !== copy.revision)
        ask(item.id, () => readEntry(item, copy));
    }
    for (const [id, {figures}] of Object.entries(contents.bases)) {
      const behind =
        (cache.account(id)?.revision ?? Infinity) < figures.revision;
      if (behind && !inDoubt(contents, id))
        ask(id, () => readAccount(id, contents));
    }
  }

  return recheck;
}
