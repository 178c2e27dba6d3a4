import { sql } from 'kysely';
import { migrate, migrationsLike, migrationsRun } from '../db/migrate';
import { insertMany } from '../db/insertMany';
import { isPostgres, readTogether } from '../db/portable';
import type { Db, Tables } from '../db/tables';
import { OperatorError } from '../operatorError';

const ROWS_AT_A_TIME = 5000;

interface TableKey {
  table: keyof Tables;
  key: string[];
}

/** Each comes after those that it refers to. */
export async function tablesInOrder(sqlite: Db): Promise<TableKey[]> {
  const { rows } = await sql<{ name: keyof Tables; key: string; parents: string }>`
    select name,
      (select json_group_array(name order by pk) from pragma_table_info(tables.name) where pk > 0) as key,
      (select json_group_array("table") from pragma_foreign_key_list(tables.name)) as parents
    from sqlite_master as tables where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'`.execute(
    sqlite,
  );
  const ordered = new Map<string, TableKey>();
  while (ordered.size < rows.length) {
    const next = rows.find(
      ({ name, parents }) =>
        !ordered.has(name) && (JSON.parse(parents) as string[]).every((parent) => ordered.has(parent)),
    );
    if (!next) throw new Error('the tables refer to each other in a circle');
    ordered.set(next.name, { table: next.name, key: JSON.parse(next.key) as string[] });
  }
  return [...ordered.values()];
}

/**
 * Copies one moment of a database into an empty one of the other kind, all or nothing, and returns the row count.
 * The copy has the same version of the tables, and is upgraded when a server starts on it.
 */
export async function copyDatabase(from: Db, to: Db): Promise<number> {
  const migrations = await migrationsLike(from);
  if ((await migrationsRun(to)).length > Object.keys(migrations).length) {
    throw new OperatorError('The database at DATABASE_URL already has newer tables. Use an empty one.');
  }
  await migrate(to, { migrations });
  const tables = await tablesInOrder(isPostgres(from) ? to : from);
  return to.transaction().execute(async (target) => {
    if (await target.selectFrom('members').select('id').limit(1).executeTakeFirst()) {
      throw new OperatorError('The database at DATABASE_URL already has members. Use an empty one.');
    }
    await target.deleteFrom('installation').execute();
    return readTogether(from, async (source) => {
      let copied = 0;
      for (const table of tables) copied += await copyTable(source, target, table);
      return copied;
    });
  });
}

async function copyTable(source: Db, target: Db, { table, key }: TableKey): Promise<number> {
  const keyColumns = sql.join(key.map((column) => sql.ref(column)));
  let copied = 0;
  for (let after = sql``; ;) {
    const page = sql`select * from ${sql.table(table)} ${after} order by ${keyColumns} limit ${ROWS_AT_A_TIME}`;
    const rows = (await page.execute(source)).rows as Record<string, unknown>[];
    const last = rows.at(-1);
    if (!last) return copied;
    // The target's own triggers count the transactions as they arrive.
    if (table === 'members') for (const row of rows) row.to_review_count = 0;
    await insertMany(target, table, rows as never[]);
    copied += rows.length;
    after = sql`where (${keyColumns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}
