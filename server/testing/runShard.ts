// node:test starts a process for each file, and loading the server takes longer than most files' tests.
// So `npm test` deals the files out to the few in `shards`. Any file can still be run alone.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { describe } from 'node:test';

const load = createRequire(__filename);

const filesIn = (folder: string, ending: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => ending.test(name))
    .map((name) => join(folder, name))
    .sort();

/** `shard` is one of the files in `shards`. */
export function runShard(shard: string) {
  const shards = filesIn(join(__dirname, 'shards'), /^\w+\.ts$/);
  const files = ['core', 'server', 'bench'].flatMap((folder) => filesIn(folder, /\.test\.ts$/));
  const dealt = files.filter((_, index) => shards[index % shards.length] === shard);
  assert.ok(dealt.length, `${shard} was dealt no tests`);
  for (const file of dealt) describe(file, () => void load(resolve(file)));
}
