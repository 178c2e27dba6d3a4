import { Migrator } from 'kysely';
import { OperatorError } from '../operatorError';
import { MIGRATIONS } from './migrations';
import type { Db } from './tables';

/** Runs what is missing in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new OperatorError('The database was set up by a newer version of Mindful Budgeting. Run that version.');
  }
  if (error) throw error;
}
