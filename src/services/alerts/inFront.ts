import { AppState } from 'react-native';
import type { Readable } from '../../utils/store';

/** Whether the member can see the app. In a browser, whether its tab is visible. */
export const inFront: Readable<boolean> = {
  get: () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Resolves early if `signal` aborts. */
export function untilInFront(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const stop = inFront.subscribe(look);
    function look(): void {
      if (!inFront.get() && !signal.aborted) return;
      stop();
      signal.removeEventListener('abort', look);
      resolve();
    }
    signal.addEventListener('abort', look);
    look();
  });
}
