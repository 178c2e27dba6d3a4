import { test } from 'node:test';
import { surviveKills } from './testing/surviveKills';

test('a server on SQLite loses and doubles nothing, wherever it is killed', { timeout: 900_000 }, (t) =>
  surviveKills(t, 'SQLite', 1),
);
