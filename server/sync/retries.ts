import type { Millis } from '../db/columns';

const FIRST_WAIT_MS = 2_000;
/** A little under an hour, so that two tries are never more than an hour apart. */
const LONGEST_WAIT_MS = 55 * 60_000;

export const nextTryAt = (failures: number): Millis =>
  Date.now() + Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
