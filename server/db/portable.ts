// The few things that SQLite and PostgreSQL spell differently.
import { type Expression, PostgresAdapter, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from './tables';

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

/** `column in values` as one parameter, so that a list of any length shares one prepared statement. */
export function isAnyOf(db: Db, column: string, values: readonly string[] | readonly number[]): Expression<SqlBool> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${values}))`;
}

/** Whether a column holds this plain text. No character in it is a wildcard. */
export function holdsText(db: Db, column: string, text: string): Expression<SqlBool> {
  return sql`${sql.raw(isPostgres(db) ? 'strpos' : 'instr')}(${sql.ref(column)}, ${text}) > 0`;
}

/** Passes over the rows that another process is claiming. SQLite has one writer at a time and needs nothing. */
export function skipLocked<Schema, Table extends keyof Schema, Output>(
  db: Db,
  due: SelectQueryBuilder<Schema, Table, Output>,
): SelectQueryBuilder<Schema, Table, Output> {
  return isPostgres(db) ? due.forUpdate().skipLocked() : due;
}

/** Reads that all see the same moment. */
export function readTogether<Result>(db: Db, read: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(read);
}

/** `column = value` for a column that would otherwise draw the planner to a worse index than the one meant. */
export function equalsUnindexed(column: string, value: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} || '' = ${value}`;
}
