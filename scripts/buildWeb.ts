// Exports the web app to dist/web, unless that build is newer than its sources.
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, utimesSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { exportApp } from './exportApp';
import { writeServiceWorker } from './writeServiceWorker';

const SOURCES = [
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'metro.config.ts',
  'package-lock.json',
  'assets',
  'core',
  'public',
  'src',
];
const BUILD = 'dist/web';
// Built aside and then moved, so that an interrupted build is never served or taken for fresh.
const DRAFT = 'dist/web-draft';
// Expo would wrap each export in a getter, which is an eighth of the script that a browser has to read at the start.
const PLAIN_EXPORTS = { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };
const COMPRESSIBLE = /\.(js|css|html|ttf|ico)$/;
// The top level saves a tenth more and takes ten times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Folders are listed too, since deleting a file changes only its folder's time. */
function everythingIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return [path, ...readdirSync(path).flatMap((name) => everythingIn(join(path, name)))];
}

function isFresh(): boolean {
  const page = join(BUILD, 'index.html');
  if (!existsSync(page)) return false;
  const builtAt = statSync(page).mtimeMs;
  return SOURCES.flatMap(everythingIn).every((path) => statSync(path).mtimeMs <= builtAt);
}

async function compress(file: string): Promise<void> {
  const content = readFileSync(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
}

async function buildWeb(): Promise<void> {
  if (isFresh()) return console.log('The web app is up to date.');

  console.log('Building the web app. The first time takes about a minute.');
  const startedAt = new Date();
  mkdirSync('dist', { recursive: true });
  if (!exportApp(DRAFT, ['--platform', 'web'], PLAIN_EXPORTS)) {
    console.error('The web app could not be built. The reason is above.');
    process.exit(1);
  }

  await writeServiceWorker(DRAFT);
  console.log('Compressing it.');
  await Promise.all(
    everythingIn(DRAFT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress),
  );
  // An edit made during the build leaves it stale.
  utimesSync(join(DRAFT, 'index.html'), startedAt, startedAt);
  rmSync(BUILD, { recursive: true, force: true });
  renameSync(DRAFT, BUILD);
  console.log(`The web app is in ${BUILD}.`);
}

void buildWeb();
