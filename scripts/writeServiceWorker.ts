import { join } from 'node:path';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { HASHED_NAME } from '../server/http/webBuild';
import { APP_PAGES, WORKER_FILE } from '../src/services/webApp/appPages';

const OWN_PART = 'worker.js';

/** Adds the worker that keeps this build in a browser. It changes with any file, which is how browsers see a release. */
export async function writeServiceWorker(folder: string): Promise<void> {
  await build({
    entryPoints: ['src/services/webApp/worker.ts'],
    outfile: join(folder, OWN_PART),
    bundle: true,
    minify: true,
  });
  const { warnings } = await generateSW({
    swDest: join(folder, WORKER_FILE),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // By default it leaves out node_modules, and the fonts are exported under that name. The navigator's
    // pictures are for a header that no page has, and the system keeps its own copy of the home screen's icon.
    globIgnores: [WORKER_FILE, OWN_PART, '**/@react-navigation/**', 'icons/{512,maskable,apple}.png'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [APP_PAGES],
    importScripts: [OWN_PART],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
