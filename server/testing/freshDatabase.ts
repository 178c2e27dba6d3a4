import { randomUUID } from 'node:crypto';
import pg from 'pg';

const POSTGRES_URL = process.env.TEST_POSTGRES_URL || undefined;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database when TEST_POSTGRES_URL is set. Otherwise `url` is undefined, which means SQLite. */
export async function freshDatabase(): Promise<{ url?: string; drop(): Promise<void> }> {
  if (!POSTGRES_URL) return { drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
