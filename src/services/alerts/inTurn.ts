let last: Promise<unknown> = Promise.resolve();

/**
 * Runs one piece of work on the device's alerts at a time. The background task shares the app's runtime, and
 * browser tabs share a lock where the page is served securely.
 */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const locks: LockManager | undefined = globalThis.navigator?.locks;
  const turn = last.then(() => (locks ? locks.request('mindful-alerts', work) : work()));
  last = turn.catch(() => undefined);
  return turn;
}
