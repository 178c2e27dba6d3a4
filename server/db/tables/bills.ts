import type { Generated } from 'kysely';
import type { TieBasis, TieRole } from '../../../core/bills/records';
import type { Rhythm } from '../../../core/bills/schedule';
import type { Day } from '../../../core/days';
import type { MovementCategory } from '../../../core/movements/api';
import type { Flag } from '../columns';

interface BillsTable {
  member_id: string;
  id: string;
  name: string;
  rhythm: Rhythm;
  first_due: Day;
  last_due: Day | null;
  due_day: number;
  spread: Flag;
  account_id: string | null;
  included: Flag;
  pays_card_id: string | null;
  added_on: Day;
  waits_from: Day;
  not_yet_on: Day | null;
  /** What the member last typed, the day, and the last transaction that had arrived by then. */
  typed_cents: number;
  typed_on: Day;
  typed_arrival: number;
  said_to_vary: Flag;
  /** These six follow from the bill's ties and marks. */
  amount_cents: number;
  varies: Flag;
  payee: string | null;
  category: MovementCategory | null;
  last_settled: Day | null;
  /** The dates that are `missed`, with a space between them. */
  missed: string;
  /** How to know the accounts that it had until their bank was removed. */
  former_account: Generated<string | null>;
  former_card: Generated<string | null>;
  /** That card's `CarriedDebt` as JSON, if it was being paid down. */
  former_debt: Generated<string | null>;
}

interface BillMarksTable {
  member_id: string;
  bill_id: string;
  due_date: Day;
  mark: 'paid' | 'skipped';
}

/** It keeps its own copy of the payment, which outlasts the removal of a bank. */
interface BillTiesTable {
  id: string;
  member_id: string;
  bill_id: string;
  due_date: Day;
  role: TieRole;
  basis: TieBasis;
  transaction_id: string | null;
  account_id: string | null;
  amount_cents: number;
  merchant: string;
  bank_text: string | null;
  category: MovementCategory | null;
  date: Day;
  arrival: number;
  share_cents: number;
  due_cents: number;
  former_cents: number | null;
  part: Flag;
  only_once: Flag;
  answered: Flag;
  return_id: string | null;
}

export interface BillTables {
  bills: BillsTable;
  bill_marks: BillMarksTable;
  bill_ties: BillTiesTable;
}
