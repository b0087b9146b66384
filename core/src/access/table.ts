import type {ErrorCode} from '../api/errors';
import {whyFrozen, type EntryState, type Frozen} from '../entries/rules';
import {DAY_MS} from '../time/days';
import type {Relation} from './people';

interface RecordedEntry extends EntryState {
  createdBy: string | null;
  createdAt: string;
}

/** Why this user cannot edit or delete an entry now, or null if they can. */
export function entryLock(
  entry: RecordedEntry,
  userId: string,
  now: number,
): Frozen | 'not_creator' | 'edit_window_closed' | null {
  const frozen = whyFrozen(entry);
  if (frozen) return frozen;
  if (entry.createdBy !== userId) return 'not_creator';
  return now - Date.parse(entry.createdAt) > DAY_MS
    ? 'edit_window_closed'
    : null;
}

/** What a cell needs to know when the relation alone does not settle it. */
export interface AccessFacts {
  entry: RecordedEntry;
  userId: string;
  now: number;
}

/** Null allows, and a code refuses. */
type Cell = ErrorCode | null | ((facts?: AccessFacts) => ErrorCode | null);

const YES = null;
/** Whatever someone may not see is "not found". */
const NO = 'not_found';
/** Their own entry, for 24 hours. */
const OWN: Cell = facts =>
  facts ? entryLock(facts.entry, facts.userId, facts.now) : NO;

/** What the relation is taken to: the store where the caller works, or the record that they name. */
type Scope = 'caller' | 'record';

type Row = [Scope, owner: Cell, customer: Cell, user: Cell, gateway: Cell];
const COLUMN = {
  owner: 1,
  customer: 2,
  user: 3,
  gateway: 4,
} as const satisfies Record<Relation, number>;

/** Who may do what. */
// prettier-ignore
const TABLE = {
  //                    scope     owner  customer  user             gateway
  'self.read':         ['caller', YES,   NO,       YES,             NO],
  'self.change':       ['caller', YES,   NO,       YES,             NO],
  'self.erase':        ['caller', YES,   NO,       YES,             NO],
  'events.listen':     ['caller', YES,   NO,       YES,             NO],

  'store.findNearby':  ['caller', YES,   NO,       YES,             NO],
  'store.save':        ['caller', YES,   NO,       YES,             NO],
  'store.read':        ['caller', YES,   NO,       'no_store',      NO],
  'store.setKeys':     ['caller', YES,   NO,       'no_store',      NO],
  'store.import':      ['caller', YES,   NO,       'no_store',      NO],
  'store.readLedgers': ['caller', YES,   NO,       'no_store',      NO],
  'store.export':      ['caller', YES,   NO,       'no_store',      NO],
  'store.readHistory': ['caller', YES,   NO,       'no_store',      NO],

  'account.list':      ['caller', YES,   NO,       'no_store',      NO],
  'account.add':       ['caller', YES,   NO,       'no_store',      NO],
  'account.scan':      ['caller', YES,   NO,       'no_store',      NO],
  'account.link':      ['record', YES,   NO,       NO,              NO],
  'account.unlink':    ['record', YES,   YES,      NO,              NO],
  'account.read':      ['record', YES,   YES,      NO,              NO],
  'account.change':    ['record', YES,   NO,       NO,              NO],
  'account.delete':    ['record', YES,   NO,       NO,              NO],
  'account.readNote':  ['record', YES,   NO,       NO,              NO],
  'account.markSeen':  ['record', NO,    YES,      NO,              NO],

  'entry.record':      ['record', YES,   NO,       NO,              YES],
  'entry.read':        ['record', YES,   YES,      NO,              NO],
  'entry.readShopSide':['record', YES,   NO,       NO,              NO],
  'entry.change':      ['record', OWN,   OWN,      NO,              NO],
  'entry.reverse':     ['record', YES,   NO,       NO,              NO],

  'question.ask':      ['record', NO,    YES,      NO,              NO],
  'question.answer':   ['record', YES,   NO,       NO,              NO],
  'question.list':     ['caller', YES,   NO,       'no_store',      NO],

  'payment.start':     ['record', NO,    YES,      NO,              NO],
  'payment.read':      ['record', YES,   YES,      NO,              NO],
  'payment.cancel':    ['record', NO,    YES,      NO,              NO],
  'payment.markSeen':  ['record', NO,    YES,      NO,              NO],

  'picture.upload':    ['caller', YES,   NO,       YES,             NO],
  'picture.use':       ['record', YES,   NO,       'photo_missing', NO],
  'picture.read':      ['record', YES,   YES,      NO,              NO],
  'picture.readLogo':  ['record', YES,   YES,      YES,             NO],
} satisfies Record<string, Row>;

export type Action = keyof typeof TABLE;

export function isAction(name: unknown): name is Action {
  return Object.keys(TABLE).includes(name as string);
}

export function scopeOf(action: Action): Scope {
  return TABLE[action][0];
}

/** Why someone in this relation may not do this, or null if they may. */
export function denialOf(
  action: Action,
  relation: Relation,
  facts?: AccessFacts,
): ErrorCode | null {
  const cell: Cell = TABLE[action][COLUMN[relation]];
  return typeof cell === 'function' ? cell(facts) : cell;
}
