import { randomUUID } from 'node:crypto';
import pg from 'pg';

const POSTGRES_URL = process.env.TEST_POSTGRES_URL || undefined;

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database when TEST_POSTGRES_URL is set. Otherwise `url` is undefined, which means SQLite. */
export async function freshDatabase(serverUrl = POSTGRES_URL): Promise<{ url?: string; drop(): Promise<void> }> {
  if (!serverUrl) return { drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}
