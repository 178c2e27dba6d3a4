import type { Day } from '../../../core/days';
import type { WantedBalance } from '../../../core/statements/api';
import type { Flag, Millis } from '../columns';

/** What is kept of a file. The file itself is not. */
interface ImportsTable {
  member_id: string;
  id: string;
  account_id: string;
  /** Its place among the account's imports. */
  position: number;
  file_name: string | null;
  layout: string;
  /** JSON: the answers for files of this layout. */
  memory: string;
  from_day: Day;
  through_day: Day;
  added: number;
  repeated: number;
  /** Signed as money. All three are null for a file with no balance. */
  closing_cents: number | null;
  closing_on: Day | null;
  closing_rows: number | null;
  /** JSON: the arrival numbers of every row that it brought, new or not, as ranges. */
  arrivals: string;
  can_undo: Flag;
  imported_on: Day;
  created_at: Millis;
}

interface WantedBalancesTable {
  account_id: string;
  member_id: string;
  reason: WantedBalance['reason'];
  /** The account's when this was asked. Typing a balance changes that, which answers it. */
  typed_at: Millis | null;
}

export interface StatementTables {
  imports: ImportsTable;
  wanted_balances: WantedBalancesTable;
}
