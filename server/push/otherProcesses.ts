// How one process hears that another has written to a member's outbox or ended one of their sign-ins.
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/tables';

const TOPIC = 'member_news';
const SQLITE_LOOK_MS = 500;
const POSTGRES_LOOK_MS = 5000;
const RECONNECT_MS = 1000;

export interface NewsListener {
  onNews(memberId: string): void;
  /** There may be news for anyone. */
  onDoubt(): void;
}

interface OtherProcesses {
  tell(memberId: string): Promise<void>;
  close(): Promise<void>;
}

/** SQLite's `data_version` moves only when another connection commits. */
export function watchSqlite(db: Db, { onDoubt }: NewsListener): OtherProcesses {
  let seen: number | undefined;
  const look = async (): Promise<void> => {
    const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(db);
    if (rows[0]?.data_version !== seen) onDoubt();
    seen = rows[0]?.data_version;
  };
  const timer = setInterval(() => look().catch(onDoubt), SQLITE_LOOK_MS);
  return { tell: async () => {}, close: async () => clearInterval(timer) };
}

/** A connection can die without a word, so there is also a slow look that needs no notice. */
export function listenToPostgres(db: Db, connectionString: string, { onNews, onDoubt }: NewsListener): OtherProcesses {
  const timer = setInterval(onDoubt, POSTGRES_LOOK_MS);
  let reconnection: NodeJS.Timeout | undefined;
  let client = connect();

  function connect(): pg.Client {
    const fresh = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    const hangUp = (): Promise<void> => fresh.end();
    fresh.on('error', hangUp);
    fresh.on('notification', ({ payload = '' }) => onNews(payload));
    fresh.once('end', () => (reconnection = setTimeout(() => (client = connect()), RECONNECT_MS)));
    fresh
      .connect()
      .then(() => fresh.query(`listen ${TOPIC}`))
      .then(onDoubt, hangUp);
    return fresh;
  }

  return {
    tell: async (memberId) => void (await sql`select pg_notify(${TOPIC}, ${memberId})`.execute(db)),
    async close() {
      clearInterval(timer);
      clearTimeout(reconnection);
      await client.removeAllListeners('end').end();
    },
  };
}
