import type { BillWindow, PayRhythm } from '../../../core/balance/api';
import type { Day } from '../../../core/days';
import type { Flag } from '../columns';

/** On `members`. */
export interface FormulaColumns {
  bill_window: BillWindow;
  payday_date: Day | null;
  payday_every: PayRhythm | null;
  pay_cents: number | null;
  /** When the member last saved their pay. */
  pay_confirmed_on: Day | null;
  subtract_cards: Flag;
  subtract_bills: Flag;
  count_until_paid: Flag;
  cushion_cents: number;
}

interface CardDebtsTable {
  account_id: string;
  member_id: string;
  /** A `PayDown` as JSON, while the card is being paid down. The debt itself is `accounts.carried_cents`. */
  pay_down: string | null;
  /** The charge that Home is to ask about. A row without one has been asked, or needs no asking. */
  interest_cents: number | null;
}

interface SettlingPaymentsTable {
  transaction_id: string;
  member_id: string;
  card_id: string | null;
}

interface CardPayeesTable {
  member_id: string;
  payee: string;
  card_id: string;
}

export interface BalanceTables {
  card_debts: CardDebtsTable;
  settling_payments: SettlingPaymentsTable;
  card_payees: CardPayeesTable;
}
