import { existsSync, renameSync, rmSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { closingAfter, openSqliteFile } from '../db/open';
import { isPostgres } from '../db/portable';
import type { Db } from '../db/tables';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { keyPath } from '../secrets/installationKey';
import { copyDatabase } from './copyDatabase';

/** Writes a SQLite file whichever database is in use. It takes its name only once it is whole. */
export async function backUp(db: Db, file: string, { encryptionKey, dataDir }: ServerSettings): Promise<string> {
  const path = resolve(file);
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Name a new file for the backup.`);
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)} to put the backup in.`);
  const draft = `${path}.${process.pid}.partial`;
  try {
    if (isPostgres(db)) await closingAfter(await openSqliteFile(draft), (copy) => copyDatabase(db, copy));
    else await sql`vacuum into ${draft}`.execute(db);
    renameSync(draft, path);
  } catch (error) {
    rmSync(draft, { force: true });
    throw new OperatorError(`The backup could not be written to ${path}: ${(error as Error).message}`);
  }
  const key = encryptionKey || !dataDir ? 'ENCRYPTION_KEY' : keyPath(dataDir);
  return `Backed up to ${path}\nThe key is not in the backup, and restoring needs it. Keep a copy of ${key} somewhere else.`;
}
