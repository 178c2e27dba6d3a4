import { useCallback, useEffect, useState } from 'react';
import { deviceEntries } from '../../services/deviceStorage';

/** A hint that shows until it has been dismissed once on this device. */
export function useFirstUseHint(name: string): { shown: boolean; dismiss: () => void } {
  const entry = `hints/${name}`;
  const [shown, setShown] = useState(false);

  useEffect(() => {
    void deviceEntries.read<boolean>(entry).then((seen) => setShown(!seen));
  }, [entry]);

  const dismiss = useCallback(() => {
    setShown(false);
    // If this is lost, the hint only shows once more.
    deviceEntries.write(entry, true).catch(() => undefined);
  }, [entry]);

  return { shown, dismiss };
}
