import type { Generated, Selectable } from 'kysely';
import type { AccountType, InstitutionProblem, InstitutionStatus } from '../../../core/accounts/api';
import type { Day } from '../../../core/days';
import type { Flag, Millis } from '../columns';

/** Ids with a space between them. */
type IdList = string;

interface InstitutionsTable {
  id: string;
  member_id: string;
  /** `member` is the one row that holds a member's accounts kept by hand. It has no token and never syncs. */
  provider: ProviderName | 'member';
  /** Made in the provider's sandbox. Null on one from the first release, until its token has been looked at. */
  sandbox: Flag | null;
  provider_item_id: string;
  provider_bank_id: string | null;
  sealed_token: string;
  name: string;
  status: InstitutionStatus;
  problem: InstitutionProblem | null;
  /** The provider has warned that the login will lapse. It outlasts other problems, until the member signs in again. */
  expiring: Generated<Flag>;
  /** The bank has accounts that the member has not shared yet. */
  offers_accounts: Generated<Flag>;
  /** The lost logins at this bank that it may be a new connection to. */
  may_replace: Generated<IdList>;
  /** Null once the provider has given all of the history. */
  history_awaited_since: Millis | null;
  cursor: string | null;
  last_sync_at: Millis | null;
  data_as_of: Millis | null;
  next_sync_at: Millis;
  /** Names the one sync that may save. */
  lease_id: string | null;
  leased_until: Millis | null;
  /** A sync was asked for while one was running. */
  sync_again: Generated<Flag>;
  /** When the member last asked for a sync. */
  refreshed_at: Generated<Millis>;
  failures: number;
  created_at: Millis;
}

interface AccountsTable {
  id: string;
  member_id: string;
  /** The one institution that feeds it. */
  institution_id: string;
  /** Empty from a change of connection until the new one has listed it. */
  provider_account_id: string;
  name: string;
  mask: string | null;
  type: AccountType;
  /** The member set the type, so the bank's no longer applies. */
  type_chosen: Flag;
  /** What the bank calls it. */
  bank_type: AccountType | null;
  /** Null until the bank has given one. */
  balance_cents: number | null;
  /** When a balance was last given. */
  balance_at: Millis | null;
  /** These five are what the balance was last made from, so that it can be made again for another type. */
  debt: Flag;
  current_cents: number | null;
  available_cents: number | null;
  held_cents: number;
  overdraft_cents: Generated<number>;
  /** The last balance that the member typed, where a debt is negative. */
  typed_cents: number | null;
  typed_on: Day | null;
  typed_at: Millis | null;
  /** Written by `server/balance`. */
  carried_cents: number | null;
  included: Flag;
  alerts_muted: Flag;
  closed: Flag;
  closed_at: Millis | null;
  foreign_currency: Flag;
  /** Equal for accounts that came in one list, and otherwise later for the later one. */
  appeared_at: Generated<Millis>;
  /** The accounts that the member has said it is not. */
  apart_from: Generated<IdList>;
  /** A link brought it, and the member has not been shown its type yet. */
  unconfirmed: Generated<Flag>;
  linked_on: Day;
  /** While a first download lasts, items dated up to this day send no alert. */
  quiet_through: Day | null;
  /** Rises each time that its transactions start to come under new ids. */
  generation: number;
  updated_at: Millis;
}

export type AccountRow = Selectable<AccountsTable>;

/** An account that this institution also lists, while another one feeds it. */
export interface SharedAccountRow {
  institution_id: string;
  provider_account_id: string;
  account_id: string;
  member_id: string;
}

interface LinksTable {
  id: string;
  member_id: string;
  provider: ProviderName;
  token_hash: string;
  sealed_token: string;
  /** The app's id for the request, and the reply, so that a repeat gets the same page. */
  request_id: string | null;
  sealed_page: string | null;
  /** When the provider was last asked how it went. */
  asked_at: Millis;
  /** The institution that the member is signing in to again. */
  institution_id: string | null;
  state: VisitState;
  /** When to ask the provider about it or, once it has ended, to forget it. */
  due_at: Millis;
  created_at: Millis;
}

/** One bank from a visit to the hosted page, on its way to becoming an institution. */
interface LinkGrantsTable {
  /** The hash of the public token. */
  id: string;
  link_id: string;
  member_id: string;
  provider: ProviderName;
  /** The public token, then the access token once `provider_item_id` is set, then null. */
  sealed_token: string | null;
  provider_item_id: string | null;
  state: 'waiting' | 'linked' | 'unavailable';
  /** Why we turned it down, for the member. */
  refusal: string | null;
  institution_id: string | null;
  /** Null once there is nothing left to try. */
  due_at: Millis | null;
  failures: number;
  created_at: Millis;
}

/** Names no member, since it can outlive one. */
interface RevocationsTable {
  id: string;
  provider: ProviderName;
  sealed_token: string;
  due_at: Millis;
  failures: number;
}

interface PracticeLoginsTable {
  id: string;
  member_id: string;
  bank_id: string;
  expired: Flag;
  /** Rises with every change, and is the cursor. */
  version: number;
}

interface PracticeConnectionsTable {
  id: string;
  member_id: string;
  login_id: string;
  lost: Generated<Flag>;
}

/** An account that has been renamed or replaced. */
interface PracticeAccountsTable {
  login_id: string;
  account_key: string;
  name: string;
  mask: string;
  /** Rises each time, and is part of its id. */
  issue: number;
  /** The login's version when that last happened. */
  since_version: number;
}

export interface PracticeEntryRow {
  login_id: string;
  id: string;
  account_key: string;
  amount_cents: number;
  merchant: string;
  date: Day;
  status: 'pending' | 'posted' | 'removed';
  hold_id: string | null;
  card_payment: Flag;
  version: number;
}

/** An address at which one of the practice bank's pages opens. */
interface PracticeVisitsTable {
  token_hash: string;
  member_id: string;
  purpose: 'link' | 'repair' | 'control';
  bank_id: string | null;
  connection_id: string | null;
  state: VisitState;
  expires_at: Millis;
}

export interface BankTables {
  institutions: InstitutionsTable;
  accounts: AccountsTable;
  shared_accounts: SharedAccountRow;
  links: LinksTable;
  link_grants: LinkGrantsTable;
  revocations: RevocationsTable;
  practice_logins: PracticeLoginsTable;
  practice_connections: PracticeConnectionsTable;
  practice_accounts: PracticeAccountsTable;
  practice_entries: PracticeEntryRow;
  practice_visits: PracticeVisitsTable;
}

export type ProviderName = 'practice' | 'plaid';

export type VisitState = 'open' | 'finished' | 'cancelled' | 'unavailable';
