#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../package.json';
import { backUp } from './commands/backup';
import { doctor } from './commands/doctor';
import { invite, resetPassword, setRole } from './commands/members';
import { moveToPostgres } from './commands/moveToPostgres';
import { closingAfter } from './db/open';
import type { Db } from './db/tables';
import { readEnvironment, type ServerSettings } from './environment';
import { OperatorError } from './operatorError';
import { openExisting } from './upkeep/liveDatabase';

// Whatever this process creates is for its owner alone.
process.umask(0o077);

async function report(command: (settings: ServerSettings) => Promise<string>): Promise<void> {
  console.log(await command(readEnvironment(process.env)));
}

function onDatabase(command: (db: Db, argument: string, settings: ServerSettings) => Promise<string>) {
  return (argument: string) =>
    report(async (settings) => closingAfter(await openExisting(settings), (db) => command(db, argument, settings)));
}

const program = new Command('mindful-budgeting')
  .description('Runs Mindful Budgeting. Settings such as PORT, DATA_DIR and DATABASE_URL come from the environment.')
  .version(version)
  .showHelpAfterError('Add --help to see how it is used.');

program
  .command('serve')
  .alias('start')
  .description('run the API, the web app and the background work')
  // Loaded here, so that the other commands start quickly.
  .action(async () => report((await import('./commands/serve')).serve));

program
  .command('doctor')
  .description('check the settings, database, key, syncs, disk, public address and provider keys')
  .action(() => report(doctor));

program
  .command('invite <email>')
  .description('print a code that lets this email sign up while SIGNUPS is invite')
  .action(onDatabase(invite));

program
  .command('grant-staff <email>')
  .description('let a member read and answer support threads')
  .action(onDatabase((db, email) => setRole(db, email, 'staff')));

program
  .command('revoke-staff <email>')
  .description('take the staff role back, at once')
  .action(onDatabase((db, email) => setRole(db, email, 'member')));

program
  .command('reset-password <email>')
  .description('print a new password for a member and end all of their sign-ins')
  .addHelpText('after', '\nSend the new password only to the account’s own email, whoever asked for it.')
  .action(onDatabase(resetPassword));

program
  .command('backup <file>')
  .description('write a consistent copy of the database to a new file, while the server runs')
  .addHelpText('after', '\nTo restore, put the file in an empty DATA_DIR as mindful.db and start with the same key.')
  .action(onDatabase(backUp));

program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR to the empty database at DATABASE_URL')
  .addHelpText('after', '\nStop the server first. The SQLite file is left as it is.')
  .action(() => report(moveToPostgres));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
