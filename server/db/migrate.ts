import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../operatorError';
import { MIGRATIONS } from './migrations';
import { isPostgres } from './portable';
import type { Db } from './tables';

const NEWER = 'The database was set up by a newer version of Mindful Budgeting. Run that version.';

/** The names of the migrations that have run, in order. An empty database has none. */
export async function migrationsRun(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  if (rows.some(({ name }) => !(name in MIGRATIONS))) throw new OperatorError(NEWER);
  return rows.map(({ name }) => name);
}

export const isUpToDate = async (db: Db): Promise<boolean> =>
  (await migrationsRun(db)).length === Object.keys(MIGRATIONS).length;

/** The migrations that make an empty database's tables the same as this one's. */
export async function migrationsLike(db: Db): Promise<Record<string, Migration>> {
  return Object.fromEntries(Object.entries(MIGRATIONS).slice(0, (await migrationsRun(db)).length));
}

interface MigrateOptions {
  migrations?: Record<string, Migration>;
  /** Runs once, under the lock, before tables that an earlier release made are changed. */
  beforeUpgrade?(): Promise<void>;
}

/** Runs what is missing in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Db, { migrations = MIGRATIONS, beforeUpgrade }: MigrateOptions = {}): Promise<void> {
  const onSqlite = !isPostgres(db);
  const listed = Object.entries(migrations);
  let begun = false;
  const guarded = listed.map(([name, migration], index): [string, Migration] => [
    name,
    {
      async up(tx) {
        if (!begun && index > 0) await beforeUpgrade?.();
        begun = true;
        await migration.up(tx);
        if (onSqlite && index === listed.length - 1) await assertNoOrphans(tx);
      },
    },
  ]);

  // With them on, rebuilding a table would delete every row that refers to it.
  if (onSqlite) await sql`pragma foreign_keys = off`.execute(db);
  const provider = { getMigrations: async () => Object.fromEntries(guarded) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (onSqlite) await sql`pragma foreign_keys = on`.execute(db);

  if (/previously executed migration .* is missing/.test(String(error))) throw new OperatorError(NEWER);
  if (error) throw error;
}

async function assertNoOrphans(tx: Db): Promise<void> {
  const orphans = sql<{ table: string; parent: string }>`select * from pragma_foreign_key_check limit 1`;
  const [orphan] = (await orphans.execute(tx)).rows;
  if (orphan) throw new Error(`rows of ${orphan.table} would lose their ${orphan.parent}`);
}
