/** What someone is to a store, or to one of its records. A `user` is signed in and no more. */
export type Relation = 'owner' | 'customer' | 'user' | 'gateway';

/** What a store's row says of who works there. */
export interface StorePeople {
  /** Null once the store is closed. */
  ownerId: string | null;
}

/** Those whom a record concerns: its store's people, and its customer if it has one. */
export interface Parties extends StorePeople {
  customerUserId?: string | null;
}

/** Everyone who works at a store. */
export function peopleOf({
  ownerId,
}: StorePeople): {userId: string; relation: Relation}[] {
  return ownerId === null ? [] : [{userId: ownerId, relation: 'owner'}];
}

export function relationTo(parties: Parties, userId: string | null): Relation {
  if (userId === null) return 'user';
  return (
    peopleOf(parties).find(person => person.userId === userId)?.relation ??
    (parties.customerUserId === userId ? 'customer' : 'user')
  );
}
