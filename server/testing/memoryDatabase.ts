// The migrations take longer than most tests do. So they run once in a process, and each test gets a copy of the result.
import { sql } from 'kysely';
import { migrate } from '../db/migrate';
import { closingAfter, openSqliteFile } from '../db/open';
import type { Db, Tables } from '../db/tables';

async function migratedContents(db: Db) {
  await migrate(db);
  const { rows: schema } = await sql<{ type: string; name: keyof Tables; sql: string }>`
    select type, name, sql from sqlite_master where sql is not null order by rowid`.execute(db);
  const tables = schema.filter(({ type }) => type === 'table');
  return {
    statements: schema.map((entry) => entry.sql),
    tables: await Promise.all(
      tables.map(async ({ name }) => ({ name, rows: await db.selectFrom(name).selectAll().execute() })),
    ),
  };
}

let template: ReturnType<typeof migratedContents> | undefined;

/** A new in-memory database with every migration run. */
export async function openMemoryDatabase(): Promise<Db> {
  template ??= openSqliteFile(':memory:').then((empty) => closingAfter(empty, migratedContents));
  const { statements, tables } = await template;
  const db = await openSqliteFile(':memory:');
  for (const statement of statements) await sql.raw(statement).execute(db);
  for (const { name, rows } of tables) if (rows.length) await db.insertInto(name).values(rows).execute();
  return db;
}
