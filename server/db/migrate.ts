import { Migrator } from 'kysely';
import { OperatorError } from '../operatorError';
import * as members from './migrations/001-members';
import * as banks from './migrations/002-banks';
import * as ledger from './migrations/003-ledger';
import type { Db } from './tables';

const MIGRATIONS = { '001-members': members, '002-banks': banks, '003-ledger': ledger };

/** Runs what is missing in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new OperatorError('The database was set up by a newer version of Mindful Budgeting. Run that version.');
  }
  if (error) throw error;
}
