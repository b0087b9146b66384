import {
  DummyDriver,
  Kysely,
  type Compilable,
  type Dialect,
  type Expression,
  type SqlBool,
} from 'kysely';
import type {Tables} from './schema';

/** The few pieces of SQL that the two databases spell differently. */
export interface Spelling {
  /** `column` is in a list of any length, bound as one parameter. */
  oneOf(column: string, values: readonly string[]): Expression<SqlBool>;
  /** Text that sorts by code point. */
  keyType: Expression<unknown>;
  bytesType: Expression<unknown>;
  /** The hidden column, if any, that orders a table's rows as they lie on disk. */
  diskOrder?: 'rowid';
}

export interface Query<Params, Row> {
  build(
    db: Kysely<Tables>,
    params: Params,
    spelling: Spelling,
  ): Compilable<Row>;
}

/**
 * Declares a statement, at module level. It is built once, with stand-ins for its
 * parameters, and then stays prepared: pass each one to Kysely as it is, never
 * compute with it or branch on it.
 */
export function query<Row, Params = void>(
  build: Query<Params, Row>['build'],
): Query<Params, Row> {
  return {build};
}

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, {get: (_target, name) => new Slot(String(name))});

export interface Statement {
  sql: string;
  bind(params: unknown): unknown[];
}

export type AnyQuery = Query<never, unknown>;

export function statementCompiler(
  dialect: Omit<Dialect, 'createDriver'>,
  spelling: Spelling,
): (source: AnyQuery) => Statement {
  const db = new Kysely<Tables>({
    dialect: {...dialect, createDriver: () => new DummyDriver()},
  });
  return source => {
    const {sql, parameters} = source
      .build(db, slots as never, spelling)
      .compile();
    return {
      sql,
      bind: params =>
        parameters.map(value =>
          value instanceof Slot
            ? (params as Record<string, unknown>)[value.name]
            : value,
        ),
    };
  };
}

/** `make`, called once for each key while that key lives. */
export function memoized<Key extends object, Value>(
  make: (key: Key) => Value,
): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return key => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = make(key)));
    return value;
  };
}
