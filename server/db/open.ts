import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Dialect, Kysely } from 'kysely';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseLocation = Pick<ServerSettings, 'dataDir' | 'databaseUrl'>;

export const sqlitePath = (dataDir: string): string => join(dataDir, 'mindful.db');

/** Opens the database and brings its tables up to date. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Db> {
  try {
    if (databaseUrl) return await migrated(postgresDialect(databaseUrl));
    if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return await openSqliteFile(dataDir ? sqlitePath(dataDir) : ':memory:');
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new OperatorError(`The database ${place} could not be opened: ${message || code}`);
  }
}

export async function openSqliteFile(path: string): Promise<Db> {
  return migrated(await sqliteDialect(path));
}

async function migrated(dialect: Dialect): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
