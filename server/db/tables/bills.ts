import type { Day, Month } from '../../../core/days';
import type { Flag } from '../columns';

interface BillsTable {
  id: string;
  member_id: string;
  name: string;
  amount_cents: number;
  due_day: number;
  account_id: string | null;
  included: Flag;
  pays_card_id: string | null;
  added_on: Day;
}

interface BillMarksTable {
  bill_id: string;
  member_id: string;
  month: Month;
  mark: 'paid' | 'skipped';
  transaction_id: string | null;
}

interface BillRejectionsTable {
  bill_id: string;
  member_id: string;
  month: Month;
  transaction_id: string;
}

export interface BillTables {
  bills: BillsTable;
  bill_marks: BillMarksTable;
  bill_rejections: BillRejectionsTable;
}
