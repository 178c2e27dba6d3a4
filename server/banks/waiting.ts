import { setTimeout as sleep } from 'node:timers/promises';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';

const LONGEST_PAUSE_MS = 100;

/** Lets a reply wait a little for background work, which may be in another process, and then goes on regardless. */
export async function waitUntil(done: () => Promise<boolean> | boolean, atMostMs: number): Promise<void> {
  const deadline = performance.now() + atMostMs;
  while (!(await done()) && performance.now() < deadline) {
    const waited = performance.now() - (deadline - atMostMs);
    await sleep(Math.min(5 + waited / 20, LONGEST_PAUSE_MS));
  }
}

/** Whether none of these institutions has a sync running or due. */
export async function areSynced(db: Db, institutionIds: string[]): Promise<boolean> {
  const busy = await db
    .selectFrom('institutions')
    .select('id')
    .where(isAnyOf(db, 'id', institutionIds))
    .where('next_sync_at', '<=', Date.now())
    .executeTakeFirst();
  return !busy;
}
