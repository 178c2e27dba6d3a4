// The shapes that pass between the app and the server.
import type { Day } from './days';

/** ISO 8601, in UTC. */
export type Instant = string;

export interface Refusal {
  code: string;
  /** Fit to show to a member. */
  message: string;
  fields?: Record<string, string>;
}

export interface Listing<Item> {
  items: Item[];
}

// Members

export type Role = 'member' | 'staff';

export interface Member {
  id: string;
  email: string;
  role: Role;
}

export interface SignedIn {
  token: string;
  role: Role;
  member: Member;
  /** The end of the outbox at this moment, where the device starts reading. */
  messageCursor: string;
}

/** What anyone may know about this installation. */
export interface About {
  contactEmail: string | null;
  /** True while the practice bank serves in place of a real provider. */
  practice: boolean;
}

export const BILL_WINDOWS = ['restOfMonth', 'next30', 'untilPayday'] as const;
export type BillWindow = (typeof BILL_WINDOWS)[number];

export const PAY_RHYTHMS = ['week', 'twoWeeks', 'twiceMonthly', 'month'] as const;
export type PayRhythm = (typeof PAY_RHYTHMS)[number];

export interface Payday {
  date: Day;
  every: PayRhythm;
}

export interface FormulaSettings {
  billWindow: BillWindow;
  payday: Payday | null;
  subtractCards: boolean;
  subtractBills: boolean;
  countUntilPaid: boolean;
  cushionCents: number;
}

/** Times are `HH:MM`. The span may cross midnight. */
export interface QuietHours {
  start: string;
  end: string;
}

export interface AlertSettings {
  notifyOut: boolean;
  notifyIn: boolean;
  notifyMinAmountCents: number;
  hideAlertDetails: boolean;
  quietHours: QuietHours | null;
}

export interface Settings extends FormulaSettings, AlertSettings {
  timeZone: string;
  pushToken: string | null;
}

export interface Inclusion {
  id: string;
  includedInSmartBalance: boolean;
}

/** The Formula's account and bill switches travel with its settings, so that all are saved or none. */
export interface SettingsChange extends Partial<Settings> {
  accounts?: Inclusion[];
  bills?: Inclusion[];
}

// Banks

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

// Transactions

export const REVIEW_STATES = ['toReview', 'reviewed'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export interface Movement {
  id: string;
  accountId: string;
  /** Negative is money out. */
  amountCents: number;
  merchant: string;
  date: Day;
}

export interface Transaction extends Movement {
  pending: boolean;
  /** The bank took it back with no successor. It is listed as reviewed while that lasts. */
  released: boolean;
  state: ReviewState;
  note: string | null;
  /** Rises with each of a member's transactions, in the order they came in. */
  arrival: number;
  /** What it was before its amount last changed. */
  earlier: { amountCents: number; pending: boolean } | null;
}

export interface TransactionDetails extends Transaction {
  paidBill: { id: string; name: string; dueDate: Day } | null;
}

export interface TransactionPage extends Listing<Transaction> {
  nextCursor: string | null;
}

export interface InboxHead extends TransactionPage {
  toReviewCount: number;
  /** The highest `arrival` behind this count, which bounds "Review all". */
  lastArrival: number;
}

// Bills

export interface BillFields {
  name: string;
  amountCents: number;
  dueDay: number;
  accountId: string | null;
  includedInSmartBalance: boolean;
  paysCardId: string | null;
}

export interface Bill extends BillFields {
  id: string;
  addedOn: Day;
}

/**
 * `unpaid` takes back a `paid` or `skipped` and keeps earlier rejections. `auto` forgets what the member said about
 * the named transaction or, with none named, about the whole occurrence.
 */
export const BILL_DECISIONS = ['paid', 'skipped', 'notThisOne', 'unpaid', 'auto'] as const;

export interface BillDecision {
  decision: (typeof BILL_DECISIONS)[number];
  transactionId?: string | null;
}

/** One bill in one month. */
export interface Occurrence {
  billId: string;
  dueDate: Day;
  /** What the member said, which outranks matching. */
  mark: 'paid' | 'skipped' | null;
  paidBy: Movement | null;
  /** A likely payment that pays nothing until the member confirms it. */
  question: Movement | null;
  rejectedIds: string[];
}

/** A card payment that has left checking and that no card shows yet. */
export interface SettlingPayment {
  amountCents: number;
  date: Day;
}

export interface SmartBalance {
  totalCents: number;
  checkingCents: number;
  cardsCents: number;
  billsCents: number;
  cushionCents: number;
  waitingCents: number;
  lastUpdatedAt: Instant | null;
}

// Reminders

export const REMINDER_STATES = ['open', 'done'] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export interface Repayment {
  id: string;
  amountCents: number;
  /** The deposit that it is tied to. */
  transactionId: string | null;
  date: Day;
  /** The bank took its deposit back, so it does not count. */
  released?: true;
}

export interface Deposit extends Movement {
  /** What other repayments have not used. */
  unclaimedCents: number;
}

export interface Reminder {
  id: string;
  transactionId: string;
  dueDate: Day;
  amountCents: number;
  /** True while the amount is left at its default, so that a tip changes it. */
  followsTransaction: boolean;
  remainingCents: number;
  fromWhom: string | null;
  state: ReminderState;
  notifiedAt: Instant | null;
  transaction: Transaction;
  repayments: Repayment[];
  /** Deposits to ask about, likeliest first. */
  likelyRepayments: Deposit[];
}

/** An `amountCents` of null is the default, which follows the transaction. */
export interface ReminderRequest {
  id?: string;
  dueDate: Day;
  amountCents?: number | null;
  fromWhom?: string | null;
}

export interface ReminderChange extends Partial<Omit<ReminderRequest, 'id'>> {
  state?: ReminderState;
  /** Takes back a snooze: `dueDate` is one that it has rung for, so it may be past and stays silent. */
  alreadyRang?: boolean;
}

export interface RepaymentRequest {
  amountCents: number;
  transactionId?: string | null;
}

// Everything that the app needs to work offline

export interface Snapshot {
  today: Day;
  member: Member;
  settings: Settings;
  smartBalance: SmartBalance | null;
  institutions: Institution[];
  accounts: Account[];
  bills: Bill[];
  /** From last month to the month after next, and only those with a mark, payment, question or rejection. */
  occurrences: Occurrence[];
  settlingPayments: SettlingPayment[];
  inbox: InboxHead;
  /** The open ones. */
  reminders: Reminder[];
  /** Names used in "from whom" before, latest first. */
  knownPayers: string[];
}

// Alerts

export interface PushMessage {
  id: string;
  kind: 'moneyOut' | 'moneyIn' | 'reminder' | 'test';
  body: string;
  transactionId: string | null;
  createdAt: Instant;
}

export interface MessagePage {
  messages: PushMessage[];
  cursor: string;
}

// Support

export const SUPPORT_CATEGORIES = ['feedback', 'problem', 'missingInstitution'] as const;
export type SupportCategory = (typeof SUPPORT_CATEGORIES)[number];

export interface SupportMessage {
  id: string;
  authorRole: Role;
  text: string;
  createdAt: Instant;
}

export interface Thread {
  id: string;
  category: SupportCategory;
  institutionName: string | null;
  status: 'open' | 'answered' | 'resolved';
  updatedAt: Instant;
  messages: SupportMessage[];
}

export interface StaffThread extends Thread {
  memberEmail: string;
}
