import type { Instant } from '../api';
import type { Day } from '../days';

export const BILL_WINDOWS = ['restOfMonth', 'next30', 'untilPayday'] as const;
export type BillWindow = (typeof BILL_WINDOWS)[number];

export const PAY_RHYTHMS = ['week', 'twoWeeks', 'twiceMonthly', 'month'] as const;
export type PayRhythm = (typeof PAY_RHYTHMS)[number];

export interface Payday {
  date: Day;
  every: PayRhythm;
  /** What can be counted on. It is never added to the number. */
  amountCents?: number;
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

/** A card payment of which only one side shows yet. */
export interface SettlingPayment {
  amountCents: number;
  date: Day;
  /** The card that it is on its way to, if that is known. */
  cardId: string | null;
  /** A card shows it, and it has not left checking. */
  cardFirst?: true;
}

export interface SmartBalance {
  totalCents: number;
  checkingCents: number;
  cardsCents: number;
  /** All that is set aside for bills, with `keptBackCents`. */
  billsCents: number;
  cushionCents: number;
  waitingCents: number;
  /** For the bills after payday that pay will not cover. */
  keptBackCents: number;
  /** Spending this every day leaves the bills covered. */
  perDayCents: number;
  lastUpdatedAt: Instant | null;
}

/** Money that came into checking, which may be pay. */
export interface Deposit {
  accountId: string;
  date: Day;
  amountCents: number;
  /** Null for text that names no one, and for the member's own transfers. */
  payer: string | null;
  classedAsPay: boolean;
}

/** What is known of one card's debt, beyond its balance. */
export interface CardDebt {
  cardId: string;
  /** What was carried when paying it down began. */
  startCents: number | null;
  /** An interest charge about which Home has yet to ask. */
  interestCents: number | null;
}

export interface BalancePart {
  settlingPayments: SettlingPayment[];
  deposits: Deposit[];
  /** When the member last saved their pay. Earlier paydays raise no question. */
  payConfirmedOn: Day | null;
  cardDebts: CardDebt[];
}
