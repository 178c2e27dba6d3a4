import { setTimeout as sleep } from 'node:timers/promises';
import { isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';
import { BankTrouble } from '../providers/bankProvider';

const LONGEST_PAUSE_MS = 100;
/** Well before the app gives up, which it would put down to the member's own connection. */
const PROVIDER_PATIENCE_MS = 8_000;

/** For a call to the provider that a member is waiting on. */
export function inTimeToReply<Result>(asking: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BankTrouble('hiccup', 'TIMED_OUT')), PROVIDER_PATIENCE_MS);
    asking.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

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
