import { useSyncExternalStore } from 'react';

const TICK_MS = 15_000;

function onEachTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Keeps something that depends on the time of day current, and redraws only when it changes. */
export function useClock<Reading extends string | boolean>(read: () => Reading): Reading {
  return useSyncExternalStore(onEachTick, read);
}
