import type { Generated } from 'kysely';
import type { Flag, Millis } from '../columns';

/** The last look through one member's history. All of it but the dismissals can be found again. */
interface FindingsTable {
  member_id: string;
  /** JSON, as `Findings` in core has them. */
  bills: Generated<string>;
  pay: string | null;
  dismissed: Generated<string>;
  dismissed_payer: string | null;
  /** How many transactions that look went through. */
  rows_seen: Generated<number>;
  /** Rises with each change to the ledger, so that a look which one has overtaken is not saved. */
  changes: Generated<number>;
  /** When to look again. Null while nothing has changed since. */
  due_at: Millis | null;
  /** Set while history has come that no look has seen. */
  behind: Generated<Flag>;
}

export interface FindingTables {
  findings: FindingsTable;
}
