import { test } from 'node:test';
import { surviveKills } from './testing/surviveKills';

test('two servers on PostgreSQL lose and double nothing, wherever they are killed', { timeout: 900_000 }, (t) =>
  surviveKills(t, 'PostgreSQL', 2),
);
