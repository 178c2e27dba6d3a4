import { inFront } from './alerts/inFront';
import type { OtherTabs } from './otherTabs.types';

/** The work falls to the visible tab that was used last and to the tab that was hidden last. The rest wait in line. */
function share(name: string, work: () => () => void): () => void {
  let turn = new AbortController();

  function ask(steal: boolean): void {
    turn.abort();
    turn = new AbortController();
    const { signal } = turn;
    async function hold(): Promise<void> {
      if (signal.aborted) return;
      const pause = work();
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      pause();
    }
    // A page that is not served securely has no locks, and no notifications for a hidden tab to raise.
    if (!navigator.locks) return void (inFront.get() && hold());
    navigator.locks
      .request(`${name}-${inFront.get() ? 'visible' : 'hidden'}`, steal ? { steal } : { signal }, hold)
      .catch((error: Error) => error.name === 'AbortError' && !signal.aborted && ask(false));
  }

  const takeOver = (): void => ask(true);
  takeOver();
  const unwatch = inFront.subscribe(takeOver);
  window.addEventListener('focus', takeOver);
  return () => {
    turn.abort();
    unwatch();
    window.removeEventListener('focus', takeOver);
  };
}

export const otherTabs: OtherTabs = {
  share,
  onStored(entry, listener) {
    const report = ({ key, newValue }: StorageEvent): unknown => key?.endsWith(`/${entry}`) && listener(!!newValue);
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
  },
};
