// Real processes of the bundled server on one database, with the Plaid stand-in and one movable clock.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { TestContext } from 'node:test';
import { buildSync } from 'esbuild';
import { freshDatabase } from '../../../server/testing/freshDatabase';
import { startPlaidStandIn } from '../../../server/testing/plaidStandIn';
import type { ScriptedBank } from '../../../server/testing/scriptedBank';
import { eventually, travel } from '../../../server/testing/time';
import { bin } from '../../../package.json';
import type { Order } from './probe';
import { launchServer } from './serverProcess';

assert.ok(
  process.env.TEST_POSTGRES_URL,
  'The fault tests need PostgreSQL. Set TEST_POSTGRES_URL to a role that may create databases, such as postgres://postgres@127.0.0.1/postgres',
);

const LONGER_THAN_ANY_LEASE_MS = 60_000;

// Inside the project, so that it finds the same Kysely as the server.
const PROBE = resolve(`.cache/probe-${process.pid}.mjs`);
buildSync({ entryPoints: [join(__dirname, 'probe.ts')], outfile: PROBE, format: 'esm' });
process.on('exit', () => rmSync(PROBE));

/** Waits for something that must happen, for as long as a busy machine may need. */
export const patiently = <Result>(check: () => Result | Promise<Result>) => eventually(check, 90);

const clockShift = () => Math.round(Date.now() - new Date().getTime());

async function launchProbed(t: Pick<TestContext, 'after'>, env: Record<string, string>) {
  const command = [process.execPath, '--import', PROBE, bin['mindful-budgeting'], 'start'];
  const server = await launchServer(t, command, { env: { ...env, CLOCK_SHIFT_MS: String(clockShift()) } });
  const hear = (word: string) =>
    new Promise<void>((heard) => {
      const listen = (message: unknown) => message === word && (server.child.off('message', listen), heard());
      server.child.on('message', listen);
    });

  /** Resolves when the order is in force, or the process has ended. */
  async function order(next: Order) {
    server.child.send(next, () => {});
    await Promise.race([hear('done'), server.ended]);
  }

  return { ...server, order, hear };
}

export type ServerProcess = Awaited<ReturnType<typeof launchProbed>>;

export async function installation(t: TestContext, kind: 'SQLite' | 'PostgreSQL') {
  const travelTo = travel(t, '2027-03-10T12:00:00Z');
  const dataDir = mkdtempSync(join(tmpdir(), 'mindful-'));
  const database = kind === 'PostgreSQL' ? await freshDatabase() : undefined;
  const plaid = await startPlaidStandIn();
  const launched: ServerProcess[] = [];
  const running = () => launched.filter((server) => server.isAlive());
  t.after(async () => {
    for (const { child } of launched) child.kill('SIGKILL');
    await Promise.all(launched.map(({ ended }) => ended));
    plaid.stop();
    await database?.drop();
    rmSync(dataDir, { recursive: true });
  });

  async function start(env: Record<string, string> = {}) {
    const server = await launchProbed(t, {
      ...plaid.env,
      DATA_DIR: dataDir,
      DATABASE_URL: database?.url ?? '',
      ENCRYPTION_KEY: 'a key that every process of this test shares',
      MEMBER_REQUESTS_PER_MINUTE: '1000000',
      ...env,
    });
    launched.push(server);
    return server;
  }

  async function moveClock(instant: string) {
    travelTo(instant);
    await Promise.all(running().map((server) => server.order({ shiftMs: clockShift() })));
  }

  const lapseLeases = () => moveClock(new Date(Date.now() + LONGER_THAN_ANY_LEASE_MS).toISOString());

  /** Sends the bank's webhook to this process, and says whether it was acknowledged. */
  async function notify(bank: ScriptedBank, { url }: ServerProcess) {
    plaid.webhookUrl = `${url}/webhooks/bank`;
    const [status] = await plaid.notify(bank);
    return status === 200;
  }

  return { dataDir, databaseUrl: database?.url, plaid, start, running, moveClock, lapseLeases, notify };
}

export type Installation = Awaited<ReturnType<typeof installation>>;
