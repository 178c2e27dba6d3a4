// node:test starts a process for each file, and loading the server takes longer than most files' tests.
// So `npm test` deals the files out to the few in `shards`. Any file can still be run alone.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { describe } from 'node:test';

const load = createRequire(__filename);

const testsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => join(folder, name));

/** `shard` is one of the files in `shards`. */
export function runShard(shard: string) {
  const shards = readdirSync(join(__dirname, 'shards')).map((name) => join(__dirname, 'shards', name));
  const files = ['core', 'server', 'bench'].flatMap(testsIn).sort();
  for (const file of files.filter((_, index) => shards[index % shards.length] === shard)) {
    describe(file, () => void load(resolve(file)));
  }
}
