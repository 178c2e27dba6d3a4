import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { migrationsRun } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseLocation = Pick<ServerSettings, 'dataDir' | 'databaseUrl'>;

export const sqlitePath = (dataDir: string): string => join(dataDir, 'mindful.db');

export const placeOf = ({ dataDir, databaseUrl }: DatabaseLocation): string =>
  databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;

export const openSqliteFile = async (path: string): Promise<Db> =>
  new Kysely<Tables>({ dialect: await sqliteDialect(path) });

/** Opens the database as it is, or an empty one. Only starting the server changes its tables. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  const { dataDir, databaseUrl } = location;
  let db: Db | undefined;
  try {
    if (!databaseUrl && dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    db = databaseUrl
      ? new Kysely<Tables>({ dialect: postgresDialect(databaseUrl) })
      : await openSqliteFile(dataDir ? sqlitePath(dataDir) : ':memory:');
    await migrationsRun(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`The database ${placeOf(location)} could not be opened: ${message || code}`);
  }
}

/** Gives nothing, and makes nothing, where no database has been set up. */
export async function openIfSetUp(location: DatabaseLocation): Promise<Db | undefined> {
  const { dataDir, databaseUrl } = location;
  if (!databaseUrl && dataDir && !existsSync(sqlitePath(dataDir))) return undefined;
  const db = await openDatabase(location);
  if ((await migrationsRun(db)).length) return db;
  await db.destroy();
  return undefined;
}

export async function closingAfter<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
