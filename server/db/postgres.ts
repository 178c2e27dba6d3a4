import { CompiledQuery, type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

/**
 * Our queries follow an index in its order and stop early. The planner takes a member with a long history for an
 * average one, and would gather and sort all of their rows for each page.
 */
const FOLLOW_INDEXES = CompiledQuery.raw(
  `select set_config('enable_bitmapscan', 'off', false), set_config('random_page_cost', '1.1', false)`,
);

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection fails the query that is using it, and the pool replaces it. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({
    pool,
    onCreateConnection: async (connection) => void (await connection.executeQuery(FOLLOW_INDEXES)),
  });
}
