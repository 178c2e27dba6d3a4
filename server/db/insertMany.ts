import { CompiledQuery, type Insertable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isPostgres } from './portable';
import type { Db, Tables } from './tables';

const ROWS_PER_INSERT = 250;

const statements = new LRUCache<string, CompiledQuery>({ max: 100 });

function placeholders(db: Db, rowCount: number, columnCount: number): string {
  let count = 0;
  const next = isPostgres(db) ? () => `$${++count}` : () => '?';
  return Array.from({ length: rowCount }, () => `(${Array.from({ length: columnCount }, next).join()})`).join();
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
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const chunk = rows.slice(start, start + ROWS_PER_INSERT) as Record<string, unknown>[];
    const shape = `${isPostgres(tx)} ${chunk.length} ${head}${tail}`;
    const statement =
      statements.get(shape) ?? CompiledQuery.raw(head + placeholders(tx, chunk.length, columns.length) + tail);
    statements.set(shape, statement);
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column] ?? null);
    await tx.executeQuery({ ...statement, parameters });
  }
}
