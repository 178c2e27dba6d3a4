import type { Instant } from '../api';

export type InstitutionStatus = 'active' | 'needsReauth' | 'error';

/** `expiringSoon` still syncs; `unsupported` needs staff; `linkAgain` means the provider lost the connection. */
export type InstitutionProblem = 'loginExpired' | 'expiringSoon' | 'outage' | 'unsupported' | 'linkAgain';

export interface Institution {
  id: string;
  name: string;
  status: InstitutionStatus;
  problem: InstitutionProblem | null;
  lastSyncAt: Instant | null;
  /** When the provider last reached the bank, which can be well before our last sync. */
  dataAsOf: Instant | null;
  practice: boolean;
  /** Its provider is not the one in use, so it no longer syncs, counts or alerts. */
  retired: boolean;
}

export const ACCOUNT_TYPES = ['checking', 'savings', 'investment', 'creditCard', 'other'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface Account {
  id: string;
  institutionId: string;
  name: string;
  mask: string | null;
  type: AccountType;
  /** What is available or, on a card, what is owed. */
  balanceCents: number;
  /** False until the bank has given a balance; `balanceCents` is then 0 and must not be shown. */
  balanceKnown: boolean;
  includedInSmartBalance: boolean;
  alertsMuted: boolean;
  closed: boolean;
  /** Not in US dollars. */
  foreign: boolean;
}

export interface BankChoice {
  id: string;
  name: string;
}

export interface LinkRequest {
  /** One of the member's own institutions, to sign in to it again. */
  institutionId?: string;
  /** A search result, for providers that can open on it. */
  bankId?: string;
}

export interface LinkStarted {
  id: string;
  url: string;
}

export type LinkStatus = 'waiting' | 'linked' | 'cancelled' | 'unavailable';

export interface LinkProgress {
  status: LinkStatus;
  /** The accounts that this link added, for the member to confirm. */
  accountIds: string[];
}

export interface AccountsPart {
  institutions: Institution[];
  accounts: Account[];
}
