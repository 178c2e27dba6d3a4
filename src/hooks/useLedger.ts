import { useMemo } from 'react';
import type { Day } from '../../core/days';
import type { Ledger } from '../../core/smartBalance';
import { useSnapshot } from './useSnapshot';

export interface DatedLedger extends Ledger {
  today: Day;
}

/** What the number is made from, or null before the first snapshot. The inbox and reminders never redraw it. */
export function useLedger(): DatedLedger | null {
  const today = useSnapshot((snapshot) => snapshot.today);
  const settings = useSnapshot((snapshot) => snapshot.settings);
  const institutions = useSnapshot((snapshot) => snapshot.institutions);
  const accounts = useSnapshot((snapshot) => snapshot.accounts);
  const bills = useSnapshot((snapshot) => snapshot.bills);
  const occurrences = useSnapshot((snapshot) => snapshot.occurrences);
  const settlingPayments = useSnapshot((snapshot) => snapshot.settlingPayments);

  return useMemo(
    () =>
      today && settings && institutions && accounts && bills && occurrences && settlingPayments
        ? { today, settings, institutions, accounts, bills, occurrences, settlingPayments }
        : null,
    [today, settings, institutions, accounts, bills, occurrences, settlingPayments],
  );
}
