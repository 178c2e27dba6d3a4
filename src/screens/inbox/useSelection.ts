import { useCallback, useState } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import type { ListFilter } from '../../../core/inbox/schemas';
import { useBackButton } from '../../hooks/device/useBackButton';
import { useAllMatching } from '../../hooks/inbox/useAllMatching';
import type { TransactionListing } from '../../hooks/inbox/usePages';
import type { InboxFilter } from '../../navigation/types';

type Chosen = ReadonlyMap<string, Transaction>;

export interface Selection {
  /** Null unless the member is selecting. It keeps rows that a search has since hidden. */
  byId: Chosen | null;
  chosen: Transaction[];
  /** Whether all that the list matches is selected. */
  everyRow: boolean;
  start: () => void;
  stop: () => void;
  toggle: (transaction: Transaction) => void;
  chooseEveryRow: () => Promise<void>;
}

const movable = (rows: Transaction[]): Transaction[] => rows.filter(({ released }) => !released);

/** A transfer may have been chosen by its other side, in another list. */
function withRows(before: Chosen, rows: Transaction[]): Chosen {
  const next = new Map(before);
  for (const row of movable(rows)) next.set(row.id, row).delete(row.transferId ?? '');
  return next;
}

/** Changing the tab ends it, and so does Android's back button. A change of search does not. */
export function useSelection(listing: TransactionListing, listed: ListFilter, tab: InboxFilter): Selection {
  const [byId, setById] = useState<Chosen | null>(null);
  const [allChosenOf, setAllChosenOf] = useState<string | null>(null);
  const [madeUnder, setMadeUnder] = useState(tab);
  const allMatching = useAllMatching(listed, listing);
  const list = JSON.stringify(listed);
  if (madeUnder !== tab) {
    setMadeUnder(tab);
    setById(null);
  }

  useBackButton(byId ? () => setById(null) : undefined);

  const rows = byId ? movable(listing.rows) : [];
  const listedNow = new Map(rows.map((row) => [row.id, row]));
  const reachesEnd = listing.end === 'complete' || allChosenOf === list;
  return {
    byId,
    chosen: [...(byId?.values() ?? [])].map((row) => listedNow.get(row.id) ?? row),
    everyRow: rows.length > 0 && reachesEnd && rows.every(({ id }) => byId?.has(id)),
    start: useCallback(() => {
      setById(new Map());
      setAllChosenOf(null);
    }, []),
    stop: () => setById(null),
    toggle(row) {
      setById((before) => {
        const without = new Map(before);
        return without.delete(row.id) ? without : withRows(without, [row]);
      });
    },
    async chooseEveryRow() {
      const all = await allMatching();
      setById((before) => before && withRows(before, all));
      setAllChosenOf(list);
    },
  };
}
