import type { BillWindow, PayRhythm } from '../../../core/balance/api';
import type { Day } from '../../../core/days';
import type { Flag } from '../columns';

/** On `members`. */
export interface FormulaColumns {
  bill_window: BillWindow;
  payday_date: Day | null;
  payday_every: PayRhythm | null;
  subtract_cards: Flag;
  subtract_bills: Flag;
  count_until_paid: Flag;
  cushion_cents: number;
}

export type BalanceTables = object;
