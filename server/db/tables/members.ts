import type { Generated } from 'kysely';
import type { Role } from '../../../core/members/api';
import type { Flag, Millis } from '../columns';
import type { AlertColumns } from './alerts';
import type { FormulaColumns } from './balance';

interface MembersTable extends AlertColumns, FormulaColumns {
  id: string;
  email: string;
  password_hash: string;
  role: Role;
  created_at: Millis;
  time_zone: string;
  push_token: string | null;
  /** Rises with every write to the member's records. Raising it is also the lock that puts those writes in order. */
  revision: Generated<number>;
  /** Set by a migration, until the ledger's followers have seen the member's records. */
  awaits_upgrade: Generated<Flag>;
  /** They have deleted their account and can no longer sign in, and their records are being erased. */
  leaving: Generated<Flag>;
  /** JSON of the rows that are to go. While it is set, a change is half done and no one may see their ledger. */
  erasure: string | null;
  last_arrival: Generated<number>;
  last_message: Generated<number>;
  /** Kept by triggers on `transactions`, so that no write can leave it behind. */
  to_review_count: Generated<number>;
}

interface SessionsTable {
  token_hash: string;
  member_id: string;
  last_used_at: Millis;
  /** Of the last change of password that it made, old and new together, by which a retry is known. */
  password_change_hash: string | null;
}

interface SignInFailuresTable {
  email_hash: string;
  address_hash: string;
  failures: number;
  expires_at: Millis;
}

interface InvitesTable {
  email_hash: string;
  code_hash: string;
  expires_at: Millis;
}

interface InstallationTable {
  name: 'key_fingerprint' | 'scrub_due';
  value: string;
}

export interface MemberTables {
  installation: InstallationTable;
  invites: InvitesTable;
  sign_in_failures: SignInFailuresTable;
  members: MembersTable;
  sessions: SessionsTable;
}
