import type { InferType } from 'yup';
import type { Instant } from '../api';
import type { accountChangeSchema, linkSchema } from './schemas';

export type InstitutionStatus = 'active' | 'needsReauth' | 'error';

/** `expiringSoon` and `newAccounts` still sync; `unsupported` needs staff; `linkAgain` means the provider lost the connection. */
export type InstitutionProblem =
  'loginExpired' | 'expiringSoon' | 'newAccounts' | 'outage' | 'unsupported' | 'linkAgain';

export interface Institution {
  id: string;
  name: string;
  status: InstitutionStatus;
  problem: InstitutionProblem | null;
  lastSyncAt: Instant | null;
  /** When the provider last reached the bank, which can be well before our last sync. */
  dataAsOf: Instant | null;
  practice: boolean;
  /** Its money is not real and the member's now is, or its provider is off. It no longer syncs, counts or alerts. */
  retired: boolean;
  /** It is no bank, and holds the accounts that the member keeps by hand. */
  keptByHand: boolean;
  /** The provider has not given all of the history yet. */
  historyPending: boolean;
  /** Joint accounts that it lists too, while another login feeds them. */
  sharedAccountIds: string[];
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
  /** When it was last given, unless that was the bank's latest update. Transactions may have moved it since. */
  balanceAsOf: Instant | null;
  /** The balance is a debt, as on a card or a loan. */
  owed: boolean;
  /** The debt on a card that is being paid down. Null on one that is paid in full. */
  carriedCents: number | null;
  includedInSmartBalance: boolean;
  alertsMuted: boolean;
  closed: boolean;
  /** Not in US dollars. */
  foreign: boolean;
  keptByHand: boolean;
  /** It is not counted until the member says whether a newly linked account is this one. */
  awaitsAnswer: boolean;
}

/** Something that only the member can tell: whether a new account, or a new login, is one that they already had. */
export interface AccountDoubt {
  about: 'account' | 'login';
  newerId: string;
  olderId: string;
}

/** What saying that two accounts are one would do. */
export interface JoinPreview {
  /** The account as it would then be. */
  account: Account;
  transactionCount: number;
  /** How many of those are now on both accounts. */
  repeatedCount: number;
}

export interface BankChoice {
  id: string;
  name: string;
}

export type LinkRequest = InferType<typeof linkSchema>;

export type AccountChange = InferType<typeof accountChangeSchema>;

/** Where the provider sends a phone's browser sheet when the member has finished. */
export const LINK_RETURN_ADDRESS = 'mindfulbudgeting://linked';

export interface LinkStarted {
  id: string;
  url: string;
  /** The page leads to a bank that refuses a web view, or may. */
  needsBrowser: boolean;
}

export type LinkStatus = 'waiting' | 'linked' | 'cancelled' | 'unavailable';

export interface LinkProgress {
  status: LinkStatus;
  /** The accounts that this link added, for the member to confirm. */
  accountIds: string[];
  /** Accounts of the connection that it replaced, which the bank no longer lists. */
  closedIds?: string[];
  /** Why it is `unavailable`, when the cause is ours and not the bank's. */
  reason?: string;
}

export interface AccountsPart {
  institutions: Institution[];
  accounts: Account[];
  accountDoubts?: AccountDoubt[];
  /** Brought by a link that ended while the member was not watching. */
  unconfirmedAccountIds?: string[];
}
