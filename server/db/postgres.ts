import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection fails the query that is using it, and the pool replaces it. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
