import type { Millis } from '../db/columns';

const FIRST_WAIT_MS = 2_000;
/** A little under an hour, so that two tries are never more than an hour apart. */
export const LONGEST_RETRY_MS = 55 * 60_000;

export const SYNC_EVERY_MS = 4 * 3_600_000;
const LONGEST_HISTORY_WAIT_MS = 30 * 60_000;

/** In case the webhook for the rest of the history is lost. Each wait is as long as all those before it. */
export const nextLookForHistoryAt = (awaitedSince: Millis): Millis =>
  Date.now() + Math.min(Math.max(Date.now() - awaitedSince, 2 * FIRST_WAIT_MS), LONGEST_HISTORY_WAIT_MS);

export const nextTryAt = (failures: number): Millis =>
  Date.now() + Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
