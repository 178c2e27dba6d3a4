import { useSyncExternalStore } from 'react';
import type { DatedLedger as LedgerOfDay } from '../../../core/balance/formulaChoices';
import type { FindingPart } from '../../../core/finding/api';
import { useMemberScope } from '../members/useSession';

export interface DatedLedger extends LedgerOfDay, FindingPart {}

/** What the number is made from, or null before the first snapshot. The inbox and reminders never redraw it. */
export function useLedger(): DatedLedger | null {
  const { view } = useMemberScope().snapshots;
  return useSyncExternalStore(view.subscribe, () => view.get().ledger);
}
