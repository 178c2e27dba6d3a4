import { useSyncExternalStore } from 'react';
import type { Ledger } from '../../../core/balance/smartBalance';
import type { Day } from '../../../core/days';
import { useMemberScope } from '../members/useSession';

export interface DatedLedger extends Ledger {
  today: Day;
}

/** What the number is made from, or null before the first snapshot. The inbox and reminders never redraw it. */
export function useLedger(): DatedLedger | null {
  const { view } = useMemberScope().snapshots;
  return useSyncExternalStore(view.subscribe, () => view.get().ledger);
}
