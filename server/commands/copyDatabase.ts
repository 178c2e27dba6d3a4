import { sql } from 'kysely';
import { insertMany, isPostgres, readTogether } from '../db/portable';
import type { Db, Tables } from '../db/tables';
import { OperatorError } from '../operatorError';

const ROWS_AT_A_TIME = 5000;

interface TableKey {
  table: keyof Tables;
  key: string[];
}

/** In the order that they were made, so each comes after those it refers to. */
async function tablesOf(sqlite: Db): Promise<TableKey[]> {
  const { rows } = await sql<{ name: keyof Tables; key: string }>`
    select name, (select json_group_array(name order by pk) from pragma_table_info(tables.name) where pk > 0) as key
    from sqlite_master as tables where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name, key }) => ({ table: name, key: JSON.parse(key) as string[] }));
}

/** Copies one moment of a database into an empty one of the other kind, all or nothing. Returns the row count. */
export async function copyDatabase(from: Db, to: Db): Promise<number> {
  const tables = await tablesOf(isPostgres(from) ? to : from);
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
