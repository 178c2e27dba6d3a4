// Looks at the tables between the transactions of a change that is made in parts.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import type { TestContext } from 'node:test';
import type { Context } from '../context';
import type { Db } from '../db/tables';

export function afterEachCommit(context: Context, memberId: string, look: () => unknown) {
  const { wakeDevices } = context;
  context.wakeDevices = async (id) => {
    if (id === memberId) await look();
    await wakeDevices(id);
  };
}

/** All members' transactions, whether or not they count yet. */
export async function countRows(holder: { db: Db } | { tx: Db }) {
  const rows = ('tx' in holder ? holder.tx : holder.db).selectFrom('transactions');
  return (await rows.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

export function leaveLittleRoom(t: TestContext, context: Context) {
  context.settings = { ...context.settings, dataDir: tmpdir(), databaseUrl: undefined };
  t.mock.method(fs, 'statfsSync', () => ({ bavail: 100, bsize: 4096 }));
}
