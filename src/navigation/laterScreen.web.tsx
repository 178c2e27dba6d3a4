import { type ComponentType, useEffect, useState } from 'react';
import { FailedView, LoadingView } from '../components/common/PageStates';

type LaterScreens = typeof import('./laterScreens');

const PREFETCH_AFTER_MS = 600;

let fetched: LaterScreens | undefined;

async function fetchScreens(): Promise<LaterScreens> {
  fetched = await import('./laterScreens');
  return fetched;
}

// Fetched early so that they open at once, and offline. A screen that finds them missing tries again.
setTimeout(() => fetchScreens().catch(() => {}), PREFETCH_AFTER_MS);

/** Not `React.lazy`, which remembers a failed fetch for good and shows its fallback even when the code is at hand. */
function standInFor(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props) {
    const [screens, setScreens] = useState(fetched);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (!screens && !failed) fetchScreens().then(setScreens, () => setFailed(true));
    }, [screens, failed]);

    if (!screens) return failed ? <FailedView onRetry={() => setFailed(false)} /> : <LoadingView />;
    const Screen = screens[name] as ComponentType;
    return <Screen {...props} />;
  };
}

const standIns: Partial<Record<keyof LaterScreens, ComponentType>> = {};

/** The same component for a name each time, so that a navigator's render does not remount its screens. */
export const laterScreen = (name: keyof LaterScreens): ComponentType => (standIns[name] ??= standInFor(name));
