import { existsSync } from 'node:fs';
import { type DatabaseLocation, openDatabase, sqlitePath } from '../db/open';
import type { Db } from '../db/tables';
import { OperatorError } from '../operatorError';

export async function closingAfter<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** A command run in the wrong folder must say so, and not start a new database there. */
export async function withExistingDatabase<Result>(
  location: DatabaseLocation,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, dataDir } = location;
  if (!databaseUrl && dataDir && !existsSync(sqlitePath(dataDir))) {
    throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has them.`);
  }
  return closingAfter(await openDatabase(location), work);
}
