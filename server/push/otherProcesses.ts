// How one process hears that another has changed a member's records or ended one of their sign-ins.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { newId } from '../db/ids';
import type { Db } from '../db/tables';

const TOPIC = 'member_news';
const SQLITE_LOOK_MS = 500;
const POSTGRES_LOOK_MS = 5000;
const RECONNECT_MS = 1000;
/** PostgreSQL commits notices one at a time, so those of a moment go together. */
const GATHER_MS = 10;

export interface NewsListener {
  onNewsFor(memberId: string): void;
  onPossibleNewsForAnyone(): void;
}

interface OtherProcesses {
  tell(memberId: string): Promise<void>;
  close(): Promise<void>;
}

/** SQLite's `data_version` moves only when another connection commits. */
export function watchSqlite(db: Db, { onPossibleNewsForAnyone }: NewsListener): OtherProcesses {
  let seen: number | undefined;
  const look = async (): Promise<void> => {
    const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(db);
    if (rows[0]?.data_version !== seen) onPossibleNewsForAnyone();
    seen = rows[0]?.data_version;
  };
  const timer = setInterval(() => look().catch(onPossibleNewsForAnyone), SQLITE_LOOK_MS);
  return { tell: async () => {}, close: async () => clearInterval(timer) };
}

/** A connection can die without a word, so there is also a slow look that needs no notice. */
export function listenToPostgres(
  db: Db,
  connectionString: string,
  { onNewsFor, onPossibleNewsForAnyone }: NewsListener,
): OtherProcesses {
  const timer = setInterval(onPossibleNewsForAnyone, POSTGRES_LOOK_MS);
  const thisProcess = newId();
  let untold = new Set<string>();
  let reconnection: NodeJS.Timeout | undefined;
  let client = connect();

  function connect(): pg.Client {
    const fresh = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    const hangUp = (): Promise<void> => fresh.end();
    fresh.on('error', hangUp);
    fresh.on('notification', ({ payload = '' }) => {
      const [sender, memberId = ''] = payload.split(' ');
      if (sender !== thisProcess) onNewsFor(memberId);
    });
    fresh.once('end', () => (reconnection = setTimeout(() => (client = connect()), RECONNECT_MS)));
    fresh
      .connect()
      .then(() => fresh.query(`listen ${TOPIC}`))
      .then(onPossibleNewsForAnyone, hangUp);
    return fresh;
  }

  return {
    async tell(memberId) {
      const gathering = untold.size > 0;
      untold.add(`${thisProcess} ${memberId}`);
      if (gathering) return;
      await sleep(GATHER_MS);
      const payloads = [...untold];
      untold = new Set();
      await sql`select pg_notify(${TOPIC}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
    },
    async close() {
      clearInterval(timer);
      clearTimeout(reconnection);
      await client.removeAllListeners('end').end();
    },
  };
}
