import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import type { Substitutes } from '../startServer';
import { freshDatabase } from './freshDatabase';
import { startTestServer, type TestServer } from './testServer';

/** A data folder and, with TEST_POSTGRES_URL, a database, for servers and commands to share until the case ends. */
export async function sharedDatabase(t: TestContext) {
  const folder = mkdtempSync(join(tmpdir(), 'mindful-'));
  const database = await freshDatabase();
  const location = { dataDir: join(folder, 'data'), databaseUrl: database.url };
  const servers: TestServer[] = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
    rmSync(folder, { recursive: true });
  });
  async function start(settings: object = {}, substitutes: Substitutes = {}) {
    const server = await startTestServer({ ...substitutes, settings: { ...location, ...settings } });
    servers.push(server);
    return server;
  }
  return { folder, location, start };
}
