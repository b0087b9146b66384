import type {Account, Posting} from '@credit-book/core';
import type {
  DropKeptPhoto,
  KeepPhoto,
  OpenKeptPhoto,
  PhotoForm,
} from '../device/pictures/types';
import type {Announce, Exclusive, OnAnnounce} from '../device/tabs/types';
import type {Repository} from '../repository';
import type {Shelf} from '../shelves';

/** All that the outbox needs of the world. It imports no device module itself. */
export interface OutboxPorts {
  /** Names the user and the server. */
  scope: string;
  shelf: Pick<Shelf, 'read' | 'write' | 'remove'>;
  exclusive: Exclusive;
  tabs: {announce: Announce; onAnnounce: OnAnnounce};
  photos: {
    keepPhoto: KeepPhoto;
    openKeptPhoto: OpenKeptPhoto;
    dropKeptPhoto: DropKeptPhoto;
    photoForm: PhotoForm;
  };
  clock: {
    now(): number;
    /** Returns what cancels it. */
    after(ms: number, run: () => void): () => void;
  };
  repository: Pick<Repository, 'postEntry' | 'uploadPicture'>;
  cache: {
    account(id: string): Account | undefined;
    /** Called before the item leaves the outbox. */
    takeIn(posting: Posting): void;
  };
}
