import type { AccountType, InstitutionProblem, InstitutionStatus } from '../../core/api';
import type { Day } from '../../core/days';
import type { Flag, Millis } from './columns';

interface InstitutionsTable {
  id: string;
  member_id: string;
  provider: 'practice' | 'plaid';
  provider_item_id: string;
  provider_bank_id: string | null;
  sealed_token: string;
  name: string;
  status: InstitutionStatus;
  problem: InstitutionProblem | null;
  cursor: string | null;
  last_sync_at: Millis | null;
  data_as_of: Millis | null;
  next_sync_at: Millis | null;
  leased_until: Millis | null;
  failures: number;
  created_at: Millis;
}

interface AccountsTable {
  id: string;
  member_id: string;
  institution_id: string;
  provider_account_id: string;
  name: string;
  mask: string | null;
  type: AccountType;
  /** Null until the bank has given one. */
  balance_cents: number | null;
  included: Flag;
  alerts_muted: Flag;
  closed: Flag;
  foreign_currency: Flag;
  linked_on: Day;
  updated_at: Millis;
}

export interface BankTables {
  institutions: InstitutionsTable;
  accounts: AccountsTable;
}
