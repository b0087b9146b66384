import type {LocalPhoto} from '../device/pictures/types';
import {
  findItem,
  rebased,
  withChange,
  without,
  withoutOldBases,
} from './contents';
import type {Contents, OutboxItem} from './format';
import type {OutboxPorts} from './ports';
import {createSender, type Sender} from './sender';
import {openStorage, type OutboxStorage} from './storage';

type Payload = OutboxItem['payload'];

export interface EntryInput extends Omit<Payload, 'photo'> {
  id: string;
  photo: LocalPhoto | null;
}

/** What is left out stays as it is. */
export type Amendment = Partial<
  Pick<EntryInput, 'amount' | 'note' | 'photo' | 'overLimitConfirmed'>
>;

/** Whatever writes rejects if the device cannot store the change. */
export interface Outbox
  extends Sender, Pick<OutboxStorage, 'snapshot' | 'subscribe'> {
  /** Resolves once the entry is stored, whatever the network does. */
  save(entry: EntryInput): Promise<void>;
  /** Changes an item and queues it again, under the same id. False if the server has it, or may have. */
  amend(id: string, amendment: Amendment): Promise<boolean>;
  /** False if the server has it, or may have. */
  discard(id: string): Promise<boolean>;
  /** Forgets the figures of entries sent long ago. Call it once every account has been fetched. */
  tidy(): Promise<void>;
}

export function createOutbox(ports: OutboxPorts): Outbox {
  const {photos, cache, clock} = ports;
  const storage = openStorage(ports);
  const sender = createSender(storage, ports);

  async function keep(photo?: LocalPhoto | null): Promise<Payload['photo']> {
    return photo ? {ref: await photos.keepPhoto(photo), key: null} : null;
  }

  /** A photo left behind costs only space. */
  async function drop(photo?: Payload['photo']): Promise<void> {
    if (photo) await photos.dropKeptPhoto(photo.ref).catch(() => {});
  }

  async function updateWith(
    photo: Payload['photo'],
    change: (contents: Contents) => Contents,
  ): Promise<void> {
    try {
      await storage.update(change);
    } catch (error) {
      await drop(photo);
      throw error;
    }
  }

  function upToDate(contents: Contents, accountId: string): Contents {
    return rebased(contents, cache.account(accountId), clock.now());
  }

  /** Resolves to the item as it was, or to nothing if it is gone or in doubt. */
  async function changeUnsent(
    id: string,
    photo: Payload['photo'],
    change: (contents: Contents, item: OutboxItem) => Contents,
  ): Promise<OutboxItem | undefined> {
    let before: OutboxItem | undefined;
    await updateWith(photo, contents => {
      const item = findItem(contents, id);
      if (!item || item.state === 'in_doubt') return contents;
      before = item;
      return change(contents, item);
    });
    return before;
  }

  return {
    ...sender,
    snapshot: storage.snapshot,
    subscribe: storage.subscribe,

    async save({id, ...entry}) {
      const photo = await keep(entry.photo);
      const item: OutboxItem = {
        id,
        kind: 'entry',
        payload: {...entry, photo},
        state: 'queued',
        tries: 0,
        lastError: null,
      };
      await updateWith(photo, contents =>
        findItem(contents, id)
          ? contents
          : upToDate(
              {...contents, items: [...contents.items, item]},
              entry.accountId,
            ),
      );
      sender.sendNow();
    },

    async amend(id, {photo: picked, ...values}) {
      const photo = await keep(picked);
      const replacesPhoto = picked !== undefined;
      const before = await changeUnsent(id, photo, (contents, {payload}) =>
        withChange(upToDate(contents, payload.accountId), id, () => ({
          payload: {...payload, ...values, ...(replacesPhoto && {photo})},
          state: 'queued',
          lastError: null,
        })),
      );
      if (replacesPhoto) await drop(before ? before.payload.photo : photo);
      sender.sendNow();
      return before !== undefined;
    },

    async discard(id) {
      const before = await changeUnsent(id, null, contents =>
        without(contents, id),
      );
      await drop(before?.payload.photo);
      sender.sendNow();
      return before !== undefined;
    },

    async tidy() {
      await storage.update(contents => withoutOldBases(contents, clock.now()));
    },
  };
}
