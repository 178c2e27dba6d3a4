import { Command } from 'commander';
import { version } from '../package.json';
import { readEnvironment } from './environment';
import { OperatorError } from './operatorError';
import { startServer } from './startServer';

// Whatever this process creates is for its owner alone.
process.umask(0o077);

const program = new Command('mindful-budgeting').version(version);

program
  .command('serve')
  .description('run the API, the web app and the background work')
  .action(async () => {
    const settings = readEnvironment(process.env);
    const server = await startServer(settings);
    console.log(`Mindful Budgeting is ready at ${settings.publicUrl}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  });

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
