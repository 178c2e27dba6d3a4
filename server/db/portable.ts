// The few things that SQLite and PostgreSQL spell differently.
import {
  CompiledQuery,
  type Expression,
  type Insertable,
  PostgresAdapter,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type { Db, Tables } from './tables';

const ROWS_PER_INSERT = 250;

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

/**
 * Inserts any number of rows that have the same columns. The query builder would take longer than the database.
 * With `overwriting`, a row whose id is already there has those columns updated instead.
 */
export async function insertMany<Table extends keyof Tables>(
  tx: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  overwriting: readonly (keyof Tables[Table] & string)[] = [],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const head = `insert into "${table}" ("${columns.join('", "')}") values `;
  const updates = overwriting.map((column) => `"${column}" = excluded."${column}"`).join();
  const tail = updates && ` on conflict (id) do update set ${updates}`;
  const statements = new Map<number, string>();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const chunk = rows.slice(start, start + ROWS_PER_INSERT) as Record<string, unknown>[];
    const statement = statements.get(chunk.length) ?? head + placeholders(tx, chunk.length, columns.length) + tail;
    statements.set(chunk.length, statement);
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(row[column] ?? null);
    await tx.executeQuery(CompiledQuery.raw(statement, values));
  }
}

function placeholders(db: Db, rowCount: number, columnCount: number): string {
  let count = 0;
  const next = isPostgres(db) ? () => `$${++count}` : () => '?';
  return Array.from({ length: rowCount }, () => `(${Array.from({ length: columnCount }, next).join()})`).join();
}

/** `column = value` for a column that would otherwise draw SQLite to a worse index than the one meant. */
export function equalsUnindexed(column: string, value: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} || '' = ${value}`;
}
