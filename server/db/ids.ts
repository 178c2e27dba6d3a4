import { randomUUID } from 'node:crypto';

let lastMillis = 0;
let sequence = 0;

/** Sorts by when it was made, so new rows land at the end of an index and can be listed in order. */
export function newId(): string {
  const now = Date.now();
  sequence = now > lastMillis ? 0 : sequence + 1;
  lastMillis = Math.max(now, lastMillis);
  const time = lastMillis.toString(36).padStart(9, '0');
  // Joined, since a sum of strings keeps all of its pieces in memory.
  return [time, sequence.toString(36).padStart(4, '0'), randomUUID().slice(-12)].join('');
}
