import { useCallback, useState } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { useBackButton } from '../../hooks/device/useBackButton';
import type { InboxFilter } from '../../navigation/types';

export interface Selection {
  /** Null unless the member is selecting. */
  ids: ReadonlySet<string> | null;
  /** The selected rows that are still listed. Only these are acted on. */
  chosen: Transaction[];
  everyRow: boolean;
  start: () => void;
  stop: () => void;
  toggle: (transaction: Transaction) => void;
  chooseEveryRow: () => void;
}

/** Changing the filter ends it, and so does Android's back button. */
export function useSelection(rows: Transaction[], filter: InboxFilter): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [madeUnder, setMadeUnder] = useState(filter);
  if (madeUnder !== filter) {
    setMadeUnder(filter);
    setIds(null);
  }

  useBackButton(ids ? () => setIds(null) : undefined);

  const movable = ids ? rows.filter(({ released }) => !released) : [];
  const chosen = movable.filter(({ id }) => ids?.has(id));
  return {
    ids,
    chosen,
    everyRow: chosen.length > 0 && chosen.length === movable.length,
    start: useCallback(() => setIds(new Set()), []),
    stop: () => setIds(null),
    toggle({ id, released }) {
      if (released) return;
      setIds((before) => {
        const next = new Set(before);
        if (!next.delete(id)) next.add(id);
        return next;
      });
    },
    chooseEveryRow: () => setIds(new Set(movable.map(({ id }) => id))),
  };
}
