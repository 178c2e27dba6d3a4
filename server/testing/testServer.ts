import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { localUrl, readEnvironment, type ServerSettings } from '../environment';
import { startServer, type Substitutes } from '../startServer';
import { freshDatabase } from './freshDatabase';

export interface TestServerOptions extends Substitutes {
  /** Read as the real environment is. */
  env?: Record<string, string>;
  settings?: Partial<ServerSettings>;
}

/** Below the ports that the system hands to outgoing connections, which could take one before its server does. */
export async function freePort(): Promise<number> {
  const port = randomInt(12_000, 32_000);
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
export async function startTestServer({ env, settings: overrides, ...substitutes }: TestServerOptions = {}) {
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
  const server = await startServer(settings, substitutes);
  let stopped: Promise<void> | undefined;
  const url = localUrl(settings.host, settings.port);
  return { ...server, url, stop: () => (stopped ??= server.stop().then(database?.drop)) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server that stops when this node:test case ends. */
export async function serverFor(t: { after(cleanUp: () => unknown): void }, options?: TestServerOptions) {
  const server = await startTestServer(options);
  t.after(server.stop);
  return server;
}
