import type { AccountType, BankChoice } from '../../core/accounts/api';
import type { Day } from '../../core/days';
import type { MovementCategory } from '../../core/movements/api';
import type { Millis } from '../db/columns';
import type { ProviderName, VisitState } from '../db/tables/ledger';

export interface BankAccount {
  id: string;
  name: string;
  mask: string | null;
  type: AccountType;
  /** A card or a loan, where `currentCents` is owed and `availableCents` is unused credit. */
  debt: boolean;
  /** Null when the bank does not say. */
  currency: string | null;
  /** Without pending items. */
  currentCents: number | null;
  availableCents: number | null;
  /** An overdraft line, which some banks count as available. */
  overdraftCents?: number;
}

export interface BankTransaction {
  id: string;
  accountId: string;
  /** The pending item that this one replaces, where the bank says. */
  pendingId: string | null;
  amountCents: number;
  merchant: string;
  date: Day;
  pending: boolean;
  /** The bank's own text, where `merchant` is the provider's cleaned name for it. */
  bankText: string | null;
  category: MovementCategory | null;
}

export interface BankRemoval {
  removedId: string;
}

/** A transaction as it now stands, whether new or changed, or its removal. */
export type BankChange = BankTransaction | BankRemoval;

export interface BankChanges {
  /** In the bank's order. */
  changes: BankChange[];
  cursor: string | null;
  historyComplete: boolean;
}

export interface BankConnection {
  bankId: string | null;
  bankName: string;
  /** When the provider last reached the bank. */
  dataAsOf: Millis | null;
}

export interface LinkOpening {
  memberId: string;
  bankId?: string | null;
  /** The connection to sign in to again. */
  accessToken?: string;
  onPhone?: boolean;
}

interface HostedPage {
  linkToken: string;
  url: string;
  /** It leads to a bank that refuses a web view, or may. */
  needsBrowser?: boolean;
}

/** What has happened on a hosted page. Each bank that the member connected gives one public token. */
export interface LinkVisit {
  state: VisitState;
  publicTokens: string[];
}

export type BankEvent =
  | { kind: 'changed' | 'expiring' | 'newAccounts'; itemId: string }
  | { kind: 'trouble'; itemId: string; trouble: Trouble }
  | { kind: 'visitEnded'; linkToken: string; publicTokens: string[] };

export type WebhookVerdict = { verified: false } | { verified: true; event: BankEvent | null };

/** Every method fails with a `BankTrouble`. */
export interface BankProvider {
  readonly name: ProviderName;
  searchBanks(query: string): Promise<BankChoice[]>;
  startLink(opening: LinkOpening): Promise<HostedPage>;
  readLink(linkToken: string): Promise<LinkVisit>;
  /** Ask only once for each public token. */
  exchange(publicToken: string): Promise<{ accessToken: string; itemId: string }>;
  /** Fails while the member needs to sign in again. */
  describe(accessToken: string, signal?: AbortSignal): Promise<BankConnection>;
  listAccounts(accessToken: string, signal?: AbortSignal): Promise<BankAccount[]>;
  /** Everything since `cursor`, or since the start when it is null. */
  readChanges(accessToken: string, cursor: string | null, signal?: AbortSignal): Promise<BankChanges>;
  revoke(accessToken: string): Promise<void>;
  readWebhook(body: Buffer, headers: Record<string, unknown>): Promise<WebhookVerdict>;
}

/**
 * `hiccup` is the provider's own and usually passes; `outage` is the bank's. `gone` means that the provider no longer
 * knows the connection or token, and `misconfigured` that only the operator can mend it.
 */
export type Trouble = 'hiccup' | 'outage' | 'loginExpired' | 'unsupported' | 'gone' | 'misconfigured';

/** Holds only a short code and the provider's id for the request, so it is always safe to log. */
export class BankTrouble extends Error {
  constructor(
    readonly trouble: Trouble,
    readonly code: string,
    readonly requestId?: string,
  ) {
    super(`The bank provider reported ${code}.`);
  }
}

export const troubleOf = (error: unknown): Trouble => (error instanceof BankTrouble ? error.trouble : 'hiccup');

export const isRemoval = (change: BankChange): change is BankRemoval => 'removedId' in change;
