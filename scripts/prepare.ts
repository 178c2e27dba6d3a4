// npm runs this for `npm pack`, for an install from a git URL, and for every install in a checkout.
// Only the first two need a build, and `npm start` and `npm test` would wait for one each time.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const isForAnotherProject = realpathSync(process.env.npm_config_local_prefix ?? '.') !== process.cwd();
const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');

if (isForAnotherProject || isPacking) {
  // Standard output is left to npm, which prints the tarball's name there.
  const build = spawnSync('npm run -s build', { shell: true, stdio: ['ignore', process.stderr, 'inherit'] });
  process.exitCode = build.status ?? 1;
}
