const DOUBLE_TAP_MS = 400;

const lastTaps = new Map<string, number>();

/**
 * True for the second half of a double tap on an action, whichever button took it. The first half moves what is on
 * screen, so the second lands on the next item's button.
 */
export function isDoubleTap(action: string): boolean {
  const now = performance.now();
  if (now - (lastTaps.get(action) ?? -Infinity) < DOUBLE_TAP_MS) return true;
  lastTaps.set(action, now);
  return false;
}
