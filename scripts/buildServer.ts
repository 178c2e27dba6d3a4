// Bundles the server and the operator's commands to dist/server, which plain Node runs.
import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const BUILD = 'dist/server';

// The sources and Plaid's package are CommonJS, and only ES modules can be split into chunks.
const COMMONJS_NAMES = `import { createRequire } from 'node:module';
const require = createRequire(import.meta.filename), __dirname = import.meta.dirname;`;

rmSync(BUILD, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts'],
  outdir: BUILD,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  banner: { js: COMMONJS_NAMES },
  // Plaid's package is mostly comments, which Node would keep in memory. It lands in the adapter's own chunk.
  external: Object.keys(dependencies).filter((name) => name !== 'plaid'),
  // Names are kept, so that a stack trace in the log can be read.
  minifyWhitespace: true,
  lineLimit: 200,
});
console.log(`The server is in ${BUILD}.`);
