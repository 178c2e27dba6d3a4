// The way back from an upgrade of a SQLite file. It holds every member's records, so it is not kept for long.
import { renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { closingAfter, openSqliteFile, sqlitePath } from './open';

const KEPT_MS = 7 * 24 * 3_600_000;

export const upgradeCopyPath = (dataDir: string): string => join(dataDir, 'mindful-before-upgrade.db');

/** Over a connection of its own, which sees nothing of the upgrade that holds the lock. */
export async function makeUpgradeCopy(dataDir: string): Promise<void> {
  const draft = `${upgradeCopyPath(dataDir)}.partial`;
  rmSync(draft, { force: true });
  await closingAfter(await openSqliteFile(sqlitePath(dataDir)), (db) => sql`vacuum into ${draft}`.execute(db));
  renameSync(draft, upgradeCopyPath(dataDir));
}

export function removeOldUpgradeCopy(dataDir: string): void {
  const copy = statSync(upgradeCopyPath(dataDir), { throwIfNoEntry: false });
  if (copy && copy.mtimeMs < Date.now() - KEPT_MS) rmSync(upgradeCopyPath(dataDir), { force: true });
}
