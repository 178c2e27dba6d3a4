// Days are text, instants are epoch milliseconds and flags are 0 or 1, so both databases store them alike.
import type { Kysely, Selectable } from 'kysely';
import type { AlertTables } from './tables/alerts';
import type { BalanceTables } from './tables/balance';
import type { BillTables } from './tables/bills';
import type { FindingTables } from './tables/finding';
import type { BankTables } from './tables/ledger';
import type { MemberTables } from './tables/members';
import type { ReminderTables } from './tables/reminders';
import type { StatementTables } from './tables/statements';
import type { SupportTables } from './tables/support';
import type { MergedTransactionsTable, TransactionsTable } from './tables/transactions';

export interface Tables
  extends
    AlertTables,
    BalanceTables,
    BillTables,
    FindingTables,
    BankTables,
    MemberTables,
    ReminderTables,
    StatementTables,
    SupportTables {
  transactions: TransactionsTable;
  merged_transactions: MergedTransactionsTable;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
