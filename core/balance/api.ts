import type { Instant } from '../api';
import type { Day } from '../days';

export const BILL_WINDOWS = ['restOfMonth', 'next30', 'untilPayday'] as const;
export type BillWindow = (typeof BILL_WINDOWS)[number];

export const PAY_RHYTHMS = ['week', 'twoWeeks', 'twiceMonthly', 'month'] as const;
export type PayRhythm = (typeof PAY_RHYTHMS)[number];

export interface Payday {
  date: Day;
  every: PayRhythm;
}

export interface FormulaSettings {
  billWindow: BillWindow;
  payday: Payday | null;
  subtractCards: boolean;
  subtractBills: boolean;
  countUntilPaid: boolean;
  cushionCents: number;
}

export interface Inclusion {
  id: string;
  includedInSmartBalance: boolean;
}

/** A card payment that has left checking and that no card shows yet. */
export interface SettlingPayment {
  amountCents: number;
  date: Day;
}

export interface SmartBalance {
  totalCents: number;
  checkingCents: number;
  cardsCents: number;
  billsCents: number;
  cushionCents: number;
  waitingCents: number;
  lastUpdatedAt: Instant | null;
}

export interface BalancePart {
  settlingPayments: SettlingPayment[];
}
