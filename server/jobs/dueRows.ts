// Due work lives in the rows themselves. Claiming a row moves its time on, and that is its lease.
import {
  type AliasableExpression,
  type ExpressionOrFactory,
  type Kysely,
  sql,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { skipLocked } from '../db/portable';
import type { Db, Row, Tables } from '../db/tables';

/** The time of a row that is never to come due. */
export const NEVER = Number.MAX_SAFE_INTEGER;

/** Between the machines that share a database. */
const CLOCKS_DIFFER_MS = 5 * 60_000;

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;
type AnyTables = Record<string, Record<string, unknown>>;

interface DueRows<Table extends keyof Tables> {
  table: Table;
  dueAt: Column<Table>;
  leaseMs: number;
  /** The furthest ahead that a row is ever put. One beyond it was timed by a clock that has since been put back. */
  longestWaitMs?: number;
  /** Its primary key, unless that is `id`. */
  key?: Column<Table>[];
  only?: ExpressionOrFactory<Tables, Table, SqlBool>;
  /** Holds the lease instead, for a row whose own time must stay as it is. */
  leasedUntil?: Column<Table>;
  /** What else a claim writes. */
  marks?(): Updateable<Tables[Table]>;
}

export interface DueWork<Due> {
  /** Selects when its first item comes due, so that it is left alone until then. */
  firstDue?: AliasableExpression<unknown>;
  /** Takes up to `room` due items under a lease. */
  claim(room: number): Promise<Due[]>;
  /** Brings back to now what a wrong clock put out of reach. */
  recall?(): Promise<void>;
}

export function dueRows<Table extends keyof Tables>(db: Db, rows: DueRows<Table>): DueWork<Row<Table>> {
  const { table, dueAt, leaseMs, longestWaitMs, key = ['id'], only = sql<SqlBool>`true`, leasedUntil, marks } = rows;
  const anyDb = db as unknown as Kysely<AnyTables>;
  const waiting = anyDb.selectFrom(table as string).where(only as ExpressionOrFactory<AnyTables, string, SqlBool>);
  async function recallBeyond(column: string | undefined, longestMs: number | undefined): Promise<void> {
    if (!column || !longestMs) return;
    const now = Date.now();
    const astray = sql<SqlBool>`${sql.ref(column)} between ${now + longestMs + CLOCKS_DIFFER_MS} and ${NEVER - 1}`;
    // Read first, so that an idle server takes no write lock.
    if (
      !(await waiting
        .select(key as string[])
        .where(astray)
        .limit(1)
        .executeTakeFirst())
    )
      return;
    await anyDb
      .updateTable(table as string)
      .set({ [column]: now })
      .where(astray)
      .execute();
  }

  return {
    recall: () => recallBeyond(dueAt, longestWaitMs).then(() => recallBeyond(leasedUntil, leaseMs)),
    // Spelled out, since some of the indexes hold only the rows that have a time.
    firstDue: waiting.select(sql`min(${sql.ref(dueAt)})`.as('at')).where(sql.ref(dueAt), 'is not', null),
    claim(room) {
      const now = Date.now();
      const due = waiting
        .select(key as string[])
        .where(sql.ref(dueAt), '<=', now)
        .orderBy(sql.ref(dueAt))
        .limit(room);
      const free = leasedUntil ? due.where(sql`coalesce(${sql.ref(leasedUntil)}, 0)`, '<=', now) : due;
      return anyDb
        .updateTable(table as string)
        .set({ ...marks?.(), [leasedUntil ?? dueAt]: now + leaseMs })
        .where(sql`(${sql.join(key.map((column) => sql.ref(column)))})`, 'in', skipLocked(db, free))
        .returningAll()
        .$castTo<Row<Table>>()
        .execute() as Promise<Row<Table>[]>;
    },
  };
}
