import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { localUrl, readEnvironment, type ServerSettings } from '../environment';
import { startServer, type Substitutes } from '../startServer';
import { freshDatabase } from './freshDatabase';
import { openMemoryDatabase } from './memoryDatabase';

export type TestServer = Awaited<ReturnType<typeof startServer>> & { url: string };

export interface TestServerOptions extends Substitutes {
  /** Read as the real environment is. */
  env?: Record<string, string>;
  settings?: Partial<ServerSettings>;
}

// `fetch` may still hold a connection to a port's last server, so none is given out twice.
const portsTried = new Set<number>();

/** Above the ports that Linux hands to outgoing connections, which could take one before its server does. */
export async function freePort(): Promise<number> {
  const port = randomInt(61_000, 65_536);
  if (portsTried.has(port)) return freePort();
  portsTried.add(port);
  const probe = createServer().listen(port, '127.0.0.1');
  const isFree = await once(probe, 'listening').then(
    () => true,
    () => false,
  );
  if (!isFree) return freePort();
  await once(probe.close(), 'close');
  return port;
}

/** The real server on loopback, with an in-memory database or, with TEST_POSTGRES_URL, a fresh PostgreSQL one. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env, settings: overrides, ...substitutes } = options;
  const database = overrides && 'databaseUrl' in overrides ? undefined : await freshDatabase();
  const variables = {
    PORT: String(await freePort()),
    DATABASE_URL: database?.url,
    LOG_LEVEL: 'error',
    SIGN_UPS_PER_MINUTE: '1000000',
    MEMBER_REQUESTS_PER_MINUTE: '1000000',
    VISITOR_REQUESTS_PER_MINUTE: '1000000',
    ...env,
  };
  const settings = { ...readEnvironment(variables), dataDir: null, ...overrides };
  if (!settings.dataDir && !settings.databaseUrl) substitutes.database = openMemoryDatabase;
  const server = await startServer(settings, substitutes).catch(async (error: Error) => {
    await database?.drop();
    // A test beside this one can take the port while the server starts.
    if (!error.message.startsWith(`Port ${variables.PORT} `) || env?.PORT) throw error;
  });
  if (!server) return startTestServer(options);
  let stopped: Promise<void> | undefined;
  const url = localUrl(settings.host, settings.port);
  return { ...server, url, stop: () => (stopped ??= server.stop().then(database?.drop)) };
}

/** A server that stops when this node:test case ends. */
export async function serverFor(t: { after(cleanUp: () => unknown): void }, options?: TestServerOptions) {
  const server = await startTestServer(options);
  t.after(server.stop);
  return server;
}
