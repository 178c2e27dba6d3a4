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
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely<Tables>({ dialect: await dialectAt(location) });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place = location.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${location.dataDir})`;
    throw new OperatorError(`The database ${place} could not be opened: ${message || code}`);
  }
}

async function dialectAt({ dataDir, databaseUrl }: DatabaseLocation): Promise<Dialect> {
  if (databaseUrl) return postgresDialect(databaseUrl);
  if (!dataDir) return sqliteDialect(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqliteDialect(sqlitePath(dataDir));
}
