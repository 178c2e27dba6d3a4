// Loaded into a server's process ahead of the server. It moves the clock, and kills the process at a chosen statement,
// so that a kill lands inside the work however busy the machine is.
import { writeSync } from 'node:fs';
import { type DatabaseConnection, PostgresDriver, SqliteDriver } from 'kysely';

export interface Tripwire {
  /** Part of a statement that finds or changes a row. */
  statement: string;
  /** How many of those to let by first. */
  letBy: number;
  /** How many more statements its transaction gets. The commit is the last that it can get. */
  further: number;
}

export interface Order {
  shiftMs?: number;
  tripwire?: Tripwire | null;
  /** Part of a statement to report, each time that it has run. */
  watch?: string;
}

const orders: Order = {
  shiftMs: Number(process.env.CLOCK_SHIFT_MS),
  tripwire: JSON.parse(process.env.TRIPWIRE ?? 'null'),
};
const realNow = Date.now;
Date.now = () => realNow() + orders.shiftMs;

process.on('message', (order: Order) => {
  Object.assign(orders, order);
  process.send('done');
});
process.on('disconnect', () => process.exit(1));
process.channel.unref();

function tap(connection: DatabaseConnection) {
  const execute = connection.executeQuery.bind(connection);
  let inTransaction = false;
  let tripped: Tripwire | undefined;
  connection.executeQuery = async (query) => {
    const result = await execute(query);
    const { sql } = query;
    if (/^(begin|start transaction)/.test(sql)) inTransaction = true;
    if (/^(commit|rollback)/.test(sql)) inTransaction = false;
    const { watch, tripwire } = orders;
    if (watch && sql.includes(watch)) setImmediate(() => process.send('seen'));
    const matches = tripwire && sql.includes(tripwire.statement) && (result.rows.length || result.numAffectedRows);
    if (matches && tripwire.letBy-- === 0) tripped = tripwire;
    if (tripped === tripwire && tripped && (!inTransaction || tripped.further-- === 0)) {
      writeSync(2, `Killed ${inTransaction ? 'inside a transaction' : 'just after a commit'}\n`);
      process.kill(process.pid, 'SIGKILL');
    }
    return result;
  };
}

const tapped = new WeakSet<DatabaseConnection>();
for (const { prototype } of [PostgresDriver, SqliteDriver]) {
  const acquire = prototype.acquireConnection;
  prototype.acquireConnection = async function () {
    const connection = await acquire.call(this);
    if (!tapped.has(connection)) tap(connection);
    tapped.add(connection);
    return connection;
  };
}
