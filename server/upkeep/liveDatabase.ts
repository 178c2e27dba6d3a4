// Which database is the live one. An empty or abandoned one must never be served as if it were.
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type DatabaseLocation, openDatabase, openIfSetUp, placeOf, sqlitePath } from '../db/open';
import type { Db } from '../db/tables';
import { OperatorError } from '../operatorError';
import { keyPath, readKeyFile } from '../secrets/installationKey';

const movedNotePath = (dataDir: string): string => join(dataDir, 'moved-to-postgres.txt');

/** Marks a SQLite file that PostgreSQL has taken over from. */
export function noteMoveToPostgres(dataDir: string | null): void {
  if (!dataDir || !existsSync(sqlitePath(dataDir)) || existsSync(movedNotePath(dataDir))) return;
  writeFileSync(movedNotePath(dataDir), 'This installation runs on PostgreSQL, and mindful.db here is out of date.\n');
}

function assertNotMoved({ dataDir, databaseUrl }: DatabaseLocation): void {
  if (databaseUrl || !dataDir || !existsSync(movedNotePath(dataDir))) return;
  throw new OperatorError(
    `This installation has moved to PostgreSQL, so set DATABASE_URL. To go back to its older SQLite file, delete ${movedNotePath(dataDir)}.`,
  );
}

/** For a command, which must say so when it is run in the wrong place. */
export async function openExisting(location: DatabaseLocation): Promise<Db> {
  assertNotMoved(location);
  const db = await openIfSetUp(location);
  if (db) return db;
  throw new OperatorError(
    `There is no database ${placeOf(location)}. Set DATA_DIR or DATABASE_URL as the server has them.`,
  );
}

/** For the server. The key is made after the tables, so a key by itself means that the database has gone astray. */
export async function openToServe(location: DatabaseLocation): Promise<Db> {
  const { dataDir, databaseUrl } = location;
  assertNotMoved(location);
  if (!dataDir || readKeyFile(dataDir) === undefined) return openDatabase(location);
  const db = await openIfSetUp(location);
  if (db) return db;
  const remedy = databaseUrl ? 'Check DATABASE_URL, or run move-to-postgres' : 'Restore a backup, or set DATABASE_URL';
  const key = readKeyFile(dataDir) ? 'a key' : 'a blank key';
  throw new OperatorError(
    `There is ${key} but no database ${placeOf(location)}. ${remedy}. To start empty, delete ${keyPath(dataDir)}.`,
  );
}
